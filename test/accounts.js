import { SECURE_KEYS } from '@/constants/secureKeys';
import { updateProfile } from '@/store/profileSlice';

/**
 * @param {Partial<import('@/store/profileSlice').Profile>} [profile]
 * @returns {import('@/store/createStore').Thunk} Signs the phone in as `user-1`, with `token-1`.
 */
export function seedSession(profile) {
	return async (dispatch, getState, { services }) => {
		await services.secureStore.setItem(SECURE_KEYS.accessToken, 'token-1');
		dispatch(updateProfile({ isOnboarded: true, userId: 'user-1', ...profile }));
	};
}

/**
 * @param {Partial<import('@/api/client').Schemas['User']>} [user]
 * @returns {import('@/api/client').Schemas['SignInResult']} For `user-2` by default.
 */
export function buildSignInResult(user) {
	return {
		token: 'token-2',
		isNewAccount: false,
		user: { id: 'user-2', email: 'sam@sorrel.test', role: 'user', storageMode: 'local', ...user },
	};
}
