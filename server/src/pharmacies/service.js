import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { insertAuditEvent } from '../staff/audit.js';
import { insertPharmacy, updatePharmacy } from './repository.js';

/** @typedef {import('./repository.js').Pharmacy} Pharmacy */
/** @typedef {import('./repository.js').PharmacyFields} PharmacyFields */

/**
 * @param {import('pg').Pool} pool
 * @param {{ actorId: string, fields: PharmacyFields }} change
 * @returns {Promise<Pharmacy>}
 */
export function createPharmacy(pool, { actorId, fields }) {
	return runTransaction(pool, async (client) => {
		const pharmacy = await insertPharmacy(client, fields);
		await insertAuditEvent(client, { actorId, action: 'pharmacy.create', subjectId: pharmacy.id });
		return pharmacy;
	});
}

/**
 * @param {import('pg').Pool} pool
 * @param {{ actorId: string, pharmacyId: string, fields: PharmacyFields }} change
 * @returns {Promise<Pharmacy>}
 */
export function editPharmacy(pool, { actorId, pharmacyId, fields }) {
	return runTransaction(pool, async (client) => {
		const pharmacy = await updatePharmacy(client, pharmacyId, fields);
		if (!pharmacy) throw new ApiError('not_found', 'No pharmacy has this pharmacyId');
		await insertAuditEvent(client, { actorId, action: 'pharmacy.update', subjectId: pharmacyId });
		return pharmacy;
	});
}
