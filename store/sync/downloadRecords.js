import { fetchRecordPage } from '@/api/sync';
import { isWinningWrite } from '@/lib/sync/isWinningWrite';

import { selectSyncState, setCursor, setDataset } from '../syncSlice';
import { setStep } from '../syncStatusSlice';
import { COLLECTIONS, findLocalRecord, putRecords } from './collections';
import { markRecordsDirty } from './resetSyncState';

function mergeRecords(run, collection, serverRecords) {
	const state = run.getState();
	const records = serverRecords
		.filter((serverRecord) => {
			const localRecord = findLocalRecord(state, collection, serverRecord);
			return !(localRecord?.isDirty && isWinningWrite(localRecord, serverRecord));
		})
		.map((serverRecord) => ({ ...serverRecord, isDirty: false }));
	run.dispatch(putRecords(collection, records));
}

async function downloadCollection(run, collection, latestVersion) {
	let cursor = selectSyncState(run.getState()).cursors[collection.name] ?? 0;
	let hasMore = cursor < latestVersion;
	while (hasMore) {
		const page = await run.sendRequest(fetchRecordPage, { path: collection.path, cursor });
		({ cursor, hasMore } = page);
		mergeRecords(run, collection, page.records);
		run.dispatch(setCursor({ collectionName: collection.name, cursor }));
	}
}

/**
 * Merges every record that the server wrote up to `status.version`.
 *
 * @param {import('./createSyncThunk').SyncRun} run
 * @param {import('./accountStatus').AccountStatus} status
 * @returns {Promise<void>}
 */
export async function downloadRecords(run, { datasetId, collectionVersions }) {
	run.dispatch(setStep('download'));
	// The cursors and `isDirty` flags say nothing about a different copy on the server.
	if (datasetId !== selectSyncState(run.getState()).datasetId) {
		run.dispatch(markRecordsDirty());
		run.dispatch(setDataset(datasetId));
	}
	for (const collection of COLLECTIONS) {
		await downloadCollection(run, collection, collectionVersions[collection.name]);
	}
}
