import { Router } from 'express';

import { createRateLimiter } from '../http/rateLimit.js';
import { createAnonymousAccount } from './service.js';

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Router}
 */
export function createAccountsRouter(dependencies) {
	const { pool, config } = dependencies;
	const router = Router();
	const signUpLimiter = createRateLimiter(dependencies, {
		name: 'sign_up',
		maxCount: config.SIGN_UPS_PER_HOUR,
		windowSeconds: 3600,
	});

	router.post('/auth/anonymous', async (request, response) => {
		await signUpLimiter.consume(request.ip);
		response.status(201).json(await createAnonymousAccount(pool));
	});

	router.get('/me', (request, response) => {
		response.json(request.user);
	});

	return router;
}
