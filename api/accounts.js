/** @typedef {import('./client').ApiClient} ApiClient */
/** @typedef {import('./client').Schemas} Schemas */

/**
 * @param {ApiClient} publicClient
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['Credentials']>}
 */
export async function createAnonymousAccount(publicClient, signal) {
	const { data } = await publicClient.post('/auth/anonymous', undefined, { signal });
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

/**
 * @param {ApiClient} client
 * @param {Schemas['EmailCodeSubmission']} submission
 * @returns {Promise<Schemas['User']>} Rejects with `email_taken` if the address has an account.
 */
export async function upgradeAccount(client, submission) {
	const { data } = await client.post('/auth/upgrade', submission);
	return data;
}

/**
 * Signs in, and merges the anonymous account of `client` into the address's account.
 *
 * @param {ApiClient} client
 * @param {Schemas['EmailCodeSubmission']} submission
 * @returns {Promise<Schemas['SignInResult']>}
 */
export async function mergeAccount(client, submission) {
	const { data } = await client.post('/auth/merge', submission);
	return data;
}

/**
 * @param {ApiClient} client
 * @returns {Promise<Schemas['DeletionPreview']>}
 */
export async function fetchDeletionPreview(client) {
	const { data } = await client.get('/me/deletion-preview');
	return data;
}

/**
 * @param {ApiClient} publicClient
 * @param {string} token A token of the account, which the phone no longer signs in with.
 * @returns {Promise<void>}
 */
export async function deleteAccount(publicClient, token) {
	await publicClient.delete('/me', { headers: { Authorization: `Bearer ${token}` } });
}

/**
 * @param {ApiClient} publicClient
 * @param {string} token
 * @returns {Promise<void>}
 */
export async function revokeToken(publicClient, token) {
	await publicClient.post('/auth/sign-out', undefined, {
		headers: { Authorization: `Bearer ${token}` },
	});
}
