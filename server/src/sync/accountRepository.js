import { COLLECTIONS } from './collections.js';

/** @typedef {import('../database/pool.js').Database} Database */

const COLLECTION_VERSION_PAIRS = Object.entries(COLLECTIONS).map(
	([name, { table }]) =>
		`'${name}', (SELECT coalesce(max(version), 0) FROM ${table} WHERE user_id = $1)`,
);

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<{
 *   storageMode: 'local' | 'remote',
 *   datasetId: string,
 *   version: number,
 *   collectionVersions: Record<string, number>,
 * } | null>}
 */
export async function findSyncStatus(database, userId) {
	const { rows } = await database.query({
		name: 'findSyncStatus',
		text: `SELECT storage_mode AS "storageMode", dataset_id AS "datasetId", sync_version AS version,
				json_build_object(${COLLECTION_VERSION_PAIRS}) AS "collectionVersions"
			FROM users WHERE id = $1`,
		values: [userId],
	});
	return rows[0] ?? null;
}

/**
 * Blocks the user's uploads until the transaction ends.
 *
 * @param {import('pg').PoolClient} client
 * @param {string} userId
 * @returns {Promise<number | null>} The account's version, or null if it is not in Remote mode.
 */
export async function lockRemoteAccount(client, userId) {
	const { rows } = await client.query(
		`SELECT sync_version AS version FROM users
		WHERE id = $1 AND storage_mode = 'remote' FOR NO KEY UPDATE`,
		[userId],
	);
	return rows[0]?.version ?? null;
}

/**
 * Deletes every synced record and tombstone, and puts the account in Local mode.
 *
 * @param {import('pg').PoolClient} client It must hold the lock of `lockRemoteAccount`.
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function deleteDataset(client, userId) {
	for (const { table } of Object.values(COLLECTIONS)) {
		await client.query(`DELETE FROM ${table} WHERE user_id = $1`, [userId]);
	}
	await client.query(
		`UPDATE users
		SET storage_mode = 'local', dataset_id = DEFAULT, switched_to_local_at = clock_timestamp()
		WHERE id = $1`,
		[userId],
	);
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function setRemoteMode(database, userId) {
	await database.query(`UPDATE users SET storage_mode = 'remote' WHERE id = $1`, [userId]);
}

/**
 * Sets Remote mode, unless the account switched to Local after the token was issued.
 *
 * @param {Database} database
 * @param {string} tokenHash
 * @returns {Promise<boolean>} Whether the token's account is now in Remote mode.
 */
export async function setRemoteModeUnlessSwitched(database, tokenHash) {
	const { rowCount } = await database.query(
		`UPDATE users SET storage_mode = 'remote'
		FROM access_tokens
		WHERE token_hash = $1 AND users.id = access_tokens.user_id AND (
			storage_mode = 'remote'
			OR switched_to_local_at IS NULL
			OR switched_to_local_at < access_tokens.created_at
		)`,
		[tokenHash],
	);
	return rowCount === 1;
}
