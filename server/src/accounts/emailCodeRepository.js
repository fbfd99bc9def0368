/** @typedef {import('../database/pool.js').Database} Database */

/**
 * @param {Database} database
 * @param {{ emailHash: string, codeHash: string, lifetimeSeconds: number }} emailCode
 * @returns {Promise<void>}
 */
export async function upsertEmailCode(database, { emailHash, codeHash, lifetimeSeconds }) {
	await database.query(
		`INSERT INTO email_codes (email_hash, code_hash, expires_at)
		VALUES ($1, $2, now() + make_interval(secs => $3))
		ON CONFLICT (email_hash) DO UPDATE
		SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, failed_attempt_count = 0`,
		[emailHash, codeHash, lifetimeSeconds],
	);
}

/**
 * Locks the row, so that concurrent attempts are counted one at a time.
 *
 * @param {import('pg').PoolClient} client
 * @param {string} emailHash
 * @returns {Promise<{ codeHash: string, failedAttemptCount: number } | null>} Null if the code is
 *   missing or expired.
 */
export async function lockEmailCode(client, emailHash) {
	const { rows } = await client.query(
		`SELECT code_hash AS "codeHash", failed_attempt_count AS "failedAttemptCount"
		FROM email_codes WHERE email_hash = $1 AND expires_at > now() FOR UPDATE`,
		[emailHash],
	);
	return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} emailHash
 * @returns {Promise<void>}
 */
export async function incrementFailedAttempts(database, emailHash) {
	await database.query(
		'UPDATE email_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE email_hash = $1',
		[emailHash],
	);
}

/**
 * @param {Database} database
 * @param {string} emailHash
 * @returns {Promise<void>}
 */
export async function deleteEmailCode(database, emailHash) {
	await database.query('DELETE FROM email_codes WHERE email_hash = $1', [emailHash]);
}

/**
 * @param {Database} database
 * @returns {Promise<void>}
 */
export async function deleteExpiredEmailCodes(database) {
	await database.query('DELETE FROM email_codes WHERE expires_at <= now()');
}
