import { aesEncryptAsync, AESSealedData } from 'expo-crypto';

import { cipher } from '../cipher';

jest.mock('expo-crypto', () => ({
	AESEncryptionKey: { import: async () => 'key' },
	AESSealedData: { fromParts: jest.fn() },
	aesEncryptAsync: jest.fn(async () => ({ combined: async () => '' })),
	aesDecryptAsync: async () => new Uint8Array([0xc3, 0xa9]),
}));

it('encrypts the UTF-8 bytes of the text', async () => {
	await cipher.encryptText('é', 'a2V5');

	expect([...aesEncryptAsync.mock.calls[0][0]]).toEqual([0xc3, 0xa9]);
});

it('splits the ciphertext after its 12-byte nonce', async () => {
	await cipher.decryptText('AAAAAAAAAAAAAAAAAQID', 'a2V5');

	expect(AESSealedData.fromParts).toHaveBeenCalledWith('AAAAAAAAAAAAAAAA', 'AQID');
});

it('decodes the decrypted bytes as UTF-8', async () => {
	expect(await cipher.decryptText('AQID', 'a2V5')).toBe('é');
});
