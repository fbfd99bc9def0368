import { createSelector, createSlice } from '@reduxjs/toolkit';

import { listYearKeyedRecords, moveRecordToYear } from './records';

/**
 * @typedef {object} AssistantMessage
 * @property {string} id A version 7 UUID, which sorts by creation time.
 * @property {'user' | 'assistant'} role
 * @property {string} text At most 4,000 characters.
 * @property {object | null} details An answer's flags and sources; at most 2,000 characters as JSON.
 * @property {string} createdAt ISO timestamp.
 */

/** State: `{ [year]: { [id]: AssistantMessage | tombstone } }`. */
const assistantMessagesSlice = createSlice({
	name: 'assistantMessages',
	initialState: {},
	reducers: {
		putAssistantMessages(state, { payload: records }) {
			for (const record of records) moveRecordToYear(state, record, record.createdAt);
		},
	},
});

export const { putAssistantMessages } = assistantMessagesSlice.actions;
export default assistantMessagesSlice.reducer;

/** @type {(state: object) => AssistantMessage[]} Oldest first. */
export const selectAssistantMessages = createSelector(
	[(state) => state.assistantMessages],
	listYearKeyedRecords,
);
