import { isIntervalMethod } from '@/lib/birthControl/methods';
import { formatMediumDate } from '@/lib/formatDates';
import { formatZonedDateTime } from '@/lib/formatZonedTimes';
import { i18n } from '@/locales/i18n';

/** @typedef {import('@/store/birthControlsSlice').BirthControl} BirthControl */
/** @typedef {import('@/lib/birthControl/doses').ScheduledDose} ScheduledDose */

/**
 * @param {BirthControl} method
 * @returns {string} The user's own label, or the name of the type.
 */
export function getMethodName({ name, type }) {
	return name ?? i18n.t(`birthControl.types.${type}`);
}

/**
 * @param {BirthControl} method
 * @returns {string} The label of the button that checks a dose.
 */
export function getCheckLabel({ type }) {
	return i18n.t(type === 'pill' ? 'birthControl.taken' : 'common.done');
}

/**
 * @param {BirthControl} method
 * @param {ScheduledDose} dose
 * @param {string} timeZone The phone's.
 * @returns {string} A date with its year for an interval method, else a date and time.
 */
export function formatDueTime(method, dose, timeZone) {
	return isIntervalMethod(method)
		? formatMediumDate(dose.dueDate)
		: formatZonedDateTime(dose.dueAt, timeZone);
}
