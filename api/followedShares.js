/** @typedef {import('./client').ApiClient} ApiClient */
/** @typedef {import('./client').Schemas} Schemas */

// A link can supply `shareId`, so it is not always a UUID.
const getSharePath = (shareId) => `/shares/${encodeURIComponent(shareId)}`;

/**
 * @param {ApiClient} client
 * @returns {Promise<Schemas['FollowedShare'][]>}
 */
export async function fetchFollowedShares(client) {
	const { data } = await client.get('/shares');
	return data.shares;
}

/**
 * @param {ApiClient} client
 * @param {Schemas['InviteAcceptance']} acceptance
 * @returns {Promise<Schemas['FollowedShare']>}
 */
export async function acceptInvite(client, acceptance) {
	const { data } = await client.post('/shares', acceptance);
	return data;
}

/**
 * @param {ApiClient} client
 * @param {string} shareId
 * @returns {Promise<Schemas['ShareView'] | null>} Null once access has ended. A rejection would
 *   leave the previous calendar in the query cache.
 */
export async function fetchShareView(client, shareId) {
	try {
		const { data } = await client.get(getSharePath(shareId));
		return data;
	} catch (error) {
		if (error.code === 'share_revoked' || error.code === 'not_found') return null;
		throw error;
	}
}

/**
 * @param {ApiClient} client
 * @param {string} shareId
 * @returns {Promise<void>}
 */
export async function unfollowShare(client, shareId) {
	await client.delete(getSharePath(shareId));
}
