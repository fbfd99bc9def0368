import { createSlice, isFulfilled, isPending, isRejected } from '@reduxjs/toolkit';

/** Starts the type of every action of a sync run. */
export const RUN_TYPE_PREFIX = 'syncRun/';

/**
 * @typedef {object} Refusal A record that the server did not accept.
 * @property {import('./sync/collections').SyncedRecord} record
 * @property {string} collectionName
 * @property {string | null} field The field that the server named.
 */

/**
 * @typedef {object} SyncStatus It is not persisted.
 * @property {string | null} runId The only run that may send requests and store responses.
 * @property {'connect' | 'download' | 'upload' | 'verify' | 'delete' | null} step
 * @property {number} failureCount Consecutive failed runs.
 * @property {import('@reduxjs/toolkit').SerializedError | null} error Why the last run failed.
 * @property {Refusal[]} refusals
 */

const initialState = { runId: null, step: null, failureCount: 0, error: null, refusals: [] };

const isRunStart = (action) => isPending(action) && action.type.startsWith(RUN_TYPE_PREFIX);
const isSettled = (action) => isFulfilled(action) || isRejected(action);

const syncStatusSlice = createSlice({
	name: 'syncStatus',
	initialState,
	reducers: {
		setStep: (state, { payload: step }) => ({ ...state, step }),
		addRefusal(state, { payload: refusal }) {
			state.refusals.push(refusal);
		},
		clearRefusals: (state) => ({ ...state, refusals: [] }),
		/** Also cancels a run in progress. */
		resetSyncStatus: () => initialState,
	},
	extraReducers(builder) {
		builder.addMatcher(isRunStart, (state, { meta }) => {
			state.runId = meta.requestId;
			state.step = 'connect';
		});
		builder.addMatcher(isSettled, (state, { meta, error = null }) => {
			if (meta.requestId !== state.runId) return state;
			const failureCount = error ? state.failureCount + 1 : 0;
			return { ...state, runId: null, step: null, failureCount, error };
		});
	},
});

export const { setStep, addRefusal, clearRefusals, resetSyncStatus } = syncStatusSlice.actions;
export default syncStatusSlice.reducer;

/** @type {(state: object) => SyncStatus} */
export const selectSyncStatus = (state) => state.syncStatus;
