import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/**
 * @returns {import('@/device/cipher').Cipher} The phone's format on Node's synchronous API, which
 *   unlike Web Crypto settles predictably under fake timers.
 */
export function createNodeCipher() {
	return {
		generateKey: async () => randomBytes(32).toString('base64'),

		async encryptText(plaintext, key) {
			const nonce = randomBytes(NONCE_BYTE_COUNT);
			const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
			const parts = [nonce, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()];
			return Buffer.concat(parts).toString('base64');
		},

		async decryptText(ciphertext, key) {
			const bytes = Buffer.from(ciphertext, 'base64');
			const decipher = createDecipheriv(
				ALGORITHM,
				Buffer.from(key, 'base64'),
				bytes.subarray(0, NONCE_BYTE_COUNT),
			);
			decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
			const encrypted = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
			return Buffer.concat([decipher.update(encrypted), decipher.final()]).toString('utf8');
		},
	};
}
