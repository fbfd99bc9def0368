import { isStampedRecord } from '../records';
import { selectSyncState } from '../syncSlice';
import { COLLECTIONS, findLocalRecord } from './collections';

function correctEditTime(state, collection, record) {
	if (!isStampedRecord(record)) return record;

	const serverTime = Date.parse(record.updatedAt) + selectSyncState(state).clockOffsetMs;
	const replacedRecord = findLocalRecord(state, collection, record);
	const minTime = replacedRecord ? Date.parse(replacedRecord.updatedAt) + 1 : 0;
	return { ...record, updatedAt: new Date(Math.max(serverTime, minTime)).toISOString() };
}

/**
 * Moves the `updatedAt` of each edit from the phone's clock to the server's, and past that of the
 * record that it replaces. Downloaded and restored records are not edits, and keep theirs.
 *
 * @type {import('@reduxjs/toolkit').Middleware}
 */
export const editTimeMiddleware = (store) => (next) => (action) => {
	const collection = COLLECTIONS.find(({ put }) => put.match(action));
	if (!collection) return next(action);

	const correctRecord = (record) => correctEditTime(store.getState(), collection, record);
	const payload = Array.isArray(action.payload)
		? action.payload.map(correctRecord)
		: correctRecord(action.payload);
	return next({ ...action, payload });
};
