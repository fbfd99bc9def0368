import { createSlice } from '@reduxjs/toolkit';

import { listRecords, putRecordsById } from './records';

/**
 * @typedef {object} Reminder
 * @property {string} id A fixed name of at most 40 characters, such as `period` or `logMood`, so
 *   that two phones edit the same record.
 * @property {'log' | 'period' | 'pms' | 'ovulation' | 'fertile' | 'bc' | 'timer'} kind
 * @property {string} time `HH:mm`, local.
 * @property {number | null} leadDays From 0 to 14.
 * @property {boolean} enabled
 */

/** State: `{ [id]: Reminder | tombstone }`. */
const remindersSlice = createSlice({
	name: 'reminders',
	initialState: {},
	reducers: { putReminders: putRecordsById },
});

export const { putReminders } = remindersSlice.actions;
export default remindersSlice.reducer;

/** @type {(state: object) => Reminder[]} The reminders that the user has edited. */
export const selectStoredReminders = (state) => listRecords(state.reminders);
