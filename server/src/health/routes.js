import { Router } from 'express';

import { ApiError } from '../errors.js';

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Router}
 */
export function createHealthRouter({ pool, logger }) {
	const router = Router();

	router.get('/health', async (request, response) => {
		try {
			await pool.query('SELECT 1');
		} catch (error) {
			logger.error({ error }, 'Health check failed');
			throw new ApiError('database_unavailable', 'The database did not answer');
		}
		response.json({ status: 'ok' });
	});

	return router;
}
