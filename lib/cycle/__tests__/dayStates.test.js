import { buildHistory } from '@/test/history';

import { getDayStates } from '../dayStates';
import { projectCycles } from '../phases';
import { predictCycle } from '../predictCycle';

function getStates(options, startDate, endDate) {
	const history = buildHistory(options);
	const projectedCycles = projectCycles(predictCycle(history), history.settings);
	const timeline = { ...history, projectedCycles, ongoingPeriod: null, isFertilityVisible: true };
	return getDayStates(timeline, { startDate, endDate });
}

function listDays(statesByDate, state) {
	return Object.keys(statesByDate)
		.filter((date) => statesByDate[date].includes(state))
		.map((date) => Number(date.slice(-2)));
}

it.each([
	['period', [1, 2, 3, 4, 5]],
	['fertile', [10, 11, 12, 13, 14, 15, 16]],
	['ovulation', [15]],
	['pms', [24, 25, 26, 27, 28]],
	['predicted', [29, 30, 31]],
])('marks the %s days of a 28-day cycle', (state, expectedDays) => {
	const states = getStates({ startDates: ['2026-01-01'] }, '2026-01-01', '2026-01-31');

	expect(listDays(states, state)).toEqual(expectedDays);
});

it('projects three cycles', () => {
	const states = getStates({ startDates: ['2026-01-01'] }, '2026-01-01', '2026-12-31');

	expect(listDays(states, 'ovulation')).toEqual([15, 12, 12]);
});

it("counts a finished cycle's ovulation back from the real next start", () => {
	const states = getStates({ cycleLengths: [35] }, '2026-01-01', '2026-01-31');

	expect(listDays(states, 'ovulation')).toEqual([22]);
});

it('keeps a predicted start that has passed', () => {
	const states = getStates(
		{ startDates: ['2026-01-01'], today: '2026-02-10' },
		'2026-01-29',
		'2026-01-29',
	);

	expect(states).toEqual({ '2026-01-29': ['predicted'] });
});

it('marks nothing before the first log', () => {
	const states = getStates({ startDates: ['2026-08-10'] }, '2026-07-01', '2026-08-09');

	expect(Object.values(states).flat()).toEqual([]);
});

it('marks nothing after a stale period', () => {
	const states = getStates(
		{ startDates: ['2026-02-01'], today: '2026-07-30' },
		'2026-02-06',
		'2026-09-30',
	);

	expect(Object.values(states).flat()).toEqual([]);
});
