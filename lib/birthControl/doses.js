import { millisecondsInHour } from 'date-fns/constants';

import { INTERVAL_METHODS, MISSED_AFTER_HOURS, REMOVAL_ACTIONS } from '@/constants/birthControl';

import { listDates, shiftDate } from '../dates';
import { toTimestamp, toZonedDateTime } from '../timeZones';
import { getCycleAction, getPillPack, isIntervalMethod } from './methods';

/** @typedef {import('@/store/birthControlsSlice').BirthControl} BirthControl */
/** @typedef {import('@/store/dosesSlice').Dose} Dose */

/**
 * @typedef {object} DoseContext
 * @property {number} now Epoch milliseconds.
 * @property {(key: Pick<Dose, 'birthControlId' | 'dueDate'>) => Dose | null} findStoredDose
 */

/**
 * @typedef {object} ScheduledDose Times are in epoch milliseconds.
 * @property {string} birthControlId
 * @property {string} dueDate In the method's time zone.
 * @property {string} action
 * @property {number} dueAt
 * @property {number | null} lateAt Set for a pill with a 3-hour window.
 * @property {number | null} missedAt Null if the dose cannot be missed.
 * @property {number | null} takenAt
 * @property {'upcoming' | 'due' | 'late' | 'missed' | 'taken' | 'unchecked'} status `unchecked` is
 *   a past dose that cannot be missed.
 */

export const MISSED_AFTER_MS = MISSED_AFTER_HOURS * millisecondsInHour;

function deriveStatus(method, { dueAt, lateAt, missedAt }, now) {
	if (now < dueAt) return 'upcoming';
	if (missedAt !== null && now >= missedAt) return 'missed';
	if (lateAt !== null && now >= lateAt) return 'late';
	return isIntervalMethod(method) || now < dueAt + MISSED_AFTER_MS ? 'due' : 'unchecked';
}

function buildDose(method, { dueDate, action }, { now, findStoredDose }) {
	const birthControlId = method.id;
	const storedDose = findStoredDose({ birthControlId, dueDate });
	const dueAt = toTimestamp(dueDate, method.reminderTime, method.timeZone);
	const canBeMissed = dueAt >= Date.parse(method.trackedSince) && !REMOVAL_ACTIONS.includes(action);
	const lateHours = method.type === 'pill' ? getPillPack(method).lateHours : undefined;
	const lateAt = canBeMissed && lateHours ? dueAt + lateHours * millisecondsInHour : null;
	const missedAt = canBeMissed ? dueAt + MISSED_AFTER_MS : null;
	// Taking an interval method's dose moves its `startDate`, so its one dose is always open.
	const isRecorded = storedDose && storedDose.status !== 'due' && !isIntervalMethod(method);

	return {
		birthControlId,
		dueDate,
		action,
		dueAt,
		lateAt,
		missedAt,
		takenAt: isRecorded && storedDose.takenAt ? Date.parse(storedDose.takenAt) : null,
		status: isRecorded ? storedDose.status : deriveStatus(method, { dueAt, lateAt, missedAt }, now),
	};
}

/**
 * @param {BirthControl} method
 * @param {{ daysBefore: number, daysAfter: number }} range Relative to today in the method's zone.
 * @param {DoseContext} context
 * @returns {ScheduledDose[]} Ascending. An interval method has one dose, whatever `range` is.
 */
export function listDoses(method, { daysBefore, daysAfter }, context) {
	if (isIntervalMethod(method)) {
		const dueDate = shiftDate(method.startDate, method.scheduleDays);
		return [buildDose(method, { dueDate, action: INTERVAL_METHODS[method.type].action }, context)];
	}

	const today = toZonedDateTime(context.now, method.timeZone).date;
	return listDates({
		startDate: shiftDate(today, -daysBefore),
		endDate: shiftDate(today, daysAfter),
	})
		.map((dueDate) => ({ dueDate, action: getCycleAction(method, dueDate) }))
		.filter(({ action }) => action !== null)
		.map((step) => buildDose(method, step, context));
}

/**
 * @param {ScheduledDose} dose
 * @returns {boolean} Whether `dose` is neither checked nor past its 12 hours.
 */
export function isPendingDose({ status }) {
	return status === 'upcoming' || status === 'due' || status === 'late';
}
