import { createHash, createHmac } from 'node:crypto';

/**
 * @param {string} token A high-entropy random value.
 * @returns {string} Its SHA-256 digest, in hexadecimal.
 */
export function hashToken(token) {
	return createHash('sha256').update(token).digest('hex');
}

/**
 * @param {string} value A guessable value, whose unkeyed digest could be reversed by enumeration.
 * @param {string} secret
 * @returns {string} Its HMAC-SHA-256, in hexadecimal.
 */
export function hashWithSecret(value, secret) {
	return createHmac('sha256', secret).update(value).digest('hex');
}
