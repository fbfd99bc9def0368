import { addDays, endOfMonth, formatISO, isValid, parseISO } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

/**
 * @typedef {object} DateRange
 * @property {string} startDate `YYYY-MM-DD`.
 * @property {string} endDate `YYYY-MM-DD`, inclusive.
 */

/**
 * @param {Date | number} instant
 * @returns {string} The local calendar date of `instant`, as `YYYY-MM-DD`.
 */
export function toDateString(instant) {
	return formatISO(instant, { representation: 'date' });
}

/**
 * @param {unknown} value
 * @returns {boolean} Whether `value` is an existing date in the form `YYYY-MM-DD`.
 */
export function isDateString(value) {
	return typeof value === 'string' && /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
}

/**
 * @param {string} date
 * @param {number} dayCount Negative for an earlier date.
 * @returns {string}
 */
export function shiftDate(date, dayCount) {
	return toDateString(addDays(parseISO(date), dayCount));
}

/**
 * @param {string} startDate
 * @param {string} endDate
 * @returns {number} `endDate` minus `startDate`, in days.
 */
export function countDaysBetween(startDate, endDate) {
	// Date-only strings parse as UTC, where all days have the same length.
	return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/**
 * @param {DateRange} range
 * @returns {string[]} Every date in `range`, ascending; empty if it ends before it starts.
 */
export function listDates({ startDate, endDate }) {
	const length = countDaysBetween(startDate, endDate) + 1;
	return Array.from({ length }, (_, index) => shiftDate(startDate, index));
}

/**
 * @param {string} date
 * @param {DateRange} range
 * @returns {boolean}
 */
export function isDateInRange(date, { startDate, endDate }) {
	return date >= startDate && date <= endDate;
}

/**
 * @param {string} date
 * @returns {DateRange} The month that contains `date`.
 */
export function getMonthRange(date) {
	return { startDate: `${date.slice(0, 7)}-01`, endDate: toDateString(endOfMonth(parseISO(date))) };
}

/**
 * @param {string} date A date or an ISO timestamp.
 * @returns {string} The four-digit year.
 */
export function getYearKey(date) {
	return date.slice(0, 4);
}
