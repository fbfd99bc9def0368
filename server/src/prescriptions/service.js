import { isDeepStrictEqual } from 'node:util';

import { assertStatus } from '../consults/access.js';
import { enqueueStatusBroadcast } from '../consults/transitions.js';
import { runTransaction } from '../database/transaction.js';
import { lockDoctorConsult } from '../doctors/service.js';
import { ApiError } from '../errors.js';
import { emitToParticipants } from '../realtime/rooms.js';
import { insertAuditEvent } from '../staff/audit.js';
import {
	deletePrescription,
	findPrescription,
	markPrescriptionSent,
	upsertPrescription,
} from './repository.js';

/** @typedef {import('../app.js').Dependencies} Dependencies */
/** @typedef {import('./repository.js').Prescription} Prescription */
/** @typedef {{ prescriptionId: string, userId: string }} PrescriptionIds `userId` is the doctor's. */

function auditPrescription(client, action, { prescriptionId, userId }) {
	return insertAuditEvent(client, { actorId: userId, action, subjectId: prescriptionId });
}

async function getPrescription(client, prescriptionId) {
	const prescription = await findPrescription(client, prescriptionId);
	if (!prescription) throw new ApiError('not_found', 'No prescription matches prescriptionId');
	return prescription;
}

// The consult's row lock guards its prescriptions, so the prescription is read again under it.
async function lockPrescription(client, { prescriptionId, userId }) {
	const { consultationId } = await getPrescription(client, prescriptionId);
	const consult = await lockDoctorConsult(client, { consultId: consultationId, userId });
	return { consult, prescription: await getPrescription(client, prescriptionId) };
}

/**
 * @param {Dependencies} dependencies
 * @param {import('../consults/service.js').ConsultIds} ids
 * @param {object} request The API's `PrescriptionRequest`.
 * @returns {Promise<Prescription>} Not yet sent. A repeated `request.id` adds no second one.
 */
export async function createPrescription({ pool, io }, ids, request) {
	const { consult, prescription } = await runTransaction(pool, async (client) => {
		const consult = await lockDoctorConsult(client, ids);
		assertStatus(consult, 'active');
		const fields = { ...request, consultationId: consult.id, doctorName: consult.doctor.name };
		if (!(await upsertPrescription(client, fields))) {
			throw new ApiError('invalid_status', 'id belongs to a sent prescription or another consult');
		}
		await auditPrescription(client, 'prescription.create', { ...ids, prescriptionId: request.id });
		return { consult, prescription: await getPrescription(client, request.id) };
	});
	emitToParticipants(io, consult, 'prescription:new', prescription);
	return prescription;
}

/**
 * Records that the doctor phoned a prescription in. Repeating the call keeps the first `sentAt`.
 *
 * @param {Dependencies} dependencies
 * @param {PrescriptionIds} ids
 * @param {object} calledPharmacy Refused if the patient has chosen another since.
 * @returns {Promise<Prescription>}
 */
export async function confirmPrescriptionSent({ pool, io }, ids, calledPharmacy) {
	const { consult, prescription } = await runTransaction(pool, async (client) => {
		const { consult, prescription } = await lockPrescription(client, ids);
		if (prescription.sentAt) return { consult, prescription };

		if (!isDeepStrictEqual(calledPharmacy, consult.pharmacy)) {
			throw new ApiError('pharmacy_changed', "pharmacy differs from the consult's pharmacy");
		}
		const sentAt = await markPrescriptionSent(client, prescription.id);
		await auditPrescription(client, 'prescription.send', ids);
		return { consult, prescription: { ...prescription, sentAt } };
	});
	emitToParticipants(io, consult, 'prescription:new', prescription);
	return prescription;
}

/**
 * @param {import('pg').Pool} pool
 * @param {PrescriptionIds} ids
 * @returns {Promise<void>}
 */
export function withdrawPrescription(pool, ids) {
	return runTransaction(pool, async (client) => {
		const { consult, prescription } = await lockPrescription(client, ids);
		if (prescription.sentAt) throw new ApiError('invalid_status', 'The prescription has been sent');

		await deletePrescription(client, prescription.id);
		await auditPrescription(client, 'prescription.withdraw', ids);
		await enqueueStatusBroadcast(client, consult.id);
	});
}
