import { mergeAccount, upgradeAccount, verifyEmailCode } from '@/api/accounts';
import { SECURE_KEYS } from '@/constants/secureKeys';

import { selectDayLogs } from './dayLogsSlice';
import { sendPendingDeletions } from './deletionActions';
import { selectHasRetainedRecords, selectProfile, updateProfile } from './profileSlice';
import { EPOCH_TIMESTAMP } from './records';
import { putSettings } from './settingsSlice';
import { clearShares } from './sharesSlice';
import { resetSyncState } from './sync/resetSyncState';

/** @typedef {import('@/api/client').Schemas} Schemas */
/** @typedef {import('./createStore').Thunk} Thunk */

const ACTIVE_SESSION = { isSessionExpired: false, previousUserId: null };

function selectHasCompletedSetup(state) {
	return selectProfile(state).isOnboarded || selectHasRetainedRecords(state);
}

/**
 * @param {object} state
 * @param {string} userId
 * @returns {boolean} Whether the phone holds records that were not made under `userId`.
 */
export function selectHasForeignRecords(state, userId) {
	// An import during Setup stores day logs before Setup is complete.
	const hasRecords = selectHasCompletedSetup(state) || selectDayLogs(state).length > 0;
	return hasRecords && selectProfile(state).previousUserId !== userId;
}

function detachRecords() {
	return (dispatch) => {
		dispatch(resetSyncState());
		dispatch(clearShares());
	};
}

/**
 * @param {Schemas['EmailCodeSubmission']} submission
 * @returns {Thunk} Resolves with the argument for `startSession`. The phone's anonymous account,
 *   if it has one, is merged into the address's account, since nothing could reach it afterwards.
 */
export function authenticateWithCode(submission) {
	return async (dispatch, getState, { api }) => {
		// A deletion that arrived later would remove the account that the user is signing in to.
		await dispatch(sendPendingDeletions());
		const { userId, email } = selectProfile(getState());
		const hasAnonymousAccount = userId !== null && email === null;
		return hasAnonymousAccount
			? mergeAccount(api.client, submission)
			: verifyEmailCode(api.publicClient, submission);
	};
}

/**
 * Gives the phone's records to the account. If `selectHasForeignRecords`, ask the user first.
 *
 * @param {Schemas['SignInResult']} signInResult
 * @returns {Thunk}
 */
export function startSession({ token, user }) {
	return async (dispatch, getState, { services, api, persistence }) => {
		const { id: userId, email, role } = user;
		const profile = selectProfile(getState());
		const isSameAccount = profile.previousUserId === userId;
		// Signing in again is not consent to upload from a phone that was Local.
		const { storageMode } = isSameAccount ? profile : user;
		// A Remote account skips Setup, whose answers would overwrite the synced settings.
		const isOnboarded =
			role === 'user' && (storageMode === 'remote' || selectHasCompletedSetup(getState()));

		await api.suspendRequests(async () => {
			if (!isSameAccount) dispatch(detachRecords());
			if (!isSameAccount && storageMode === 'remote') {
				// Settings from the epoch lose to those that the account has.
				dispatch(putSettings({ updatedAt: EPOCH_TIMESTAMP }));
			}
			// The old account's cursors must not be stored beside the new token.
			await persistence.flush();
			await services.secureStore.setItem(SECURE_KEYS.accessToken, token);
		});
		dispatch(updateProfile({ ...ACTIVE_SESSION, userId, email, role, storageMode, isOnboarded }));
	};
}

/**
 * @param {Schemas['EmailCodeSubmission']} submission
 * @returns {Thunk} Rejects with `email_taken` if the address has an account.
 */
export function linkEmail(submission) {
	return async (dispatch, getState, { api }) => {
		// The address may belong to an account that this phone has yet to delete.
		await dispatch(sendPendingDeletions());
		const { email } = await upgradeAccount(api.client, submission);
		dispatch(updateProfile({ email }));
	};
}

/** @returns {Thunk} Keeps the records of an expired session, in Local mode and with no account. */
export function keepRecordsAnonymously() {
	return (dispatch) => {
		dispatch(detachRecords());
		dispatch(updateProfile({ ...ACTIVE_SESSION, storageMode: 'local', isOnboarded: true }));
	};
}
