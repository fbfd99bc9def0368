import { v7 as createUuid } from 'uuid';

import { createTombstone, stampRecord } from './records';
import { requestNotificationPermission } from './reminderActions';
import { putTimers, selectRunningTimer } from './timersSlice';

/** @typedef {import('./createStore').Thunk} Thunk */
/** @typedef {import('./timersSlice').ProductTimer} ProductTimer */

/**
 * @param {Partial<ProductTimer>} changes
 * @returns {Thunk} Does nothing if no timer is running.
 */
export function updateRunningTimer(changes) {
	return (dispatch, getState) => {
		const timer = selectRunningTimer(getState());
		if (timer) dispatch(putTimers([stampRecord({ ...timer, ...changes })]));
	};
}

/** @returns {Thunk} */
export function endTimer() {
	return updateRunningTimer({ endedAt: new Date().toISOString() });
}

/**
 * @param {Pick<ProductTimer, 'product' | 'limitHours'>} options
 * @returns {Thunk} Ends the running timer, if any, and starts a new one.
 */
export function startTimer({ product, limitHours }) {
	return async (dispatch) => {
		dispatch(endTimer());
		const startedAt = new Date().toISOString();
		const timer = { id: createUuid(), product, startedAt, limitHours, endedAt: null };
		dispatch(putTimers([stampRecord(timer)]));
		await dispatch(requestNotificationPermission());
	};
}

/**
 * @param {string} id
 * @returns {import('@reduxjs/toolkit').Action}
 */
export function deleteTimer(id) {
	return putTimers([createTombstone({ id })]);
}
