import { createAsyncThunk } from '@reduxjs/toolkit';

import { selectProfile } from '../profileSlice';
import { RUN_TYPE_PREFIX, selectSyncStatus } from '../syncStatusSlice';

/**
 * @typedef {object} SyncRun One sync or storage switch. `resetState`, an expired session, a change
 *   of account, leaving Remote mode and a later run each cancel it. `dispatch` and `sendRequest`
 *   then throw.
 * @property {(action: any) => void} dispatch
 * @property {() => object} getState
 * @property {(request: Function, options?: object) => Promise<any>} sendRequest Calls a function
 *   of api/sync.js.
 * @property {import('../persistence/createPersistence').Persistence} persistence
 */

/**
 * @param {string} name
 * @param {(run: SyncRun) => Promise<void>} operation
 * @param {object} [options] Those of `createAsyncThunk`.
 * @returns {import('@reduxjs/toolkit').AsyncThunk<void, void, {}>} `syncStatus` records its outcome.
 */
export function createSyncThunk(name, operation, options) {
	async function startRun(argument, { dispatch, getState, requestId, extra }) {
		const { api, persistence } = extra;
		const wasRemote = selectProfile(getState()).storageMode === 'remote';
		// This may create the account, so `userId` is read after it.
		await api.getToken();
		const { userId } = selectProfile(getState());

		function assertActive() {
			const profile = selectProfile(getState());
			const isSameSession = profile.isOnboarded && profile.userId === userId;
			const hasLeftRemote = wasRemote && profile.storageMode !== 'remote';
			if (!isSameSession || hasLeftRemote || selectSyncStatus(getState()).runId !== requestId) {
				throw new Error(`Sync run ${requestId} was cancelled`);
			}
		}

		await operation({
			getState,
			persistence,
			dispatch(action) {
				assertActive();
				dispatch(action);
			},
			sendRequest(request, requestOptions) {
				assertActive();
				return request(api.client, requestOptions);
			},
		});
	}

	return createAsyncThunk(RUN_TYPE_PREFIX + name, startRun, options);
}
