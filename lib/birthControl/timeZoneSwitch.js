import { toTimestamp } from '../timeZones';
import { isIntervalMethod } from './methods';

/**
 * @typedef {object} TimeZoneSwitch What following the phone's zone would do to the next dose.
 * @property {number} delayMs Negative if the dose would come earlier.
 * @property {boolean} exceedsWindow Whether `delayMs` passes the pill's 3-hour window.
 * @property {boolean} isAvailable False if the new time has passed, which would skip the dose.
 */

/**
 * @param {import('./summarizeMethod').MethodSummary} summary
 * @param {{ timeZone: string, now: number }} phone
 * @returns {TimeZoneSwitch | null} Null if the switch would not matter.
 */
export function previewTimeZoneSwitch({ method, nextDose }, { timeZone, now }) {
	if (!nextDose || (isIntervalMethod(method) && nextDose.status !== 'upcoming')) return null;

	const localDueAt = toTimestamp(nextDose.dueDate, method.reminderTime, timeZone);
	if (localDueAt === nextDose.dueAt) return null;
	return {
		delayMs: localDueAt - nextDose.dueAt,
		exceedsWindow: nextDose.lateAt !== null && localDueAt >= nextDose.lateAt,
		isAvailable: localDueAt > now,
	};
}
