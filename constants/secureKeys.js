/** Keys in the secure store. All are removed on a fresh install and when the phone is erased. */
export const SECURE_KEYS = {
	encryptionKey: 'encryptionKey',
	accessToken: 'accessToken',
};
