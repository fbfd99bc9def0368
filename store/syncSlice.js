import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} SyncState Persisted after the records, so that it is never ahead of them.
 * @property {string | null} datasetId The server copy that `cursors` and each `isDirty` refer to.
 * @property {Record<string, number>} cursors The last downloaded version, by collection name.
 * @property {number} clockOffsetMs The server's clock minus the phone's.
 * @property {string | null} lastSyncedAt ISO timestamp, by the phone's clock.
 * @property {boolean} hasLocalNotice Whether to tell the user that the account became Local.
 */

const syncSlice = createSlice({
	name: 'sync',
	initialState: {
		datasetId: null,
		cursors: {},
		clockOffsetMs: 0,
		lastSyncedAt: null,
		hasLocalNotice: false,
	},
	reducers: {
		setDataset: (state, { payload: datasetId }) => ({
			...state,
			datasetId,
			cursors: {},
			lastSyncedAt: null,
			hasLocalNotice: false,
		}),
		setCursor(state, { payload: { collectionName, cursor } }) {
			state.cursors[collectionName] = cursor;
		},
		updateSyncState: (state, { payload }) => ({ ...state, ...payload }),
	},
});

export const { setDataset, setCursor, updateSyncState } = syncSlice.actions;
export default syncSlice.reducer;

/** @type {(state: object) => SyncState} */
export const selectSyncState = (state) => state.sync;
