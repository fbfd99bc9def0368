import { deleteAccount, revokeToken } from '@/api/accounts';
import { PENDING_DELETIONS_KEY, SECURE_KEYS } from '@/constants/secureKeys';

import { selectProfile, updateProfile } from './profileSlice';

/** @typedef {import('./createStore').Thunk} Thunk */

async function readPendingDeletions(secureStore) {
	return JSON.parse((await secureStore.getItem(PENDING_DELETIONS_KEY)) ?? '[]');
}

async function addPendingDeletion(secureStore, deletion) {
	const deletions = [...(await readPendingDeletions(secureStore)), deletion];
	await secureStore.setItem(PENDING_DELETIONS_KEY, JSON.stringify(deletions));
}

async function removePendingDeletion(secureStore, { token }) {
	const deletions = await readPendingDeletions(secureStore);
	const otherDeletions = deletions.filter((deletion) => deletion.token !== token);
	if (otherDeletions.length === 0) await secureStore.removeItem(PENDING_DELETIONS_KEY);
	else await secureStore.setItem(PENDING_DELETIONS_KEY, JSON.stringify(otherDeletions));
}

async function sendDeletion(publicClient, { scope, token }) {
	try {
		if (scope === 'account') await deleteAccount(publicClient, token);
		else await revokeToken(publicClient, token);
	} catch (error) {
		// The server forgets the token once an attempt succeeds, even if its response is lost.
		if (error.code !== 'unauthorized') throw error;
	}
}

function loadPendingDeletionScope() {
	return async (dispatch, getState, { services }) => {
		const deletions = await readPendingDeletions(services.secureStore);
		const widestDeletion = deletions.find(({ scope }) => scope === 'account') ?? deletions[0];
		const pendingDeletionScope = widestDeletion?.scope ?? null;
		if (pendingDeletionScope !== selectProfile(getState()).pendingDeletionScope) {
			dispatch(updateProfile({ pendingDeletionScope }));
		}
	};
}

/**
 * Erases the phone at once, and leaves the server's part to `sendPendingDeletions`.
 *
 * @param {'account' | 'session'} scope Whether the server deletes the account or only this token.
 * @returns {Thunk}
 */
export function erasePhone(scope) {
	return async (dispatch, getState, { services: { files, secureStore }, api, persistence }) => {
		await api.suspendRequests(async () => {
			const token = await secureStore.getItem(SECURE_KEYS.accessToken);
			if (token) await addPendingDeletion(secureStore, { scope, token });
			// The key goes first: an interrupted erasure must not leave readable records without a lock.
			await secureStore.removeItem(SECURE_KEYS.encryptionKey);
			await persistence.erase();
			files.removeTemporaryFiles();
		});
		await dispatch(loadPendingDeletionScope());
	};
}

/** @returns {Thunk} Rejects at the first deletion that the server does not confirm. */
export function sendPendingDeletions() {
	return async (dispatch, getState, { services: { secureStore }, api }) => {
		await dispatch(loadPendingDeletionScope());
		for (const deletion of await readPendingDeletions(secureStore)) {
			await sendDeletion(api.publicClient, deletion);
			await removePendingDeletion(secureStore, deletion);
			await dispatch(loadPendingDeletionScope());
		}
	};
}
