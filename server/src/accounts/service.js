import { randomBytes } from 'node:crypto';

import { runTransaction } from '../database/transaction.js';
import { hashToken } from '../hashing.js';
import { insertAccessToken, insertAnonymousUser } from './repository.js';

const TOKEN_BYTE_COUNT = 32;

/**
 * @param {import('../database/pool.js').Database} database
 * @param {string} userId
 * @returns {Promise<string>} A new bearer token. Only its hash is stored.
 */
export async function issueToken(database, userId) {
	const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
	await insertAccessToken(database, { userId, tokenHash: hashToken(token) });
	return token;
}

/**
 * @param {import('pg').Pool} pool
 * @returns {Promise<{ userId: string, token: string }>}
 */
export function createAnonymousAccount(pool) {
	return runTransaction(pool, async (client) => {
		const user = await insertAnonymousUser(client);
		return { userId: user.id, token: await issueToken(client, user.id) };
	});
}
