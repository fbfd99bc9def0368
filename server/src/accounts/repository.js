/** @typedef {import('../database/pool.js').Database} Database */

/**
 * @typedef {object} User
 * @property {string} id
 * @property {boolean} isAnonymous
 * @property {string | null} email
 * @property {'local' | 'remote'} storageMode
 * @property {'user' | 'doctor' | 'admin'} role
 * @property {Date} createdAt
 */

const USER_COLUMNS = `
	users.id, users.email IS NULL AS "isAnonymous", users.email,
	users.storage_mode AS "storageMode", users.role, users.created_at AS "createdAt"`;

/**
 * @param {Database} database
 * @param {string | null} email Null for an anonymous user.
 * @returns {Promise<User>}
 */
export async function insertUser(database, email) {
	const { rows } = await database.query(
		`INSERT INTO users (email) VALUES ($1) RETURNING ${USER_COLUMNS}`,
		[email],
	);
	return rows[0];
}

/**
 * @param {Database} database
 * @param {{ userId: string, tokenHash: string }} accessToken
 * @returns {Promise<void>}
 */
export async function insertAccessToken(database, { userId, tokenHash }) {
	await database.query('INSERT INTO access_tokens (token_hash, user_id) VALUES ($1, $2)', [
		tokenHash,
		userId,
	]);
}

/**
 * @param {Database} database
 * @param {string} tokenHash
 * @returns {Promise<User | null>}
 */
export async function findUserByTokenHash(database, tokenHash) {
	const { rows } = await database.query({
		name: 'findUserByTokenHash',
		text: `SELECT ${USER_COLUMNS}
			FROM access_tokens JOIN users ON users.id = access_tokens.user_id
			WHERE token_hash = $1`,
		values: [tokenHash],
	});
	return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} tokenHash
 * @returns {Promise<void>}
 */
export async function deleteAccessToken(database, tokenHash) {
	await database.query('DELETE FROM access_tokens WHERE token_hash = $1', [tokenHash]);
}

/**
 * @param {Database} database
 * @param {string} email
 * @returns {Promise<User | null>}
 */
export async function findUserByEmail(database, email) {
	const { rows } = await database.query(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [
		email,
	]);
	return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {{ userId: string, email: string }} link
 * @returns {Promise<User | null>} Null unless `userId` is an anonymous user.
 */
export async function linkEmail(database, { userId, email }) {
	const { rows } = await database.query(
		`UPDATE users SET email = $2 WHERE id = $1 AND email IS NULL RETURNING ${USER_COLUMNS}`,
		[userId, email],
	);
	return rows[0] ?? null;
}

/**
 * Blocks the insertion of rows that reference the user until the transaction ends.
 *
 * @param {import('pg').PoolClient} client
 * @param {string} userId
 * @returns {Promise<User | null>}
 */
export async function lockUser(client, userId) {
	const { rows } = await client.query(
		`SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR UPDATE`,
		[userId],
	);
	return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<void>} Every table with user data cascades from this row.
 */
export async function deleteUser(database, userId) {
	await database.query('DELETE FROM users WHERE id = $1', [userId]);
}

/**
 * Moves the rows that only the server holds.
 *
 * @param {import('pg').PoolClient} client
 * @param {{ sourceUserId: string, targetUserId: string }} transfer
 * @returns {Promise<void>}
 */
export async function transferServerRecords(client, { sourceUserId, targetUserId }) {
	const values = [sourceUserId, targetUserId];
	await client.query('UPDATE consults SET user_id = $2 WHERE user_id = $1', values);
	await client.query('UPDATE orders SET user_id = $2 WHERE user_id = $1', values);
	await client.query('UPDATE payments SET user_id = $2 WHERE user_id = $1', values);
	await client.query('UPDATE shares SET viewer_id = $2 WHERE viewer_id = $1', values);
	await client.query('UPDATE followed_shares SET viewer_id = $2 WHERE viewer_id = $1', values);
}
