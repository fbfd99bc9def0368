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

/**
 * @param {ApiClient} publicClient
 * @param {string} email
 * @returns {Promise<void>}
 */
export async function requestEmailCode(publicClient, email) {
	await publicClient.post('/auth/email/request', { email });
}

/**
 * @param {ApiClient} publicClient
 * @param {Schemas['EmailCodeSubmission']} submission
 * @returns {Promise<Schemas['SignInResult']>}
 */
export async function verifyEmailCode(publicClient, submission) {
	const { data } = await publicClient.post('/auth/email/verify', submission);
	return data;
}

/**
 * @param {ApiClient} client
 * @returns {Promise<Schemas['AccountExport']>} The user's data that only the server holds.
 */
export async function fetchAccountExport(client) {
	const { data } = await client.get('/me/export');
	return data;
}
