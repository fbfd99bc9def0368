import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { hashToken } from '../hashing.js';
import {
	deleteDataset,
	findSyncStatus,
	lockRemoteAccount,
	setRemoteModeUnlessSwitched,
} from './accountRepository.js';
import { findRecordPage, findStoredRecords, upsertRecords } from './recordRepository.js';
import { validateBatch } from './validateBatch.js';

const PAGE_SIZE = 500;

/** @typedef {import('./collections.js').Collection} Collection */
/** @typedef {import('./recordRepository.js').SyncedRecord} SyncedRecord */

function createLocalModeError() {
	return new ApiError('storage_mode_local', 'The storageMode of the account is local');
}

/**
 * @param {import('pg').Pool} pool
 * @param {string} userId
 * @returns {Promise<object>} The `SyncStatus` of openapi.yaml.
 */
export async function getSyncStatus(pool, userId) {
	const status = await findSyncStatus(pool, userId);
	if (!status) throw new ApiError('unauthorized', 'The account was deleted');
	return { ...status, serverTime: new Date().toISOString() };
}

/**
 * @param {import('pg').Pool} pool
 * @param {Collection} collection
 * @param {{ user: import('../accounts/repository.js').User, cursor: number }} query
 * @returns {ReturnType<typeof findRecordPage>}
 */
export async function readRecords(pool, collection, { user, cursor }) {
	if (user.storageMode === 'local') throw createLocalModeError();
	return findRecordPage(pool, collection, { userId: user.id, cursor, pageSize: PAGE_SIZE });
}

/**
 * @param {import('../database/pool.js').Database} database
 * @param {Collection} collection
 * @param {{ userId: string, records: SyncedRecord[] }} batch
 * @returns {Promise<SyncedRecord[]>} The stored record for each write that lost.
 */
export async function writeRecords(database, collection, { userId, records }) {
	validateBatch(collection, records);
	const losingRecords = await upsertRecords(database, collection, { userId, records });
	if (!losingRecords) throw createLocalModeError();
	if (losingRecords.length === 0) return [];
	// A second statement, because the snapshot of the first predates its wait for the lock.
	return findStoredRecords(database, collection, { userId, records: losingRecords });
}

/**
 * Deletes the server's copy, provided that the caller has downloaded all of it.
 *
 * @param {import('pg').Pool} pool
 * @param {{ userId: string, expectedVersion: number }} change
 * @returns {Promise<void>}
 */
export function switchToLocal(pool, { userId, expectedVersion }) {
	return runTransaction(pool, async (client) => {
		const version = await lockRemoteAccount(client, userId);
		if (version === null) return;
		if (version !== expectedVersion) {
			const message = `expectedVersion is ${expectedVersion}, but the account is at ${version}`;
			throw new ApiError('version_conflict', message);
		}
		await deleteDataset(client, userId);
	});
}

/**
 * Applies a choice of Remote that the user made earlier, which a later switch to Local overrides.
 *
 * @param {import('pg').Pool} pool
 * @param {string} token The caller's bearer token.
 * @returns {Promise<void>}
 */
export async function switchToRemoteAutomatically(pool, token) {
	const isRemote = await setRemoteModeUnlessSwitched(pool, hashToken(token));
	if (!isRemote) throw createLocalModeError();
}
