import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} Refusal A record that the server did not accept.
 * @property {string} collectionName
 * @property {import('./sync/collections').SyncedRecord} record
 * @property {string | null} field The field that the server named.
 */

/**
 * @typedef {object} SyncStatus It is not persisted.
 * @property {string | null} runId The only run that may send requests and store responses.
 * @property {'connect' | 'download' | 'upload' | 'verify' | 'delete' | null} step
 * @property {number} failureCount Consecutive failed runs.
 * @property {string | null} errorCode The cause of the last failure.
 * @property {Refusal[]} refusals
 */

const initialState = { runId: null, step: null, failureCount: 0, errorCode: null, refusals: [] };

const syncStatusSlice = createSlice({
	name: 'syncStatus',
	initialState,
	reducers: {
		startRun: (state, { payload: runId }) => ({ ...state, runId, step: 'connect' }),
		setStep: (state, { payload: step }) => ({ ...state, step }),
		finishRun: (state) => ({ ...initialState, refusals: state.refusals }),
		failRun: (state, { payload: errorCode }) => ({
			...state,
			runId: null,
			step: null,
			failureCount: state.failureCount + 1,
			errorCode,
		}),
		addRefusal(state, { payload: refusal }) {
			state.refusals.push(refusal);
		},
		clearRefusals: (state) => ({ ...state, refusals: [] }),
		resetSyncStatus: () => initialState,
	},
});

export const { startRun, setStep, finishRun, failRun, addRefusal, clearRefusals, resetSyncStatus } =
	syncStatusSlice.actions;
export default syncStatusSlice.reducer;

/** @type {(state: object) => SyncStatus} */
export const selectSyncStatus = (state) => state.syncStatus;
