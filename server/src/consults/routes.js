import { Router } from 'express';

import { listMessages } from '../chat/repository.js';
import { getStateCoverage } from '../doctors/repository.js';
import { ApiError } from '../errors.js';
import { createRateLimiter } from '../http/rateLimit.js';
import { getParticipantConsult } from './access.js';
import { listBilledConsults, listPatientConsults } from './repository.js';
import {
	changePharmacy,
	discardConsult,
	extendWait,
	getConsultDetails,
	refundConsultAsAdmin,
	refundWaitingConsult,
	requestConsult,
} from './service.js';

/**
 * @param {import('express').Request} request A request to a path with `:consultId`.
 * @returns {import('./service.js').ConsultIds}
 */
export function getConsultIds(request) {
	return { consultId: request.params.consultId, userId: request.user.id };
}

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Router}
 */
export function createConsultsRouter(dependencies) {
	const { pool, config, paymentGateway } = dependencies;
	const router = Router();
	const checkoutLimiter = createRateLimiter(dependencies, {
		name: 'consult_checkout',
		maxCount: 30,
		windowSeconds: 3600,
	});

	// A POST, so that the state stays out of URLs, which proxies log.
	router.post('/consult-offer', async (request, response) => {
		response.json({
			priceCents: config.CONSULT_PRICE_CENTS,
			isPaymentAvailable: paymentGateway !== null,
			...(await getStateCoverage(pool, request.body.state)),
		});
	});

	router.get('/consults', async (request, response) => {
		response.json(await listPatientConsults(pool, request.user.id));
	});

	router.post('/consults', async (request, response) => {
		const { id: userId, role } = request.user;
		if (role !== 'user') throw new ApiError('forbidden', `The ${role} role cannot be a patient`);
		await checkoutLimiter.consume(userId);
		response.status(201).json(await requestConsult(dependencies, userId, request.body));
	});

	router.get('/consults/:consultId', async (request, response) => {
		response.json(await getConsultDetails(pool, getConsultIds(request)));
	});

	router.delete('/consults/:consultId', async (request, response) => {
		await discardConsult(pool, getConsultIds(request));
		response.status(204).end();
	});

	router.get('/consults/:consultId/messages', async (request, response) => {
		const consult = await getParticipantConsult(pool, getConsultIds(request));
		response.json(await listMessages(pool, consult.id, request.query.after));
	});

	router.put('/consults/:consultId/pharmacy', async (request, response) => {
		await changePharmacy(pool, getConsultIds(request), request.body);
		response.status(204).end();
	});

	router.post('/consults/:consultId/wait', async (request, response) => {
		await extendWait(pool, getConsultIds(request));
		response.status(204).end();
	});

	router.post('/consults/:consultId/refund', async (request, response) => {
		await refundWaitingConsult(pool, getConsultIds(request));
		response.status(204).end();
	});

	router.get('/admin/consults', async (request, response) => {
		response.json(await listBilledConsults(pool, request.query));
	});

	router.post('/admin/consults/:consultId/refund', async (request, response) => {
		await refundConsultAsAdmin(pool, getConsultIds(request));
		response.status(204).end();
	});

	return router;
}
