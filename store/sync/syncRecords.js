import { updateStorageMode } from '@/api/sync';

import { selectIsSyncEnabled } from '../selectors/sync';
import { selectSyncState } from '../syncSlice';
import { selectSyncStatus } from '../syncStatusSlice';
import { enterLocalMode, fetchAccountStatus } from './accountStatus';
import { createSyncThunk } from './createSyncThunk';
import { downloadRecords } from './downloadRecords';
import { uploadRecords } from './uploadRecords';

async function syncAccount(run) {
	const status = await fetchAccountStatus(run);
	if (status.storageMode === 'local') {
		const hasSynced = selectSyncState(run.getState()).datasetId !== null;
		if (hasSynced) {
			run.dispatch(enterLocalMode({ hasLocalNotice: true }));
			return;
		}
		// Onboarding chooses Remote on the phone only, possibly before the account exists.
		await run.sendRequest(updateStorageMode, { storageMode: 'remote', isAutomatic: true });
	}
	await downloadRecords(run, status);
	await uploadRecords(run);
}

/**
 * Downloads, then uploads. It does nothing while sync is disabled or another run is in progress.
 * If another phone switched the account to Local, this phone follows.
 *
 * @type {import('@reduxjs/toolkit').AsyncThunk<void, void, {}>}
 */
export const syncRecords = createSyncThunk(
	'syncRecords',
	async (run) => {
		try {
			await syncAccount(run);
		} catch (error) {
			if (error.code !== 'storage_mode_local') throw error;
			run.dispatch(enterLocalMode({ hasLocalNotice: true }));
		}
	},
	{
		condition: (argument, { getState }) =>
			selectIsSyncEnabled(getState()) && selectSyncStatus(getState()).runId === null,
	},
);
