import { putAssistantMessages } from '../assistantMessagesSlice';
import { putBirthControls } from '../birthControlsSlice';
import { putDayLogs } from '../dayLogsSlice';
import { getDoseKey, putDoses } from '../dosesSlice';
import { putReminders } from '../remindersSlice';
import { YEAR_KEYED_SLICES } from '../rootReducer';
import { putSettings } from '../settingsSlice';
import { putTimers } from '../timersSlice';

/** @typedef {import('../records').RecordMetadata & Record<string, any>} SyncedRecord */

/**
 * @typedef {object} Collection
 * @property {string} name The name of its slice, and of its version in `GET /sync/status`.
 * @property {string} path Its endpoint under `/sync/`.
 * @property {(record: SyncedRecord) => string} getKey
 * @property {import('@reduxjs/toolkit').ActionCreatorWithPayload<any>} put
 */

const getId = (record) => record.id;

/** @type {Collection[]} In sync order: a method arrives before its doses. */
export const COLLECTIONS = [
	{ name: 'settings', path: 'settings', getKey: () => 'settings', put: putSettings },
	{ name: 'dayLogs', path: 'day-logs', getKey: (dayLog) => dayLog.date, put: putDayLogs },
	{ name: 'birthControls', path: 'birth-controls', getKey: getId, put: putBirthControls },
	{ name: 'doses', path: 'doses', getKey: getDoseKey, put: putDoses },
	{ name: 'timers', path: 'timers', getKey: getId, put: putTimers },
	{ name: 'reminders', path: 'reminders', getKey: getId, put: putReminders },
	{
		name: 'assistantMessages',
		path: 'assistant-messages',
		getKey: getId,
		put: putAssistantMessages,
	},
];

/**
 * @param {object} state
 * @param {Collection} collection
 * @returns {Record<string, SyncedRecord>[]} Records by key: one object per year, or one in all.
 */
export function listPartitions(state, { name }) {
	if (name === 'settings') return [{ settings: state.settings }];
	// A state that was read back from storage lacks a year-keyed slice that has no rows.
	return YEAR_KEYED_SLICES.includes(name) ? Object.values(state[name] ?? {}) : [state[name]];
}

/**
 * @param {object} state
 * @param {Collection} collection
 * @returns {SyncedRecord[]} Including tombstones.
 */
export function listCollectionRecords(state, collection) {
	return listPartitions(state, collection).flatMap((partition) => Object.values(partition));
}

/**
 * @param {object} state
 * @param {Collection} collection
 * @param {SyncedRecord} record
 * @returns {SyncedRecord | undefined} The record or tombstone in `state` with the key of `record`.
 */
export function findLocalRecord(state, collection, record) {
	const key = collection.getKey(record);
	return listPartitions(state, collection).find((partition) => partition[key])?.[key];
}

/**
 * @param {Collection} collection
 * @param {SyncedRecord[]} records
 * @returns {import('../createStore').Thunk} Stores `records` as they are.
 */
export function putRecords(collection, records) {
	return (dispatch) => {
		if (records.length === 0) return;
		dispatch(collection.put(collection.name === 'settings' ? records[0] : records));
	};
}

/**
 * @param {(record: SyncedRecord) => boolean} isMatch
 * @param {Partial<import('../records').RecordMetadata>} changes
 * @returns {import('../createStore').Thunk} Applies `changes` to the matches in every collection.
 */
export function updateRecords(isMatch, changes) {
	return (dispatch, getState) => {
		for (const collection of COLLECTIONS) {
			const records = listCollectionRecords(getState(), collection)
				.filter(isMatch)
				.map((record) => ({ ...record, ...changes }));
			dispatch(putRecords(collection, records));
		}
	};
}
