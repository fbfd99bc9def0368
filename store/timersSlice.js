import { createSelector, createSlice } from '@reduxjs/toolkit';

import { listYearKeyedRecords, moveRecordToYear } from './records';

/**
 * @typedef {object} ProductTimer
 * @property {string} id A version 7 UUID, which sorts by creation time.
 * @property {'tampon' | 'cup' | 'disc' | 'pad'} product
 * @property {string} startedAt ISO timestamp.
 * @property {number} limitHours From 1 to 24.
 * @property {string | null} endedAt ISO timestamp.
 */

/** State: `{ [year]: { [id]: ProductTimer | tombstone } }`. */
const timersSlice = createSlice({
	name: 'timers',
	initialState: {},
	reducers: {
		putTimers(state, { payload: records }) {
			for (const record of records) moveRecordToYear(state, record, record.startedAt);
		},
	},
});

export const { putTimers } = timersSlice.actions;
export default timersSlice.reducer;

/** @type {(state: object) => ProductTimer[]} Oldest first. */
export const selectTimers = createSelector([(state) => state.timers], listYearKeyedRecords);
