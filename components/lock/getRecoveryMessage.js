import { i18n } from '@/locales/i18n';

/**
 * @param {import('@/store/profileSlice').Profile} profile
 * @returns {string} What a forgotten PIN costs this user.
 */
export function getRecoveryMessage({ email, storageMode }) {
	return i18n.t(`lock.recovery.${email ? storageMode : 'anonymous'}`);
}
