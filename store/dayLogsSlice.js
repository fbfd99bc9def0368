import { createSelector, createSlice } from '@reduxjs/toolkit';

import { getYearKey } from '@/lib/dates';

import { listYearKeyedRecords } from './records';

/** @typedef {import('@/constants/dayLog').DayLog} DayLog */

/** State: `{ [year]: { [date]: DayLog | tombstone } }`. */
const dayLogsSlice = createSlice({
	name: 'dayLogs',
	initialState: {},
	reducers: {
		/** Stores records as they are. User edits go through dayLogActions.js. */
		putDayLogs(state, { payload: records }) {
			for (const record of records) {
				const year = getYearKey(record.date);
				state[year] ??= {};
				state[year][record.date] = record;
			}
		},
	},
});

export const { putDayLogs } = dayLogsSlice.actions;
export default dayLogsSlice.reducer;

/** @type {(state: object) => DayLog[]} Ascending by date. */
export const selectDayLogs = createSelector([(state) => state.dayLogs], listYearKeyedRecords);

/**
 * @param {object} state
 * @param {string} date
 * @returns {DayLog | null}
 */
export function selectDayLog(state, date) {
	const record = state.dayLogs[getYearKey(date)]?.[date];
	return record && !record.isDeleted ? record : null;
}
