import express from 'express';
import helmet from 'helmet';

import { createAuthenticator } from './accounts/authentication.js';
import { createAccountsRouter } from './accounts/routes.js';
import { createAssistantRouter } from './assistant/routes.js';
import { createConsultsRouter } from './consults/routes.js';
import { createDoctorsRouter } from './doctors/routes.js';
import { ApiError } from './errors.js';
import { createHealthRouter } from './health/routes.js';
import { convertRequestError, createErrorHandler } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createValidators } from './http/validation.js';
import { createOrdersRouter } from './orders/routes.js';
import { createPaymentsRouter } from './payments/routes.js';
import { createPharmaciesRouter } from './pharmacies/routes.js';
import { createProductsRouter } from './products/routes.js';
import { createSharesRouter } from './shares/routes.js';
import { requireRole } from './staff/requireRole.js';
import { createSyncRouter } from './sync/routes.js';

const MAX_BODY_SIZE = '3mb';

/**
 * @typedef {object} Dependencies
 * @property {import('./config.js').Config} config
 * @property {import('pg').Pool} pool
 * @property {import('pino').Logger} logger
 * @property {import('socket.io').Server} io
 * @property {import('./mail/smtpMailer.js').Mailer} mailer
 * @property {import('./payments/gateway.js').PaymentGateway | null} paymentGateway
 * @property {import('./assistant/modelClient.js').ModelClient | null} modelClient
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
	app.use('/doctor', requireRole('doctor'));
	app.use('/admin', requireRole('admin'));

	app.use(createHealthRouter(dependencies));
	app.use(createAccountsRouter(dependencies));
	app.use(createSyncRouter(dependencies));
	app.use(createSharesRouter(dependencies));
	app.use(createAssistantRouter(dependencies));
	app.use(createPharmaciesRouter(dependencies));
	app.use(createConsultsRouter(dependencies));
	app.use(createDoctorsRouter(dependencies));
	app.use(createProductsRouter(dependencies));
	app.use(createOrdersRouter(dependencies));
	app.use(createPaymentsRouter(dependencies));

	app.use(rejectUnknownRoute, createErrorHandler(logger));
	return app;
}
