import { median } from 'd3-array';

import { VALID_CYCLE_RANGE } from '@/constants/cycle';

import { shiftDate } from '../dates';
import { getPeriodRange } from './deriveCycles';
import { getIncludedCycles, hasValidLength, RECENT_CYCLE_COUNT } from './summarizeCycles';

// A cycle this much longer than the median often contains a period that was not logged.
const LONG_CYCLE_RATIO = 1.75;

/**
 * @typedef {object} CycleAnomaly
 * @property {'short' | 'long'} type
 * @property {import('./deriveCycles').Cycle} cycle
 * @property {import('../dates').DateRange} gapRange The days between its period and the next.
 * @property {import('../dates').DateRange} nextPeriodRange
 */

/**
 * @param {object} history
 * @param {import('./deriveCycles').Cycle[]} history.cycles
 * @param {import('@/constants/cycle').CycleSettings} history.settings
 * @param {string[]} history.confirmedCycleStartDates Cycles that the user confirmed as correct.
 * @returns {CycleAnomaly | null} The latest recent cycle that looks like a logging mistake.
 */
export function findCycleAnomaly({ cycles, settings, confirmedCycleStartDates }) {
	const recentCycles = getIncludedCycles(cycles, settings).slice(-RECENT_CYCLE_COUNT);
	const medianLength =
		median(recentCycles.filter(hasValidLength), ({ length }) => length) ?? settings.avgCycleLen;

	const cycle = recentCycles
		.filter(({ startDate }) => !confirmedCycleStartDates.includes(startDate))
		.findLast(
			({ length }) => length < VALID_CYCLE_RANGE.min || length >= medianLength * LONG_CYCLE_RATIO,
		);
	if (!cycle) return null;

	return {
		type: cycle.length < VALID_CYCLE_RANGE.min ? 'short' : 'long',
		cycle,
		gapRange: { startDate: shiftDate(cycle.startDate, cycle.periodLength), endDate: cycle.endDate },
		nextPeriodRange: getPeriodRange(cycles[cycles.indexOf(cycle) + 1]),
	};
}
