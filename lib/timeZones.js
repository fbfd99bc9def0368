import { tzOffset } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';

// These functions avoid TZDate, which also reads the system zone that Hermes caches until restart.

function getOffsetMs(timestamp, timeZone) {
	const instant = new Date(timestamp);
	const offsetMinutes = tzOffset(timeZone, instant);
	// A zone from another phone can be unknown to this one. Its reminders then follow local time.
	const isKnownZone = !Number.isNaN(offsetMinutes);
	return (isKnownZone ? offsetMinutes : -instant.getTimezoneOffset()) * millisecondsInMinute;
}

/**
 * @param {string} date `YYYY-MM-DD`.
 * @param {string} time `HH:mm`.
 * @param {string} timeZone An IANA name.
 * @returns {number} Epoch milliseconds. A time that DST skips resolves to one hour before or after.
 */
export function toTimestamp(date, time, timeZone) {
	const utcTimestamp = Date.parse(`${date}T${time}:00Z`);
	const estimate = utcTimestamp - getOffsetMs(utcTimestamp, timeZone);
	return utcTimestamp - getOffsetMs(estimate, timeZone);
}

/**
 * @param {number} timestamp Epoch milliseconds.
 * @param {string} timeZone An IANA name.
 * @returns {{ date: string, time: string }} `YYYY-MM-DD` and `HH:mm` in `timeZone`.
 */
export function toZonedDateTime(timestamp, timeZone) {
	const isoString = new Date(timestamp + getOffsetMs(timestamp, timeZone)).toISOString();
	return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}
