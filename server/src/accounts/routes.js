import { Router } from 'express';

import { createRateLimiter } from '../http/rateLimit.js';
import { countUnshippedOrders } from '../orders/accountData.js';
import { deleteAccount, exportAccount } from './accountData.js';
import { parseBearerToken } from './authentication.js';
import { parseEmail, sendEmailCode } from './emailCodes.js';
import { mergeAccount } from './mergeAccount.js';
import { createAnonymousAccount, revokeToken, signInWithCode, upgradeAccount } from './service.js';

const SECONDS_PER_HOUR = 3600;

function parseSubmission({ email, code }) {
	return { email: parseEmail(email), code };
}

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Router}
 */
export function createAccountsRouter(dependencies) {
	const { pool, config } = dependencies;
	const router = Router();
	const createHourlyLimiter = (name, maxCount) =>
		createRateLimiter(dependencies, { name, maxCount, windowSeconds: SECONDS_PER_HOUR });
	const signUpLimiter = createHourlyLimiter('sign_up', config.SIGN_UPS_PER_HOUR);
	const clientLimiter = createHourlyLimiter('code_client', config.EMAIL_CODES_PER_CLIENT_HOUR);
	const addressLimiter = createHourlyLimiter('code_address', config.EMAIL_CODES_PER_ADDRESS_HOUR);

	router.post('/auth/anonymous', async (request, response) => {
		await signUpLimiter.consume(request.ip);
		response.status(201).json(await createAnonymousAccount(pool));
	});

	router.post('/auth/email/request', async (request, response) => {
		const email = parseEmail(request.body.email);
		await clientLimiter.consume(request.ip);
		await addressLimiter.consume(email);
		await sendEmailCode(dependencies, email);
		response.sendStatus(204);
	});

	router.post('/auth/email/verify', async (request, response) => {
		response.json(await signInWithCode(dependencies, parseSubmission(request.body)));
	});

	router.post('/auth/upgrade', async (request, response) => {
		response.json(await upgradeAccount(dependencies, request.user, parseSubmission(request.body)));
	});

	router.post('/auth/merge', async (request, response) => {
		response.json(await mergeAccount(dependencies, request.user.id, parseSubmission(request.body)));
	});

	router.post('/auth/sign-out', async (request, response) => {
		await revokeToken(dependencies, request.user, parseBearerToken(request.headers.authorization));
		response.sendStatus(204);
	});

	router.get('/me', (request, response) => {
		response.json(request.user);
	});

	router.delete('/me', async (request, response) => {
		await deleteAccount(dependencies, request.user.id);
		response.sendStatus(204);
	});

	router.get('/me/export', async (request, response) => {
		response.json(await exportAccount(pool, request.user));
	});

	router.get('/me/deletion-preview', async (request, response) => {
		response.json({ unshippedOrderCount: await countUnshippedOrders(pool, request.user.id) });
	});

	return router;
}
