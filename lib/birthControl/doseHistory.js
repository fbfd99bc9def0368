import { descending, sort } from 'd3-array';

import { listDoses } from './doses';

/** @typedef {import('./doses').BirthControl} BirthControl */
/** @typedef {import('./doses').Dose} Dose */
/** @typedef {import('./doses').DoseContext} DoseContext */

// The length of the longest pack.
const MISSED_HISTORY_RANGE = { daysBefore: 91, daysAfter: 0 };

/**
 * @param {BirthControl} method
 * @param {DoseContext} context
 * @returns {Dose[]} The misses of the last 91 days that follow from the clock and are not stored.
 */
export function listDerivedMisses(method, context) {
	if (!method.active) return [];
	return listDoses(method, MISSED_HISTORY_RANGE, context)
		.filter((dose) => dose.status === 'missed' && context.findStoredDose(dose)?.status !== 'missed')
		.map(({ birthControlId, dueDate, status }) => ({
			birthControlId,
			dueDate,
			status,
			takenAt: null,
		}));
}

/**
 * @param {BirthControl} method
 * @param {Dose[]} storedDoses Of any method.
 * @param {DoseContext} context
 * @returns {Dose[]} The taken and missed doses of `method`, newest first.
 */
export function listDoseHistory(method, storedDoses, context) {
	const recordedDoses = storedDoses.filter(
		(dose) => dose.birthControlId === method.id && dose.status !== 'due',
	);
	return sort([...recordedDoses, ...listDerivedMisses(method, context)], (first, second) =>
		descending(first.dueDate, second.dueDate),
	);
}
