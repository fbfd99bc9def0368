import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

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
		// On Android, `fromCombined` throws when it is given a string.
		const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
		return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
	},
};
