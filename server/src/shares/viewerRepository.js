/** @typedef {import('../database/pool.js').Database} Database */
/** @typedef {{ viewerId: string, shareId: string }} FollowKey */
/** @typedef {{ id: string, label: string, status: 'active' | 'revoked', parts: string[] }} FollowedShare */
/** @typedef {{ label: string, calendar: object | null, publishedAt: Date | null }} ShareView */

// Only an active share has a `viewer_id`, so the columns of `shares` are null after access ends.
const FOLLOWED_SHARES = `followed_shares AS followed
	LEFT JOIN shares ON shares.id = followed.share_id AND shares.viewer_id = followed.viewer_id`;

/**
 * @param {Database} database
 * @param {string} viewerId
 * @returns {Promise<FollowedShare[]>} Newest first.
 */
export async function listFollowedShares(database, viewerId) {
	const { rows } = await database.query(
		`SELECT followed.share_id AS id, followed.label,
			coalesce(shares.status, 'revoked') AS status, coalesce(shares.parts, '{}') AS parts
		FROM ${FOLLOWED_SHARES}
		WHERE followed.viewer_id = $1 ORDER BY followed.created_at DESC`,
		[viewerId],
	);
	return rows;
}

/**
 * @param {Database} database
 * @param {FollowKey} key
 * @returns {Promise<ShareView | null>} Its `calendar` is null once access has ended.
 */
export async function findShareView(database, { viewerId, shareId }) {
	const { rows } = await database.query(
		`SELECT followed.label, shares.calendar, shares.published_at AS "publishedAt"
		FROM ${FOLLOWED_SHARES} WHERE followed.viewer_id = $1 AND followed.share_id = $2`,
		[viewerId, shareId],
	);
	return rows[0] ?? null;
}

/**
 * @param {import('pg').PoolClient} client
 * @param {{ inviteHash: string, viewerId: string }} invite
 * @returns {Promise<{ id: string, ownerId: string, parts: string[] } | null>} The share, if its
 *   invite is unused and unexpired, or if `viewerId` is repeating their own acceptance.
 */
export async function lockInvitedShare(client, { inviteHash, viewerId }) {
	const { rows } = await client.query(
		`SELECT id, owner_id AS "ownerId", parts FROM shares
		WHERE invite_hash = $1
			AND (viewer_id = $2 OR (status = 'pending' AND invite_expires_at > clock_timestamp()))
		FOR UPDATE`,
		[inviteHash, viewerId],
	);
	return rows[0] ?? null;
}

/**
 * @param {import('pg').PoolClient} client A transaction.
 * @param {FollowKey & { label: string }} follow
 * @returns {Promise<void>}
 */
export async function attachViewer(client, { viewerId, shareId, label }) {
	await client.query(`UPDATE shares SET status = 'active', viewer_id = $1 WHERE id = $2`, [
		viewerId,
		shareId,
	]);
	await client.query(
		`INSERT INTO followed_shares (viewer_id, share_id, label) VALUES ($1, $2, $3)
		ON CONFLICT (viewer_id, share_id) DO UPDATE SET label = excluded.label`,
		[viewerId, shareId, label],
	);
}

/**
 * Removes the share from the viewer's list, revokes it and deletes its dates.
 *
 * @param {import('pg').PoolClient} client A transaction.
 * @param {FollowKey} key
 * @returns {Promise<boolean>} False if the share was not in the viewer's list.
 */
export async function detachViewer(client, { viewerId, shareId }) {
	await client.query(
		`UPDATE shares SET status = 'revoked', viewer_id = NULL, calendar = '{}'
		WHERE viewer_id = $1 AND id = $2`,
		[viewerId, shareId],
	);
	const { rowCount } = await client.query(
		'DELETE FROM followed_shares WHERE viewer_id = $1 AND share_id = $2',
		[viewerId, shareId],
	);
	return rowCount > 0;
}
