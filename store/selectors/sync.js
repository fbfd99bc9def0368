import { weakMapMemoize } from '@reduxjs/toolkit';

import { selectProfile } from '../profileSlice';
import { COLLECTIONS, findLocalRecord, listPartitions } from '../sync/collections';
import { selectSyncStatus } from '../syncStatusSlice';

/** @typedef {import('../sync/collections').Collection} Collection */

const listDirtyRecords = weakMapMemoize((partition) =>
	Object.values(partition).filter((record) => record.isDirty),
);

/** @type {(state: object) => boolean} */
export function selectIsSyncEnabled(state) {
	const { isOnboarded, storageMode } = selectProfile(state);
	return isOnboarded && storageMode === 'remote';
}

/**
 * @param {object} state
 * @param {Collection} collection
 * @returns {import('../sync/collections').SyncedRecord[]} Dirty records that were not refused.
 */
export function selectQueuedRecords(state, collection) {
	const refusedRecords = new Set(selectSyncStatus(state).refusals.map(({ record }) => record));
	return listPartitions(state, collection)
		.flatMap((partition) => listDirtyRecords(partition))
		.filter((record) => !refusedRecords.has(record));
}

/** @type {(state: object) => number} Zero while sync is disabled. */
export function selectQueuedCount(state) {
	if (!selectIsSyncEnabled(state)) return 0;
	return COLLECTIONS.flatMap((collection) => selectQueuedRecords(state, collection)).length;
}

/**
 * @param {object} state
 * @returns {import('../syncStatusSlice').Refusal[]} Those whose record has not changed since. The
 *   array is new on every call.
 */
export function selectRefusals(state) {
	return selectSyncStatus(state).refusals.filter(({ collectionName, record }) => {
		const collection = COLLECTIONS.find(({ name }) => name === collectionName);
		return findLocalRecord(state, collection, record) === record;
	});
}
