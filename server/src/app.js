import express from 'express';
import helmet from 'helmet';

import { createAuthenticator } from './accounts/authentication.js';
import { createAccountsRouter } from './accounts/routes.js';
import { ApiError } from './errors.js';
import { createHealthRouter } from './health/routes.js';
import { convertRequestError, createErrorHandler } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createValidators } from './http/validation.js';

const MAX_BODY_SIZE = '3mb';

/**
 * @typedef {object} Dependencies
 * @property {import('./config.js').Config} config
 * @property {import('pg').Pool} pool
 * @property {import('pino').Logger} logger
 * @property {boolean} [validateResponses] Whether a response that breaks openapi.yaml is a 500.
 */

function disableCaching(request, response, next) {
	// Phones would otherwise keep responses in their unencrypted HTTP cache.
	response.set('Cache-Control', 'no-store');
	next();
}

function rejectUnknownRoute() {
	throw new ApiError('not_found', 'No route matches the request path');
}

/**
 * @param {Dependencies} dependencies
 * @returns {import('express').Express}
 */
export function createApp(dependencies) {
	const { config, pool, logger, validateResponses = false } = dependencies;
	const app = express();
	app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
	app.set('etag', false);

	app.use(createRequestLogger(logger), helmet(), disableCaching);
	app.use(express.json({ limit: MAX_BODY_SIZE }));
	app.use(createAuthenticator(pool));
	app.use(createValidators({ validateResponses }), convertRequestError);

	app.use(createHealthRouter(dependencies));
	app.use(createAccountsRouter(dependencies));

	app.use(rejectUnknownRoute, createErrorHandler(logger));
	return app;
}
