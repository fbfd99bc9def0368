import { SECURE_KEYS } from '@/constants/secureKeys';

import { updateProfile } from './profileSlice';

/**
 * @param {import('@/api/client').Schemas['SignInResult']} signInResult
 * @returns {import('./createStore').Thunk}
 */
export function startSession({ token, user }) {
	return async (dispatch, getState, { services }) => {
		const { id: userId, email, role, storageMode } = user;
		await services.secureStore.setItem(SECURE_KEYS.accessToken, token);
		// A Remote account skips Setup, whose answers would overwrite the synced settings.
		const isOnboarded = role === 'user' && storageMode === 'remote';
		dispatch(updateProfile({ userId, email, role, storageMode, isOnboarded }));
	};
}
