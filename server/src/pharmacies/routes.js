import { Router } from 'express';

import { ApiError } from '../errors.js';
import { findPharmacy, searchPharmacies } from './repository.js';
import { createPharmacy, editPharmacy } from './service.js';

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Router}
 */
export function createPharmaciesRouter({ pool }) {
	const router = Router();

	router.get('/pharmacies', async (request, response) => {
		const { query } = request.query;
		response.json({ pharmacies: await searchPharmacies(pool, { query }) });
	});

	router.get('/admin/pharmacies', async (request, response) => {
		const { query } = request.query;
		response.json({ pharmacies: await searchPharmacies(pool, { query, includeInactive: true }) });
	});

	router.post('/admin/pharmacies', async ({ user, body }, response) => {
		response.status(201).json(await createPharmacy(pool, { actorId: user.id, fields: body }));
	});

	router.get('/admin/pharmacies/:pharmacyId', async (request, response) => {
		const pharmacy = await findPharmacy(pool, request.params.pharmacyId);
		if (!pharmacy) throw new ApiError('not_found', 'No pharmacy has this pharmacyId');
		response.json(pharmacy);
	});

	router.put('/admin/pharmacies/:pharmacyId', async ({ user, params, body }, response) => {
		const { pharmacyId } = params;
		response.json(await editPharmacy(pool, { actorId: user.id, pharmacyId, fields: body }));
	});

	return router;
}
