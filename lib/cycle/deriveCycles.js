import { countDaysBetween, shiftDate } from '../dates';

// One skipped day is usually a forgotten log; two or more start a new period.
const MAX_SKIPPED_DAYS = 1;

/**
 * @typedef {object} Cycle
 * @property {string} startDate The first day of the period.
 * @property {string | null} endDate The day before the next period; null for the open cycle.
 * @property {number | null} length Days; null for the open cycle.
 * @property {number} periodLength Days from the first to the last period day, inclusive.
 */

function groupPeriods(dayLogs) {
	const periods = [];
	for (const { date } of dayLogs.filter((dayLog) => dayLog.isPeriod)) {
		const lastPeriod = periods.at(-1);
		if (lastPeriod && countDaysBetween(lastPeriod.endDate, date) - 1 <= MAX_SKIPPED_DAYS) {
			lastPeriod.endDate = date;
		} else {
			periods.push({ startDate: date, endDate: date });
		}
	}
	return periods;
}

/**
 * @param {import('@/constants/dayLog').DayLog[]} dayLogs Ascending by date.
 * @returns {Cycle[]} Ascending by start date; the last one is open.
 */
export function deriveCycles(dayLogs) {
	const periods = groupPeriods(dayLogs);
	return periods.map(({ startDate, endDate }, index) => {
		const nextPeriod = periods[index + 1];
		return {
			startDate,
			endDate: nextPeriod ? shiftDate(nextPeriod.startDate, -1) : null,
			length: nextPeriod ? countDaysBetween(startDate, nextPeriod.startDate) : null,
			periodLength: countDaysBetween(startDate, endDate) + 1,
		};
	});
}

/**
 * @param {{ startDate: string, periodLength: number }} cycle
 * @returns {import('../dates').DateRange} The period that starts `cycle`.
 */
export function getPeriodRange({ startDate, periodLength }) {
	return { startDate, endDate: shiftDate(startDate, periodLength - 1) };
}
