import { hashToken } from '../hashing.js';
import { findUserByTokenHash } from './repository.js';

/**
 * @param {string | undefined} authorizationHeader
 * @returns {string | null}
 */
export function parseBearerToken(authorizationHeader) {
	return authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1] ?? null;
}

/**
 * @param {import('pg').Pool} pool
 * @param {string | undefined} authorizationHeader
 * @returns {Promise<import('./repository.js').User | null>} Null for a missing or unknown token.
 */
export async function authenticateUser(pool, authorizationHeader) {
	const token = parseBearerToken(authorizationHeader);
	return token && findUserByTokenHash(pool, hashToken(token));
}

/**
 * Sets `request.user`. It runs outside the OpenAPI validator's security handler, which would
 * report a database failure as 401 and sign the user out.
 *
 * @param {import('pg').Pool} pool
 * @returns {import('express').RequestHandler}
 */
export function createAuthenticator(pool) {
	return async (request, response, next) => {
		request.user = await authenticateUser(pool, request.headers.authorization);
		next();
	};
}
