import { uploadRecordBatch } from '@/api/sync';
import { splitIntoBatches } from '@/lib/sync/splitIntoBatches';

import { selectQueuedRecords } from '../selectors/sync';
import { updateSyncState } from '../syncSlice';
import { addRefusal, setStep } from '../syncStatusSlice';
import { COLLECTIONS, findLocalRecord, putRecords, updateRecords } from './collections';

const REFUSED_FIELD_PATTERN = /records\/0\/(\w+)/;

function acknowledgeBatch(run, collection, { batch, conflicts }) {
	const state = run.getState();
	const conflictsByKey = new Map(conflicts.map((record) => [collection.getKey(record), record]));
	const records = batch
		// A record that was edited during the request stays queued.
		.filter((record) => findLocalRecord(state, collection, record) === record)
		.map((record) => conflictsByKey.get(collection.getKey(record)) ?? record)
		.map((record) => ({ ...record, isDirty: false }));
	run.dispatch(putRecords(collection, records));
}

/** The server refuses a batch as a whole, so a refused one is bisected to find the cause. */
async function uploadBatch(run, collection, batch) {
	try {
		const records = batch.map(({ isDirty, ...fields }) => fields);
		const conflicts = await run.sendRequest(uploadRecordBatch, { path: collection.path, records });
		acknowledgeBatch(run, collection, { batch, conflicts });
	} catch (error) {
		if (error.code !== 'invalid_request') throw error;
		if (batch.length === 1) {
			const field = error.message.match(REFUSED_FIELD_PATTERN)?.[1] ?? null;
			run.dispatch(addRefusal({ record: batch[0], collectionName: collection.name, field }));
			return;
		}
		const middleIndex = Math.floor(batch.length / 2);
		await uploadBatch(run, collection, batch.slice(0, middleIndex));
		await uploadBatch(run, collection, batch.slice(middleIndex));
	}
}

async function uploadQueue(run) {
	for (const collection of COLLECTIONS) {
		for (const batch of splitIntoBatches(selectQueuedRecords(run.getState(), collection))) {
			await uploadBatch(run, collection, batch);
		}
	}
}

function correctFutureRecords(run, serverTime) {
	const isInFuture = (record) => Date.parse(record.updatedAt) > Date.parse(serverTime);
	run.dispatch(updateSyncState({ clockOffsetMs: Date.parse(serverTime) - Date.now() }));
	run.dispatch(
		updateRecords((record) => record.isDirty && isInFuture(record), { updatedAt: serverTime }),
	);
}

/**
 * Uploads the queue, which completes a sync. A write that loses is replaced by the server's record.
 *
 * @param {import('./createSyncThunk').SyncRun} run
 * @returns {Promise<void>}
 */
export async function uploadRecords(run) {
	run.dispatch(setStep('upload'));
	try {
		await uploadQueue(run);
	} catch (error) {
		if (error.code !== 'clock_skew') throw error;
		correctFutureRecords(run, error.details.serverTime);
		await uploadQueue(run);
	}
	run.dispatch(updateSyncState({ lastSyncedAt: new Date().toISOString() }));
}
