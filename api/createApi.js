import { SECURE_KEYS } from '@/constants/secureKeys';

import { createAnonymousAccount } from './accounts';
import { createApiClient, createPublicClient } from './client';

/**
 * @typedef {object} Api
 * @property {import('./client').ApiClient} client Sends the token.
 * @property {import('./client').ApiClient} publicClient Sends no token.
 * @property {() => Promise<string>} getToken Creates an anonymous account if there is no token, so
 *   that no account exists until the first online feature is used.
 * @property {(operation: () => Promise<void>) => Promise<void>} suspendRequests Cancels the
 *   requests of `client`, and refuses new ones until `operation` settles. A change of account runs
 *   inside it, so that no late response writes the old account's data.
 */

/**
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {import('@/device/secureStore').SecureStoreService} options.secureStore
 * @param {() => boolean} options.canCreateAccount
 * @param {(userId: string) => void} options.onAccountCreated
 * @param {() => void} options.onSessionExpired
 * @returns {Api}
 */
export function createApi({
	baseUrl,
	secureStore,
	canCreateAccount,
	onAccountCreated,
	onSessionExpired,
}) {
	const publicClient = createPublicClient(baseUrl);
	let abortController = new AbortController();
	let pendingToken = null;

	async function loadOrCreateToken() {
		const { signal } = abortController;
		const storedToken = await secureStore.getItem(SECURE_KEYS.accessToken);
		if (storedToken) return storedToken;
		if (!canCreateAccount()) {
			throw Object.assign(new Error('The session has expired'), { code: 'unauthorized' });
		}

		const { userId, token } = await createAnonymousAccount(publicClient, signal);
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

	async function suspendRequests(operation) {
		abortController.abort();
		try {
			await operation();
		} finally {
			abortController = new AbortController();
		}
	}

	async function onUnauthorized(refusedToken) {
		// A late response to a replaced token says nothing about the current one.
		if (refusedToken !== (await secureStore.getItem(SECURE_KEYS.accessToken))) return;
		await suspendRequests(async () => {
			onSessionExpired();
			await secureStore.removeItem(SECURE_KEYS.accessToken);
		});
	}

	const getSignal = () => abortController.signal;
	const client = createApiClient({ baseUrl, getToken, getSignal, onUnauthorized });
	return { client, publicClient, getToken, suspendRequests };
}
