/**
 * @param {Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>} storage
 * @returns {import('@/device/secureStore').SecureStoreService} Unprotected values in `storage`.
 */
export function createFakeSecureStore(storage) {
	return {
		getItem: async (key) => storage.getItem(`secure/${key}`),
		setItem: async (key, value) => storage.setItem(`secure/${key}`, value),
		removeItem: async (key) => storage.removeItem(`secure/${key}`),
	};
}
