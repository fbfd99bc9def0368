import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { toZonedDateTime } from '../timeZones';
import { isPendingDose, listDoses, MISSED_AFTER_MS } from './doses';
import { isIntervalMethod } from './methods';

/** @typedef {import('./doses').ScheduledDose} ScheduledDose */

// Backup is needed for at most 7 days after a miss, and no two doses are over 21 days apart.
const SUMMARY_RANGE = { daysBefore: 7, daysAfter: 22 };
// A dose due just after midnight can be checked the evening before.
const EARLY_CHECK_MS = 3 * millisecondsInHour;

/**
 * @typedef {object} MethodSummary
 * @property {import('./doses').BirthControl} method
 * @property {string} today In the method's time zone.
 * @property {ScheduledDose | null} currentDose The dose that Taken and Undo act on.
 * @property {ScheduledDose | null} nextDose The earliest pending dose.
 * @property {ScheduledDose[]} missedDoses Those of the last week, ascending.
 * @property {boolean} wasCheckedLate Whether a dose was checked past its window in the last day.
 */

function findCurrentDose({ method, doses, today, now }) {
	if (isIntervalMethod(method)) return method.startDate < today ? doses[0] : undefined;

	// A dose stays current once taken, so that a second tap cannot check the following one.
	const nearestDose = doses.find(
		({ dueAt }) => now >= dueAt - EARLY_CHECK_MS && now < dueAt + MISSED_AFTER_MS,
	);
	return nearestDose ?? doses.find(({ dueDate }) => dueDate === today);
}

function isRecentLateCheck({ takenAt, lateAt, missedAt }, now) {
	const deadline = lateAt ?? missedAt;
	if (takenAt === null || deadline === null) return false;
	return takenAt >= deadline && now - takenAt < millisecondsInDay;
}

/**
 * @param {import('./doses').BirthControl} method
 * @param {import('./doses').DoseContext} context
 * @returns {MethodSummary}
 */
export function summarizeMethod(method, context) {
	const { now } = context;
	const today = toZonedDateTime(now, method.timeZone).date;
	const doses = listDoses(method, SUMMARY_RANGE, context);
	return {
		method,
		today,
		currentDose: findCurrentDose({ method, doses, today, now }) ?? null,
		nextDose: doses.find(isPendingDose) ?? null,
		missedDoses: doses.filter(({ status }) => status === 'missed'),
		wasCheckedLate: doses.some((dose) => isRecentLateCheck(dose, now)),
	};
}
