import { randomInt } from 'node:crypto';

import { hashWithSecret } from '../hashing.js';

// 16 characters out of 32 carry 80 bits. 0, 1, I and O are omitted because they look alike.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 16;

export const INVITE_LIFETIME_SECONDS = 7 * 24 * 60 * 60;

/**
 * @param {string} secret
 * @returns {{ inviteCode: string, inviteHash: string }}
 */
export function generateInvite(secret) {
	const inviteCode = Array.from(
		{ length: CODE_LENGTH },
		() => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
	).join('');
	return { inviteCode, inviteHash: hashWithSecret(inviteCode, secret) };
}
