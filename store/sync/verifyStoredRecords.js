import { setStep } from '../syncStatusSlice';
import { COLLECTIONS, findLocalRecord, listCollectionRecords } from './collections';

class StorageError extends Error {
	code = 'storage_failed';
}

async function persistAndReadBack(persistence) {
	try {
		await persistence.flush();
		return await persistence.readStoredState();
	} catch (cause) {
		throw new StorageError('The state could not be written and read back', { cause });
	}
}

/**
 * @param {import('./createSyncThunk').SyncRun} run
 * @returns {Promise<void>} Rejects with `storage_failed` unless every record can be read back from
 *   the phone's storage.
 */
export async function verifyStoredRecords(run) {
	run.dispatch(setStep('verify'));
	const state = run.getState();
	const storedState = await persistAndReadBack(run.persistence);

	for (const collection of COLLECTIONS) {
		const isStored = listCollectionRecords(state, collection).every((record) => {
			const storedRecord = findLocalRecord(storedState, collection, record);
			// An edit made during the write is stored with a later `updatedAt`.
			return storedRecord && storedRecord.updatedAt >= record.updatedAt;
		});
		if (!isStored) throw new StorageError(`Storage lacks a record of ${collection.name}`);
	}
}
