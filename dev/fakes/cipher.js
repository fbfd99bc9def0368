import { fromByteArray, toByteArray } from 'base64-js';

const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;

function importKey(encodedKey) {
	return crypto.subtle.importKey('raw', toByteArray(encodedKey), 'AES-GCM', false, [
		'encrypt',
		'decrypt',
	]);
}

/** @returns {import('@/device/cipher').Cipher} The phone's format, on Web Crypto. */
export function createFakeCipher() {
	return {
		async generateKey() {
			return fromByteArray(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
		},

		async encryptText(plaintext, encodedKey) {
			const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
			const encrypted = await crypto.subtle.encrypt(
				{ name: 'AES-GCM', iv },
				await importKey(encodedKey),
				new TextEncoder().encode(plaintext),
			);
			// Twelve bytes encode without padding, so the two strings concatenate to valid base64.
			return fromByteArray(iv) + fromByteArray(new Uint8Array(encrypted));
		},

		async decryptText(ciphertext, encodedKey) {
			const bytes = toByteArray(ciphertext);
			const decrypted = await crypto.subtle.decrypt(
				{ name: 'AES-GCM', iv: bytes.subarray(0, NONCE_BYTE_COUNT) },
				await importKey(encodedKey),
				bytes.subarray(NONCE_BYTE_COUNT),
			);
			return new TextDecoder().decode(new Uint8Array(decrypted));
		},
	};
}
