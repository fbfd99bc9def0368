import * as SecureStore from 'expo-secure-store';

// The default class, WHEN_UNLOCKED, fails while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/**
 * @typedef {object} SecureStoreService
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/** @type {SecureStoreService} */
export const secureStore = {
	getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
	setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
	removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
