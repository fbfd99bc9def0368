import { updateStorageMode } from '@/api/sync';

import { selectProfile, updateProfile } from '../profileSlice';
import { setStep } from '../syncStatusSlice';
import { enterLocalMode, fetchAccountStatus } from './accountStatus';
import { createSyncThunk } from './createSyncThunk';
import { downloadRecords } from './downloadRecords';
import { uploadRecords } from './uploadRecords';
import { verifyStoredRecords } from './verifyStoredRecords';

const MAX_ATTEMPT_COUNT = 5;

async function moveRecordsToPhone(run, attemptNumber = 1) {
	const status = await fetchAccountStatus(run);
	if (status.storageMode === 'local') return;

	await downloadRecords(run, status);
	await verifyStoredRecords(run);
	run.dispatch(setStep('delete'));
	try {
		const change = { storageMode: 'local', expectedVersion: status.version };
		await run.sendRequest(updateStorageMode, change);
	} catch (error) {
		if (error.code !== 'version_conflict' || attemptNumber === MAX_ATTEMPT_COUNT) throw error;
		await moveRecordsToPhone(run, attemptNumber + 1);
	}
}

const switchToLocal = createSyncThunk('switchToLocal', async (run) => {
	await moveRecordsToPhone(run);
	run.dispatch(enterLocalMode({ hasLocalNotice: false }));
});

const switchToRemote = createSyncThunk('switchToRemote', async (run) => {
	await run.sendRequest(updateStorageMode, { storageMode: 'remote' });
	run.dispatch(updateProfile({ storageMode: 'remote' }));
	await downloadRecords(run, await fetchAccountStatus(run));
	await uploadRecords(run);
});

/**
 * Switches the account and this phone, cancelling a sync in progress. A switch to Local uploads
 * nothing. An interrupted upload is resumed by `syncRecords`.
 *
 * @param {'local' | 'remote'} storageMode
 * @returns {import('../createStore').Thunk} Rejects, with no record lost, if any step fails.
 */
export function switchStorageMode(storageMode) {
	return async (dispatch, getState) => {
		if (storageMode === 'remote') {
			await dispatch(switchToRemote()).unwrap();
		} else if (selectProfile(getState()).userId === null) {
			// The server holds nothing yet, and a request would create an account.
			dispatch(enterLocalMode({ hasLocalNotice: false }));
		} else {
			await dispatch(switchToLocal()).unwrap();
		}
	};
}
