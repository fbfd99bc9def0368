import { millisecondsToHours, millisecondsToMinutes, millisecondsToSeconds } from 'date-fns';
import { minutesInHour, secondsInMinute } from 'date-fns/constants';

/**
 * @param {number} durationMs Its sign is ignored.
 * @returns {{ hours: number, minutes: number, seconds: number }} `hours` may exceed 24.
 */
export function splitDuration(durationMs) {
	const absoluteMs = Math.abs(durationMs);
	return {
		hours: millisecondsToHours(absoluteMs),
		minutes: millisecondsToMinutes(absoluteMs) % minutesInHour,
		seconds: millisecondsToSeconds(absoluteMs) % secondsInMinute,
	};
}

/**
 * @param {number} durationMs Its sign is ignored.
 * @returns {string} For example "7:05:09".
 */
export function formatCountdown(durationMs) {
	const { hours, minutes, seconds } = splitDuration(durationMs);
	return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}
