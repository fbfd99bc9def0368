import { Router } from 'express';

import { getConsultIds } from '../consults/routes.js';
import { FORMULARY } from '../prescriptions/formulary.js';
import {
	confirmPrescriptionSent,
	createPrescription,
	withdrawPrescription,
} from '../prescriptions/service.js';
import { listAssignedConsults, listQueue, markDoctorOnline } from './repository.js';
import { claimConsult, closeConsult, releaseConsult } from './service.js';

function getPrescriptionIds(request) {
	return { prescriptionId: request.params.prescriptionId, userId: request.user.id };
}

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Router}
 */
export function createDoctorsRouter(dependencies) {
	const { pool } = dependencies;
	const router = Router();

	router.get('/doctor/queue', async (request, response) => {
		await markDoctorOnline(pool, request.user.id);
		response.json(await listQueue(pool, request.user.id));
	});

	router.get('/doctor/formulary', (request, response) => {
		response.json(FORMULARY);
	});

	router.get('/doctor/consults', async (request, response) => {
		response.json(await listAssignedConsults(pool, request.user.id));
	});

	router.post('/doctor/consults/:consultId/claim', async (request, response) => {
		await claimConsult(pool, getConsultIds(request));
		response.status(204).end();
	});

	router.post('/doctor/consults/:consultId/release', async (request, response) => {
		await releaseConsult(pool, getConsultIds(request));
		response.status(204).end();
	});

	router.post('/doctor/consults/:consultId/close', async (request, response) => {
		await closeConsult(pool, getConsultIds(request), request.body.summary);
		response.status(204).end();
	});

	router.post('/doctor/consults/:consultId/prescriptions', async (request, response) => {
		const ids = getConsultIds(request);
		response.status(201).json(await createPrescription(dependencies, ids, request.body));
	});

	router.delete('/doctor/prescriptions/:prescriptionId', async (request, response) => {
		await withdrawPrescription(pool, getPrescriptionIds(request));
		response.status(204).end();
	});

	router.post('/doctor/prescriptions/:prescriptionId/sent', async (request, response) => {
		const ids = getPrescriptionIds(request);
		response.json(await confirmPrescriptionSent(dependencies, ids, request.body.pharmacy));
	});

	return router;
}
