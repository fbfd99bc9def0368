import { fetchSyncStatus } from '@/api/sync';
import { correctClockOffset } from '@/lib/sync/correctClockOffset';

import { updateProfile } from '../profileSlice';
import { selectSyncState, setDataset, updateSyncState } from '../syncSlice';
import { resetSyncStatus } from '../syncStatusSlice';
import { markRecordsDirty } from './resetSyncState';

/** @typedef {import('./createSyncThunk').SyncRun} SyncRun */
/** @typedef {import('@/api/client').Schemas['SyncStatus']} AccountStatus */

/**
 * @param {SyncRun} run
 * @returns {Promise<AccountStatus>} Also corrects the clock offset.
 */
export async function fetchAccountStatus(run) {
	const requestTime = Date.now();
	const status = await run.sendRequest(fetchSyncStatus);
	const clockOffsetMs = correctClockOffset(selectSyncState(run.getState()).clockOffsetMs, {
		requestTime,
		serverTime: Date.parse(status.serverTime),
		responseTime: Date.now(),
	});
	run.dispatch(updateSyncState({ clockOffsetMs }));
	return status;
}

/**
 * Puts this phone in Local mode with all of its records, and cancels a run in progress.
 *
 * @param {{ hasLocalNotice: boolean }} options
 * @returns {import('../createStore').Thunk}
 */
export function enterLocalMode({ hasLocalNotice }) {
	return (dispatch) => {
		dispatch(updateProfile({ storageMode: 'local' }));
		dispatch(resetSyncStatus());
		dispatch(markRecordsDirty());
		dispatch(setDataset(null));
		dispatch(updateSyncState({ hasLocalNotice }));
	};
}
