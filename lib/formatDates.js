import { format, parseISO } from 'date-fns';

/**
 * @param {string} date A date or an ISO timestamp.
 * @returns {string} For example "Mar 5".
 */
export function formatShortDate(date) {
	return format(parseISO(date), 'MMM d');
}

/**
 * @param {string} date A date or an ISO timestamp.
 * @returns {string} For example "Mar 5, 2026".
 */
export function formatMediumDate(date) {
	return format(parseISO(date), 'MMM d, yyyy');
}

/**
 * @param {string} date A date or an ISO timestamp.
 * @returns {string} For example "Thursday, March 5".
 */
export function formatLongDate(date) {
	return format(parseISO(date), 'EEEE, MMMM d');
}

/**
 * @param {string} date
 * @returns {string} For example "March 2026".
 */
export function formatMonth(date) {
	return format(parseISO(date), 'MMMM yyyy');
}

/**
 * @param {import('./dates').DateRange} range
 * @returns {string} For example "Mar 5 – Mar 9".
 */
export function formatDateRange({ startDate, endDate }) {
	if (startDate === endDate) return formatShortDate(startDate);
	return `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}

/**
 * @param {string | number | Date} instant
 * @returns {string} The local time, for example "9:05 PM".
 */
export function formatTime(instant) {
	return format(instant, 'h:mm a');
}

/**
 * @param {string | number | Date} instant
 * @returns {string} For example "Mar 5, 9:05 PM".
 */
export function formatDateTime(instant) {
	return format(instant, 'MMM d, h:mm a');
}
