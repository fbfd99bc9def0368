import { INVITE_LIFETIME_SECONDS } from './inviteCodes.js';

/** @typedef {import('../database/pool.js').Database} Database */

/**
 * @typedef {object} OwnedShare
 * @property {string} id
 * @property {string} label
 * @property {string[]} parts
 * @property {'pending' | 'active' | 'revoked'} status
 * @property {number} version
 * @property {Date} inviteExpiresAt
 * @property {boolean} isInviteExpired
 */

/** @typedef {{ label: string, parts: string[], calendar: object }} ShareFields */

const IS_INVITE_EXPIRED = `status = 'pending' AND invite_expires_at <= now()`;
const SHARE_COLUMNS = `id, label, parts, status, version,
	invite_expires_at AS "inviteExpiresAt", ${IS_INVITE_EXPIRED} AS "isInviteExpired"`;

// Unchanged dates keep `published_at`, which would otherwise tell the viewer when the app was used.
const SET_CALENDAR = `calendar = $2,
	published_at = CASE WHEN calendar = $2 THEN published_at ELSE now() END`;

/**
 * @param {Database} database
 * @param {string} ownerId
 * @returns {Promise<OwnedShare[]>} Newest first.
 */
export async function listOwnedShares(database, ownerId) {
	const { rows } = await database.query(
		`SELECT ${SHARE_COLUMNS} FROM shares WHERE owner_id = $1 ORDER BY created_at DESC`,
		[ownerId],
	);
	return rows;
}

/**
 * @param {Database} database
 * @param {string} ownerId
 * @returns {Promise<(OwnedShare & { calendar: object, publishedAt: Date })[]>}
 */
export async function listOwnedCalendars(database, ownerId) {
	const { rows } = await database.query(
		`SELECT ${SHARE_COLUMNS}, calendar, published_at AS "publishedAt"
		FROM shares WHERE owner_id = $1 ORDER BY created_at DESC`,
		[ownerId],
	);
	return rows;
}

/**
 * @param {import('pg').PoolClient} client
 * @param {string} shareId
 * @returns {Promise<(OwnedShare & { ownerId: string }) | null>}
 */
export async function lockShare(client, shareId) {
	const { rows } = await client.query(
		`SELECT ${SHARE_COLUMNS}, owner_id AS "ownerId" FROM shares WHERE id = $1 FOR UPDATE`,
		[shareId],
	);
	return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {ShareFields & { ownerId: string, inviteHash: string }} share
 * @returns {Promise<OwnedShare>}
 */
export async function insertShare(database, { ownerId, label, parts, calendar, inviteHash }) {
	const { rows } = await database.query(
		`INSERT INTO shares (owner_id, label, parts, calendar, invite_hash, invite_expires_at)
		VALUES ($1, $2, $3, $4, $5, now() + make_interval(secs => $6))
		RETURNING ${SHARE_COLUMNS}`,
		[ownerId, label, parts, calendar, inviteHash, INVITE_LIFETIME_SECONDS],
	);
	return rows[0];
}

/**
 * Also increments the version.
 *
 * @param {Database} database
 * @param {string} shareId
 * @param {ShareFields} fields
 * @returns {Promise<OwnedShare>}
 */
export async function updateShare(database, shareId, { label, parts, calendar }) {
	const { rows } = await database.query(
		`UPDATE shares SET ${SET_CALENDAR}, label = $3, parts = $4, version = version + 1
		WHERE id = $1 RETURNING ${SHARE_COLUMNS}`,
		[shareId, calendar, label, parts],
	);
	return rows[0];
}

/**
 * @param {Database} database
 * @param {string} shareId
 * @param {object} calendar
 * @returns {Promise<void>}
 */
export async function updateCalendar(database, shareId, calendar) {
	await database.query(`UPDATE shares SET ${SET_CALENDAR} WHERE id = $1`, [shareId, calendar]);
}

/**
 * @param {Database} database
 * @param {string} shareId
 * @param {string} inviteHash
 * @returns {Promise<OwnedShare>}
 */
export async function updateInvite(database, shareId, inviteHash) {
	const { rows } = await database.query(
		`UPDATE shares SET invite_hash = $2, invite_expires_at = now() + make_interval(secs => $3)
		WHERE id = $1 RETURNING ${SHARE_COLUMNS}`,
		[shareId, inviteHash, INVITE_LIFETIME_SECONDS],
	);
	return rows[0];
}

/**
 * @param {Database} database
 * @param {string} shareId Left unchanged unless its invite expired unused.
 * @returns {Promise<void>}
 */
export async function clearExpiredCalendar(database, shareId) {
	await database.query(`UPDATE shares SET calendar = '{}' WHERE id = $1 AND ${IS_INVITE_EXPIRED}`, [
		shareId,
	]);
}

/**
 * @param {Database} database
 * @param {string} shareId
 * @returns {Promise<void>}
 */
export async function deleteShare(database, shareId) {
	await database.query('DELETE FROM shares WHERE id = $1', [shareId]);
}
