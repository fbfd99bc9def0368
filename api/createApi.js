import { SECURE_KEYS } from '@/constants/secureKeys';

import { createAnonymousAccount } from './accounts';
import { createApiClient, createPublicClient } from './client';

/**
 * @typedef {object} Api
 * @property {import('./client').ApiClient} client Sends the token.
 * @property {import('./client').ApiClient} publicClient Sends no token.
 * @property {() => Promise<string>} getToken Creates an anonymous account if there is no token, so
 *   that no account exists until the first online feature is used.
 */

/**
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {import('@/device/secureStore').SecureStoreService} options.secureStore
 * @param {(userId: string) => void} options.onAccountCreated
 * @param {() => void} options.onSessionExpired
 * @returns {Api}
 */
export function createApi({ baseUrl, secureStore, onAccountCreated, onSessionExpired }) {
	const publicClient = createPublicClient(baseUrl);
	let pendingToken = null;

	async function loadOrCreateToken() {
		const storedToken = await secureStore.getItem(SECURE_KEYS.accessToken);
		if (storedToken) return storedToken;

		const { userId, token } = await createAnonymousAccount(publicClient);
		await secureStore.setItem(SECURE_KEYS.accessToken, token);
		onAccountCreated(userId);
		return token;
	}

	function getToken() {
		// Concurrent requests share one lookup, so that they cannot create two accounts.
		pendingToken ??= loadOrCreateToken().finally(() => {
			pendingToken = null;
		});
		return pendingToken;
	}

	async function onUnauthorized(refusedToken) {
		// A late response to a replaced token says nothing about the current one.
		if (refusedToken !== (await secureStore.getItem(SECURE_KEYS.accessToken))) return;
		onSessionExpired();
		await secureStore.removeItem(SECURE_KEYS.accessToken);
	}

	return { client: createApiClient({ baseUrl, getToken, onUnauthorized }), publicClient, getToken };
}
