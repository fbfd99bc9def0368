import supertest from 'supertest';

import { issueToken } from '../../src/accounts/service.js';

/** @typedef {{ pool: import('pg').Pool, url: string }} Server */

/**
 * @typedef {object} TestUser
 * @property {string} id
 * @property {string} token
 * @property {Record<string, string>} headers Those of an authenticated JSON request.
 * @property {import('supertest').Agent} request Sends the user's token.
 */

/**
 * @param {Server} server
 * @param {string} userId
 * @returns {Promise<TestUser>}
 */
export async function signInUser({ pool, url }, userId) {
	const token = await issueToken(pool, userId);
	return {
		id: userId,
		token,
		headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
		request: supertest.agent(url).auth(token, { type: 'bearer' }),
	};
}

/**
 * @param {Server} server
 * @param {{ email?: string, role?: string, storageMode?: string }} [fields]
 * @returns {Promise<TestUser>}
 */
export async function createUser(server, { email, role = 'user', storageMode = 'local' } = {}) {
	const { rows } = await server.pool.query(
		'INSERT INTO users (email, role, storage_mode) VALUES ($1, $2, $3) RETURNING id',
		[email, role, storageMode],
	);
	return signInUser(server, rows[0].id);
}
