import { countDaysBetween } from '../dates';
import { getPeriodRange } from './deriveCycles';

// A period that runs slightly longer than expected can still be ended with one tap.
const GRACE_DAYS = 3;

/**
 * @param {object} state
 * @param {import('./deriveCycles').Cycle | undefined} state.openCycle
 * @param {number} state.averagePeriodLength
 * @param {string | null} state.endedPeriodStartDate The latest period that the user ended.
 * @param {string} state.today
 * @returns {import('../dates').DateRange | null} The period in progress, to its expected end.
 */
export function findOngoingPeriod({ openCycle, averagePeriodLength, endedPeriodStartDate, today }) {
	if (!openCycle || openCycle.startDate === endedPeriodStartDate) return null;

	const periodLength = Math.max(openCycle.periodLength, averagePeriodLength);
	const range = getPeriodRange({ startDate: openCycle.startDate, periodLength });
	return countDaysBetween(range.endDate, today) <= GRACE_DAYS ? range : null;
}
