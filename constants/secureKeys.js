/** Keys in the secure store. All are removed on a fresh install and when the phone is erased. */
export const SECURE_KEYS = {
	encryptionKey: 'encryptionKey',
	accessToken: 'accessToken',
};

/** The one key that outlives both, until the server has confirmed what it lists. */
export const PENDING_DELETIONS_KEY = 'pendingDeletionTokens';
