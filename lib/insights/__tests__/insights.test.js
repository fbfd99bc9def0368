import { summarizeCycles } from '@/lib/cycle/summarizeCycles';
import { buildHistory } from '@/test/history';

import { listLengthNotices } from '../lengthNotices';
import { classifyRegularity } from '../regularity';
import { listSymptomPatterns } from '../symptomPatterns';
import { listTemperatureSeries } from '../temperatureSeries';

function buildSummary(options) {
	const { cycles, settings } = buildHistory(options);
	return summarizeCycles(cycles, settings);
}

it.each([
	[{ cycleLengths: [24, 24] }, []],
	[{ cycleLengths: [23, 23] }, ['shortCycles']],
	[{ cycleLengths: [39, 39] }, ['longCycles']],
	[{ cycleLengths: [28, 28], periodLength: 8 }, ['longPeriods']],
	[{ cycleLengths: [120] }, ['longGap']],
])('lists the notices for %j', (options, expected) => {
	expect(listLengthNotices(buildSummary(options))).toEqual(expected);
});

it.each([
	[[28], 'unknown'],
	[[28, 29], 'regular'],
	[[22, 40], 'irregular'],
	[[28, 120, 28], 'longGap'],
])('classifies %j as %s', (cycleLengths, expected) => {
	expect(classifyRegularity(buildSummary({ cycleLengths }))).toBe(expected);
});

it('counts a symptom by cycle phase', () => {
	const logs = ['2026-01-02', '2026-01-15', '2026-01-27', '2026-01-28'].map((date) => ({
		date,
		symptoms: ['acne'],
	}));
	const { cycles, dayLogs, settings } = buildHistory({ cycleLengths: [28], logs });

	const [pattern] = listSymptomPatterns(cycles, dayLogs, settings);

	expect(pattern.phaseCounts).toEqual({ period: 1, midCycle: 1, premenstrual: 2, other: 0 });
});

it('indexes temperatures by cycle day', () => {
	const { cycles, dayLogs } = buildHistory({
		cycleLengths: [28],
		logs: [{ date: '2026-01-31', bbtC: 36.5 }],
	});

	expect(listTemperatureSeries(cycles, dayLogs)).toEqual([
		{ startDate: '2026-01-29', readings: [{ cycleDay: 3, bbtC: 36.5 }] },
	]);
});
