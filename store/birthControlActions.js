import { v7 as createUuid } from 'uuid';

import { listDerivedMisses } from '@/lib/birthControl/doseHistory';
import { MISSED_AFTER_MS } from '@/lib/birthControl/doses';
import { isIntervalMethod } from '@/lib/birthControl/methods';
import { shiftDate } from '@/lib/dates';
import { toZonedDateTime } from '@/lib/timeZones';

import { putBirthControls } from './birthControlsSlice';
import { putDoses, selectDoseLookup, selectDoses } from './dosesSlice';
import { createTombstone, stampRecord } from './records';
import { requestNotificationPermission } from './reminderActions';
import { selectMethod } from './selectors/birthControl';

/** @typedef {import('./birthControlsSlice').BirthControl} BirthControl */
/** @typedef {import('./createStore').Thunk} Thunk */

/**
 * @param {Omit<BirthControl, 'id' | 'timeZone' | 'trackedSince' | 'active'>} fields
 * @returns {Thunk}
 */
export function addMethod(fields) {
	return async (dispatch, getState, { services }) => {
		const method = {
			...fields,
			id: createUuid(),
			timeZone: services.locale.getTimeZone(),
			trackedSince: new Date().toISOString(),
			active: true,
		};
		dispatch(putBirthControls([stampRecord(method)]));
		await dispatch(requestNotificationPermission());
	};
}

/** A miss dates from before its dose, so that it loses to a check made on another phone. */
function stampMiss(miss) {
	return { ...miss, updatedAt: new Date(shiftDate(miss.dueDate, -1)).toISOString(), isDirty: true };
}

/**
 * Misses follow from the schedule, so a change to it would rewrite the past. This stores the misses
 * so far, and tracks the new schedule only for doses that are still within their 12 hours.
 *
 * @param {string} id
 * @param {Partial<BirthControl>} changes
 * @returns {Thunk}
 */
export function updateMethod(id, changes) {
	return (dispatch, getState) => {
		const method = selectMethod(getState(), id);
		if (isIntervalMethod(method)) {
			dispatch(putBirthControls([stampRecord({ ...method, ...changes })]));
			return;
		}

		const now = Date.now();
		const misses = listDerivedMisses(method, { now, findStoredDose: selectDoseLookup(getState()) });
		const trackedSince = new Date(
			Math.max(Date.parse(method.trackedSince), now - MISSED_AFTER_MS),
		).toISOString();
		dispatch(putDoses(misses.map(stampMiss)));
		dispatch(putBirthControls([stampRecord({ ...method, ...changes, trackedSince })]));
	};
}

/**
 * @param {string} id
 * @returns {Thunk} Makes today the first day of the method's pack, cycle or interval.
 */
export function restartMethod(id) {
	return (dispatch, getState) => {
		const { timeZone } = selectMethod(getState(), id);
		dispatch(updateMethod(id, { startDate: toZonedDateTime(Date.now(), timeZone).date }));
	};
}

/**
 * @param {string} id
 * @returns {Thunk} Deletes the method and its doses.
 */
export function deleteMethod(id) {
	return (dispatch, getState) => {
		const tombstones = selectDoses(getState())
			.filter((dose) => dose.birthControlId === id)
			.map(({ birthControlId, dueDate }) => createTombstone({ birthControlId, dueDate }));
		dispatch(putBirthControls([createTombstone({ id })]));
		dispatch(putDoses(tombstones));
	};
}
