import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

// The 12-byte nonce encodes without padding, so the base64 text can be split after it.
const ENCODED_NONCE_LENGTH = 16;

/**
 * AES-256-GCM. Keys are base64, and so is a ciphertext: nonce, encrypted UTF-8 text, then tag.
 *
 * @typedef {object} Cipher
 * @property {() => Promise<string>} generateKey
 * @property {(plaintext: string, key: string) => Promise<string>} encryptText
 * @property {(ciphertext: string, key: string) => Promise<string>} decryptText
 */

/** @type {Cipher} */
export const cipher = {
	async generateKey() {
		const key = await AESEncryptionKey.generate();
		return key.encoded('base64');
	},

	async encryptText(plaintext, encodedKey) {
		const key = await AESEncryptionKey.import(encodedKey, 'base64');
		const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
		return sealedData.combined('base64');
	},

	async decryptText(ciphertext, encodedKey) {
		const key = await AESEncryptionKey.import(encodedKey, 'base64');
		// `fromParts` decodes base64 natively on both platforms; `fromCombined` throws on Android.
		const sealedData = AESSealedData.fromParts(
			ciphertext.slice(0, ENCODED_NONCE_LENGTH),
			ciphertext.slice(ENCODED_NONCE_LENGTH),
		);
		return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
	},
};
