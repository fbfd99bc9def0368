import { buildHistory, buildTemperatureLogs } from '@/test/history';

import { predictCycle } from '../predictCycle';

// Starts 01-01, 01-23, 03-04 and 03-29: mean 29, standard deviation 9.6.
const IRREGULAR_LENGTHS = [22, 40, 25];

const predictFrom = (options) => predictCycle(buildHistory(options));
const buildPositiveTest = (date) => ({ date, ovulationTest: 'positive' });
const buildCrampLogs = (dates) => dates.map((date) => ({ date, symptoms: ['cramps'] }));

describe('averages', () => {
	it.each([
		['averages the logged cycles', [26, 30, 28], 28],
		['rounds half up', [30, 31], 31],
		['uses the setting with one cycle', [35], 28],
		['uses the last six cycles', [45, 30, 30, 30, 30, 30, 30], 30],
		['ignores cycles of 14 and 91 days', [30, 14, 91, 30], 30],
		['counts cycles of 15 and 90 days', [15, 90], 53],
	])('%s', (_, cycleLengths, expected) => {
		expect(predictFrom({ cycleLengths }).averageCycleLength).toBe(expected);
	});

	it('predicts from long cycles', () => {
		const prediction = predictFrom({ startDates: ['2026-01-01', '2026-02-20', '2026-04-13'] });

		expect(prediction).toMatchObject({ averageCycleLength: 51, nextStartDate: '2026-06-03' });
	});

	it('ignores an excluded cycle', () => {
		const settings = { excludedCycleStartDates: ['2026-02-26'] };

		expect(predictFrom({ cycleLengths: [28, 28, 56, 28], settings }).nextStartDate).toBe(
			'2026-06-18',
		);
	});

	it('ignores spotting', () => {
		const logs = [{ date: '2026-04-08', symptoms: ['spotting'] }];

		expect(predictFrom({ startDates: ['2026-03-26'], logs }).nextStartDate).toBe('2026-04-23');
	});

	it('starts the cycle on the logged day, not the predicted one', () => {
		expect(predictFrom({ startDates: ['2026-04-12', '2026-05-12'] }).lastStartDate).toBe(
			'2026-05-12',
		);
	});

	it('places ovulation on a day whose midnight is skipped', () => {
		setTimeZone('America/Santiago');

		expect(predictFrom({ startDates: ['2026-08-23'] }).ovulationDate).toBe('2026-09-06');
	});

	it.each([
		[[28], false, 2],
		[[28, 28], false, 2],
		[[25, 30], false, 4],
		[[21, 28, 35], false, 7],
		[IRREGULAR_LENGTHS, true, 10],
	])(
		'rates %j as irregular: %s, with a range of %i days',
		(cycleLengths, isIrregular, rangeDays) => {
			expect(predictFrom({ cycleLengths })).toMatchObject({ isIrregular, rangeDays });
		},
	);
});

describe('status', () => {
	it('predicts nothing without a period', () => {
		expect(predictFrom({ today: '2026-01-01' })).toBeNull();
	});

	it('predicts nothing during a pause', () => {
		expect(predictFrom({ cycleLengths: [28], settings: { isPaused: true } })).toBeNull();
	});

	it('counts the start as cycle day 1', () => {
		expect(predictFrom({ startDates: ['2026-03-10'], periodLength: 1 }).cycleDay).toBe(1);
	});

	it.each([
		['2026-03-01', 'upcoming'],
		['2026-03-02', 'late'],
		['2026-03-09', 'late'],
		['2026-03-10', 'overdue'],
		['2026-05-02', 'overdue'],
		['2026-05-03', 'stale'],
	])('on %s a period due 03-01 is %s', (today, expected) => {
		expect(predictFrom({ startDates: ['2026-02-01'], today }).status).toBe(expected);
	});

	it('has no late count or ovulation when stale', () => {
		const prediction = predictFrom({ startDates: ['2026-02-01'], today: '2026-07-30' });

		expect(prediction).toMatchObject({ daysUntilStart: null, ovulationDate: null });
	});

	it('predicts from a recent sign more than 90 days after the last start', () => {
		const prediction = predictFrom({
			startDates: ['2026-02-01'],
			logs: [buildPositiveTest('2026-07-20')],
		});

		expect(prediction.expectedStartDate).toBe('2026-08-04');
	});
});

describe('ovulation signs', () => {
	it('follows a test in an irregular cycle', () => {
		const prediction = predictFrom({
			cycleLengths: IRREGULAR_LENGTHS,
			logs: [buildPositiveTest('2026-04-18')],
		});

		expect(prediction).toMatchObject({
			nextStartDate: '2026-04-27',
			ovulationDate: '2026-04-19',
			expectedStartDate: '2026-05-03',
		});
	});

	it('follows a temperature rise in an irregular cycle', () => {
		const logs = buildTemperatureLogs(
			'2026-04-10',
			[36.4, 36.4, 36.4, 36.4, 36.4, 36.4, 36.7, 36.7, 36.7],
		);

		expect(predictFrom({ cycleLengths: IRREGULAR_LENGTHS, logs }).ovulationDate).toBe('2026-04-15');
	});

	it.each([
		[false, '2026-03-26'],
		[true, '2026-03-30'],
	])(
		'with useOvulationSigns %s, expects a regular cycle to end %s',
		(useOvulationSigns, expected) => {
			const prediction = predictFrom({
				cycleLengths: [28, 28],
				logs: [buildPositiveTest('2026-03-15')],
				settings: { useOvulationSigns },
			});

			expect(prediction).toMatchObject({
				adjustedStartDate: '2026-03-30',
				expectedStartDate: expected,
			});
		},
	);

	it('uses the luteal length observed in two cycles', () => {
		const logs = ['2026-01-17', '2026-02-14', '2026-03-15'].map(buildPositiveTest);

		expect(predictFrom({ cycleLengths: [28, 28], logs }).adjustedStartDate).toBe('2026-03-27');
	});
});

describe('symptom lead', () => {
	it('adds the median lead of a symptom that preceded three periods', () => {
		const logs = buildCrampLogs(['2026-01-21', '2026-03-01', '2026-03-24', '2026-04-18']);

		expect(predictFrom({ cycleLengths: IRREGULAR_LENGTHS, logs }).expectedStartDate).toBe(
			'2026-04-21',
		);
	});

	it('does not count a cycle in which the symptom also came mid-cycle', () => {
		const logs = buildCrampLogs([
			'2026-01-21',
			'2026-02-10',
			'2026-03-01',
			'2026-03-24',
			'2026-04-18',
		]);

		expect(predictFrom({ cycleLengths: IRREGULAR_LENGTHS, logs }).adjustedStartDate).toBeNull();
	});

	it('does not apply to regular cycles', () => {
		const logs = buildCrampLogs(['2026-01-27', '2026-02-24', '2026-03-24', '2026-04-15']);

		expect(predictFrom({ cycleLengths: [28, 28, 28], logs }).adjustedStartDate).toBeNull();
	});
});
