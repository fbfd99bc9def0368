import { parseISO } from 'date-fns';

import { formatShortDate, formatTime } from './formatDates';
import { toZonedDateTime } from './timeZones';

/**
 * @param {string} time `HH:mm`.
 * @returns {string} For example "9:05 PM".
 */
export function formatClockTime(time) {
	return formatTime(parseISO(`2000-01-01T${time}`));
}

/**
 * @param {number} timestamp Epoch milliseconds.
 * @param {string} timeZone
 * @returns {string} The time in `timeZone`, for example "9:05 PM".
 */
export function formatZonedTime(timestamp, timeZone) {
	return formatClockTime(toZonedDateTime(timestamp, timeZone).time);
}

/**
 * @param {number} timestamp Epoch milliseconds.
 * @param {string} timeZone
 * @returns {string} The date and time in `timeZone`, for example "Mar 5, 9:05 PM".
 */
export function formatZonedDateTime(timestamp, timeZone) {
	const { date, time } = toZonedDateTime(timestamp, timeZone);
	return `${formatShortDate(date)}, ${formatClockTime(time)}`;
}

/**
 * @param {string} timeZone An IANA name.
 * @returns {string} For example "Los Angeles".
 */
export function formatTimeZone(timeZone) {
	return timeZone.split('/').at(-1).replaceAll('_', ' ');
}
