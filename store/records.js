import { weakMapMemoize } from '@reduxjs/toolkit';

import { getYearKey } from '@/lib/dates';

/**
 * @typedef {object} RecordMetadata
 * @property {string} updatedAt ISO timestamp of the last change.
 * @property {boolean} isDirty Whether the server lacks the last change.
 * @property {true} [isDeleted] Present on a tombstone, which holds only its key and metadata.
 */

/** The `updatedAt` of a record that is never uploaded, and that any other record replaces. */
export const EPOCH_TIMESTAMP = new Date(0).toISOString();

// Tracked by identity, so that no marker field can reach storage, an export or a request.
const stampedRecords = new WeakSet();

/**
 * Pass the result itself, not a copy, to a `put…` action: `editTimeMiddleware` then corrects its
 * `updatedAt` for a wrong clock.
 *
 * @template T
 * @param {T} fields
 * @returns {T & RecordMetadata} `fields`, marked as changed now.
 */
export function stampRecord(fields) {
	const record = { ...fields, updatedAt: new Date().toISOString(), isDirty: true };
	stampedRecords.add(record);
	return record;
}

/**
 * @param {object} record
 * @returns {boolean} Whether `stampRecord` returned `record`.
 */
export function isStampedRecord(record) {
	return stampedRecords.has(record);
}

/**
 * @param {object} keyFields The fields that identify the deleted record.
 * @returns {RecordMetadata}
 */
export function createTombstone(keyFields) {
	return stampRecord({ ...keyFields, isDeleted: true });
}

/**
 * Memoized per object, so that a change sorts only the year that it touched.
 *
 * @type {(recordsByKey: Record<string, object>) => object[]} Ascending by key, without tombstones.
 */
export const listRecords = weakMapMemoize((recordsByKey) =>
	Object.keys(recordsByKey)
		.sort()
		.map((key) => recordsByKey[key])
		.filter((record) => !record.isDeleted),
);

/**
 * @param {Record<string, Record<string, object>>} recordsByYear
 * @returns {object[]} Ascending by year and key, without tombstones.
 */
export function listYearKeyedRecords(recordsByYear) {
	return Object.keys(recordsByYear)
		.sort()
		.flatMap((year) => listRecords(recordsByYear[year]));
}

/**
 * A case reducer that stores records as they are.
 *
 * @param {Record<string, object>} state
 * @param {{ payload: { id: string }[] }} action
 */
export function putRecordsById(state, { payload: records }) {
	for (const record of records) state[record.id] = record;
}

/**
 * Stores `record` under the year of `timestamp`, and removes it from any other year.
 *
 * @param {Record<string, Record<string, object>>} state
 * @param {{ id: string, updatedAt: string }} record
 * @param {string} [timestamp] A tombstone has none, and is stored by its `updatedAt`.
 */
export function moveRecordToYear(state, record, timestamp = record.updatedAt) {
	const year = getYearKey(timestamp);
	for (const recordsById of Object.values(state)) delete recordsById[record.id];
	state[year] ??= {};
	state[year][record.id] = record;
}
