/** @typedef {import('./client').ApiClient} ApiClient */
/** @typedef {import('./client').Schemas} Schemas */

/**
 * @param {ApiClient} publicClient
 * @returns {Promise<Schemas['Credentials']>}
 */
export async function createAnonymousAccount(publicClient) {
	const { data } = await publicClient.post('/auth/anonymous');
	return data;
}

/**
 * @param {ApiClient} client
 * @returns {Promise<Schemas['User']>}
 */
export async function fetchCurrentUser(client) {
	const { data } = await client.get('/me');
	return data;
}
