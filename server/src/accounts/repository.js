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
 * @returns {Promise<User>}
 */
export async function insertAnonymousUser(database) {
	const { rows } = await database.query(
		`INSERT INTO users DEFAULT VALUES RETURNING ${USER_COLUMNS}`,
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
