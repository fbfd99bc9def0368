import { randomBytes } from 'node:crypto';

import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { hashToken } from '../hashing.js';
import { disconnectToken } from '../realtime/socketServer.js';
import { redeemEmailCode } from './emailCodes.js';
import {
	deleteAccessToken,
	findUserByEmail,
	insertAccessToken,
	insertUser,
	linkEmail,
} from './repository.js';

const TOKEN_BYTE_COUNT = 32;

/** @typedef {import('../app.js').Dependencies} Dependencies */
/** @typedef {import('./emailCodes.js').CodeSubmission} CodeSubmission */
/** @typedef {import('./repository.js').User} User */
/** @typedef {{ token: string, user: User, isNewAccount: boolean }} SignInResult */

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
		const user = await insertUser(client, null);
		return { userId: user.id, token: await issueToken(client, user.id) };
	});
}

/**
 * @param {import('pg').PoolClient} client The transaction that redeemed a code for `email`.
 * @param {string} email
 * @returns {Promise<SignInResult>} Creates the account if the address has none.
 */
export async function createSession(client, email) {
	const existingUser = await findUserByEmail(client, email);
	const user = existingUser ?? (await insertUser(client, email));
	return { token: await issueToken(client, user.id), user, isNewAccount: !existingUser };
}

/**
 * @param {Dependencies} dependencies
 * @param {CodeSubmission} submission
 * @returns {Promise<SignInResult>}
 */
export function signInWithCode(dependencies, submission) {
	return redeemEmailCode(dependencies, submission, (client) =>
		createSession(client, submission.email),
	);
}

/**
 * @param {Dependencies} dependencies
 * @param {User} user
 * @param {CodeSubmission} submission
 * @returns {Promise<User>} `user` with the address linked.
 */
export async function upgradeAccount(dependencies, user, submission) {
	const { email } = submission;
	// A client repeats the request when the first response was lost.
	if (user.email === email) return user;

	return redeemEmailCode(dependencies, submission, async (client) => {
		const existingUser = await findUserByEmail(client, email);
		if (existingUser && existingUser.role !== 'user') {
			throw new ApiError('forbidden', 'request/body/email belongs to a staff account');
		}
		if (existingUser) {
			throw new ApiError('email_taken', 'request/body/email belongs to another account', {
				storageMode: existingUser.storageMode,
			});
		}
		const upgradedUser = await linkEmail(client, { userId: user.id, email });
		if (!upgradedUser) throw new ApiError('invalid_status', 'The account is not anonymous');
		return upgradedUser;
	});
}

/**
 * @param {Dependencies} dependencies
 * @param {User} user
 * @param {string} token
 * @returns {Promise<void>}
 */
export async function revokeToken({ pool, io }, user, token) {
	if (user.isAnonymous) {
		throw new ApiError('invalid_status', 'An anonymous account cannot sign out; use DELETE /me');
	}
	const tokenHash = hashToken(token);
	await deleteAccessToken(pool, tokenHash);
	disconnectToken(io, tokenHash);
}
