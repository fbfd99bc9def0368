/** @typedef {import('./client').ApiClient} ApiClient */
/** @typedef {import('./client').Schemas} Schemas */

/**
 * @param {ApiClient} client
 * @returns {Promise<Schemas['OwnedShare'][]>}
 */
export async function fetchOwnedShares(client) {
	const { data } = await client.get('/sync/shares');
	return data.shares;
}

/**
 * @param {ApiClient} client
 * @param {Schemas['NewShare']} fields
 * @returns {Promise<Schemas['ShareInvite']>}
 */
export async function postShare(client, fields) {
	const { data } = await client.post('/sync/shares', fields);
	return data;
}

/**
 * @param {ApiClient} client
 * @param {string} shareId
 * @param {Schemas['ShareEdit']} edit
 * @returns {Promise<Schemas['OwnedShare']>}
 */
export async function putShare(client, shareId, edit) {
	const { data } = await client.put(`/sync/shares/${shareId}`, edit);
	return data;
}

/**
 * @param {ApiClient} client
 * @param {string} shareId
 * @returns {Promise<void>}
 */
export async function deleteShare(client, shareId) {
	await client.delete(`/sync/shares/${shareId}`);
}

/**
 * @param {ApiClient} client
 * @param {string} shareId
 * @param {Schemas['CalendarPublication']} publication
 * @returns {Promise<void>}
 */
export async function putShareCalendar(client, shareId, publication) {
	await client.put(`/sync/shares/${shareId}/calendar`, publication);
}

/**
 * @param {ApiClient} client
 * @param {string} shareId
 * @param {Schemas['CalendarPublication']} publication
 * @returns {Promise<Schemas['ShareInvite']>}
 */
export async function postShareInvite(client, shareId, publication) {
	const { data } = await client.post(`/sync/shares/${shareId}/invite`, publication);
	return data;
}
