import { greatest } from 'd3-array';

import { isIntervalMethod } from '@/lib/birthControl/methods';
import { shiftDate } from '@/lib/dates';

import { restartMethod, updateMethod } from './birthControlActions';
import { putDoses, selectDoseLookup, selectDoses } from './dosesSlice';
import { createTombstone, stampRecord } from './records';
import { selectMethod } from './selectors/birthControl';

/** @typedef {import('./createStore').Thunk} Thunk */
/** @typedef {Pick<import('./dosesSlice').Dose, 'birthControlId' | 'dueDate'>} DoseKey */

function canTakeDose(state, method, dueDate) {
	if (isIntervalMethod(method)) return dueDate === shiftDate(method.startDate, method.scheduleDays);
	return selectDoseLookup(state)({ birthControlId: method.id, dueDate })?.status !== 'taken';
}

/**
 * Checks a dose. An interval method's next dose then counts from today. It ignores a dose that is
 * already taken or no longer exists, which an old notification can name.
 *
 * @param {DoseKey} dose
 * @returns {Thunk}
 */
export function takeDose({ birthControlId, dueDate }) {
	return (dispatch, getState) => {
		const method = selectMethod(getState(), birthControlId);
		if (!method || !canTakeDose(getState(), method, dueDate)) return;

		const takenAt = new Date().toISOString();
		dispatch(putDoses([stampRecord({ birthControlId, dueDate, status: 'taken', takenAt })]));
		if (isIntervalMethod(method)) dispatch(restartMethod(method.id));
	};
}

/**
 * Reverts `takeDose`. Undoing an interval method's latest dose makes it due again.
 *
 * @param {DoseKey} dose
 * @returns {Thunk}
 */
export function undoDose({ birthControlId, dueDate }) {
	return (dispatch, getState) => {
		const method = selectMethod(getState(), birthControlId);
		if (isIntervalMethod(method)) {
			const doses = selectDoses(getState()).filter((dose) => dose.birthControlId === method.id);
			if (greatest(doses, (dose) => dose.takenAt)?.dueDate === dueDate) {
				dispatch(updateMethod(method.id, { startDate: shiftDate(dueDate, -method.scheduleDays) }));
			}
		}
		dispatch(putDoses([createTombstone({ birthControlId, dueDate })]));
	};
}
