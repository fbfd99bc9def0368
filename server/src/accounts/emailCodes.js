import { randomInt } from 'node:crypto';

import { z } from 'zod';

import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { hashWithSecret } from '../hashing.js';
import { enqueueJob } from '../jobs/queue.js';
import {
	deleteEmailCode,
	incrementFailedAttempts,
	lockEmailCode,
	upsertEmailCode,
} from './emailCodeRepository.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));

/** @typedef {import('../app.js').Dependencies} Dependencies */
/** @typedef {{ email: string, code: string }} CodeSubmission `email` is a result of `parseEmail`. */

/**
 * @param {string} text
 * @returns {string} The address, trimmed and in lower case.
 * @throws {ApiError} Unless `text` is exactly one address.
 */
export function parseEmail(text) {
	const result = emailSchema.safeParse(text);
	if (!result.success) {
		throw new ApiError('invalid_request', 'request/body/email must be an email address');
	}
	return result.data;
}

function hashSubmission({ email, code }, secret) {
	return {
		emailHash: hashWithSecret(email, secret),
		codeHash: hashWithSecret(`${email}:${code.replace(/\s/g, '')}`, secret),
	};
}

// Other people may read the inbox, so the message does not say what the app is for.
function buildCodeMessage({ email, code }) {
	return {
		to: email,
		subject: 'Your Sorrel code',
		text:
			`Your Sorrel code is ${code}.\n\n` +
			`It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't give it to anyone.\n` +
			"If you didn't ask for it, you can ignore this email.",
	};
}

/**
 * Never reads `users`, so neither the result nor its timing reveals an account.
 *
 * @param {Dependencies} dependencies
 * @param {string} email
 * @returns {Promise<void>}
 */
export async function sendEmailCode({ pool, config, mailer, logger }, email) {
	const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
	const hashes = hashSubmission({ email, code }, config.HASH_SECRET);
	const lifetimeSeconds = CODE_LIFETIME_MINUTES * 60;
	await runTransaction(pool, async (client) => {
		await upsertEmailCode(client, { ...hashes, lifetimeSeconds });
		await enqueueJob(client, 'deleteExpiredEmailCodes', {}, { delaySeconds: lifetimeSeconds });
	});

	try {
		await mailer.sendMail(buildCodeMessage({ email, code }));
	} catch (error) {
		logger.error({ error }, 'Mail delivery failed');
		throw new ApiError('mail_failed', 'The SMTP server did not accept the message');
	}
}

/**
 * Uses up the code in the transaction of `operation`. If `operation` rejects, the code stays valid.
 *
 * @template T
 * @param {Dependencies} dependencies
 * @param {CodeSubmission} submission
 * @param {(client: import('pg').PoolClient) => Promise<T>} operation
 * @returns {Promise<T>} Rejects with `invalid_code` if the code is wrong, used or expired.
 */
export async function redeemEmailCode({ pool, config }, submission, operation) {
	const { emailHash, codeHash } = hashSubmission(submission, config.HASH_SECRET);

	// A refusal is thrown after the commit, since a rollback would undo the attempt count.
	const { isAccepted, result } = await runTransaction(pool, async (client) => {
		const storedCode = await lockEmailCode(client, emailHash);
		if (!storedCode || storedCode.failedAttemptCount >= MAX_ATTEMPT_COUNT) {
			return { isAccepted: false };
		}
		if (storedCode.codeHash !== codeHash) {
			await incrementFailedAttempts(client, emailHash);
			return { isAccepted: false };
		}
		await deleteEmailCode(client, emailHash);
		return { isAccepted: true, result: await operation(client) };
	});
	if (!isAccepted)
		throw new ApiError('invalid_code', 'request/body/code is wrong, used or expired');
	return result;
}
