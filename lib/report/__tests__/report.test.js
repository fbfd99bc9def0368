import { buildHistory, buildTemperatureLogs } from '@/test/history';

import { buildReport, DEFAULT_REPORT_OPTIONS } from '../buildReport';
import { renderReport } from '../renderReport';

const PILL = {
	type: 'pill',
	regimen: 'progestinOnly',
	name: 'Evening pill',
	startDate: '2026-02-01',
	active: true,
};
const PRIVATE_LOG = {
	date: '2026-03-10',
	sex: 'unprotected',
	pregnancyTest: 'positive',
	notes: 'Argued with Noor',
};

function createReport({ birthControls = [], ...historyOptions }, options) {
	const history = buildHistory({
		cycleLengths: [26, 30, 28],
		today: '2026-04-10',
		...historyOptions,
	});
	return buildReport({ ...history, birthControls }, { ...DEFAULT_REPORT_OPTIONS, ...options });
}

it('summarizes the finished cycles', () => {
	expect(createReport({}).cycleLength).toEqual({ mean: 28, min: 26, max: 30 });
});

it('counts a cycle that is too long for predictions', () => {
	const report = createReport({ cycleLengths: [28, 100], today: '2026-05-20' });

	expect(report.cycleLength.max).toBe(100);
});

it('gives no period length when only starts were logged', () => {
	expect(createReport({ periodLength: 1 }).periodLength).toBeNull();
});

it('leaves an excluded cycle out of the summary', () => {
	const report = createReport({ settings: { excludedCycleStartDates: ['2026-01-01'] } });

	expect(report.cycleLength).toEqual({ mean: 29, min: 28, max: 30 });
});

it('lists the whole of each cycle that overlaps the range', () => {
	const report = createReport({ today: '2026-05-01' }, { monthCount: 3 });

	expect(report.cycles.map(({ length }) => length)).toEqual([30, 28, null]);
});

it('counts symptoms within the range, most frequent first', () => {
	const logs = [
		{ date: '2026-01-02', symptoms: ['acne'] },
		{ date: '2026-02-10', symptoms: ['headache', 'cramps'] },
		{ date: '2026-02-26', symptoms: ['cramps'] },
	];

	expect(createReport({ logs }, { monthCount: 3 }).symptoms).toEqual([
		{ value: 'cramps', dayCount: 2, periodDayCount: 1 },
		{ value: 'headache', dayCount: 1, periodDayCount: 0 },
	]);
});

it('shows the days of each flow level', () => {
	const logs = ['heavy', 'heavy', 'light'].map((flow, index) => ({
		date: `2026-01-0${index + 1}`,
		flow,
	}));

	expect(renderReport(createReport({ logs }))).toContain(
		'<td>Jan 1, 2026</td><td>26 days</td><td>5 days</td><td>1 day</td><td>–</td><td>2 days</td>',
	);
});

it('lists birth control', () => {
	expect(renderReport(createReport({ birthControls: [PILL] }))).toContain(
		'<td>Pill</td><td>Progestin-only</td><td>Evening pill</td><td>Feb 1, 2026</td><td>In use</td>',
	);
});

it('leaves out sex, pregnancy tests and notes by default', () => {
	expect(renderReport(createReport({ logs: [PRIVATE_LOG] }))).not.toMatch(
		/sex|protected|pregnan|Noor/i,
	);
});

it.each([
	['includesSex', '<td>Unprotected</td><td>Pregnant</td>'],
	['includesNotes', '<td>Argued with Noor</td>'],
])('adds the part that %s selects', (optionName, expected) => {
	expect(renderReport(createReport({ logs: [PRIVATE_LOG] }, { [optionName]: true }))).toContain(
		expected,
	);
});

it.each([
	['a note', { logs: [{ date: '2026-03-10', notes: '<img src=x>' }] }],
	['a custom symptom', { logs: [{ date: '2026-03-10', symptoms: ['<img src=x>'] }] }],
	['a method name', { birthControls: [{ ...PILL, name: '<img src=x>' }] }],
])('escapes %s', (_, history) => {
	expect(renderReport(createReport(history, { includesNotes: true }))).toContain(
		'<td>&lt;img src=x&gt;</td>',
	);
});

it('draws a point for each temperature', () => {
	const logs = buildTemperatureLogs('2026-03-01', [36.4, 36.5, 36.8]);

	expect(renderReport(createReport({ logs })).match(/<circle cx="\d+" cy="\d+"/g)).toHaveLength(3);
});

it("labels the chart in the user's unit", () => {
	const logs = buildTemperatureLogs('2026-03-01', [36.5]);

	expect(
		renderReport(createReport({ logs, settings: { temperatureUnit: 'fahrenheit' } })),
	).toContain('>97.7</text>');
});

it('renders an empty history', () => {
	const report = createReport({ cycleLengths: undefined }, { monthCount: null });

	expect(renderReport(report)).toContain('No periods logged.');
});
