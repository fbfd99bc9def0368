import { EPOCH_TIMESTAMP } from '../records';
import { setDataset } from '../syncSlice';
import { resetSyncStatus } from '../syncStatusSlice';
import { COLLECTIONS, listCollectionRecords, putRecords } from './collections';

function updateRecords(isMatch, changes) {
	return (dispatch, getState) => {
		for (const collection of COLLECTIONS) {
			const records = listCollectionRecords(getState(), collection)
				.filter(isMatch)
				.map((record) => ({ ...record, ...changes }));
			dispatch(putRecords(collection, records));
		}
	};
}

/** @returns {import('../createStore').Thunk} Queues every record but untouched defaults. */
export function markRecordsDirty() {
	return updateRecords((record) => !record.isDirty && record.updatedAt !== EPOCH_TIMESTAMP, {
		isDirty: true,
	});
}

/**
 * Prepares this phone's records for a different account: cancels a sync in progress, queues every
 * record and clears the cursors.
 *
 * @returns {import('../createStore').Thunk}
 */
export function resetSyncState() {
	return (dispatch) => {
		dispatch(resetSyncStatus());
		// A deletion under the previous account must not delete the new account's log of that date.
		dispatch(
			updateRecords((record) => record.isDeleted, { updatedAt: EPOCH_TIMESTAMP, isDirty: false }),
		);
		dispatch(markRecordsDirty());
		dispatch(setDataset(null));
	};
}
