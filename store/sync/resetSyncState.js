import { EPOCH_TIMESTAMP } from '../records';
import { setDataset } from '../syncSlice';
import { resetSyncStatus } from '../syncStatusSlice';
import { updateRecords } from './collections';

/** @returns {import('../createStore').Thunk} Queues every record but untouched defaults. */
export function markRecordsDirty() {
	const isSynced = (record) => !record.isDirty && record.updatedAt !== EPOCH_TIMESTAMP;
	return updateRecords(isSynced, { isDirty: true });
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
