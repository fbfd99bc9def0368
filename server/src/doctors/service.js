import { assertConsultAccess, assertStatus } from '../consults/access.js';
import { lockConsult } from '../consults/repository.js';
import { markActive, markClosed, markReleased } from '../consults/transitions.js';
import { runTransaction } from '../database/transaction.js';
import { insertAuditEvent } from '../staff/audit.js';
import { lockAssignedConsults, lockDoctor } from './repository.js';

/** @typedef {import('pg').Pool} Pool */
/** @typedef {import('../consults/service.js').ConsultIds} ConsultIds `userId` is the doctor's. */

function auditConsult(client, action, { consultId, userId }) {
	return insertAuditEvent(client, { actorId: userId, action, subjectId: consultId });
}

/**
 * @param {import('pg').PoolClient} client A transaction.
 * @param {ConsultIds} ids
 * @returns {Promise<import('../consults/repository.js').Consult>} Rejects unless the consult is
 *   assigned to the doctor.
 */
export async function lockDoctorConsult(client, { consultId, userId }) {
	const consult = await lockConsult(client, consultId);
	assertConsultAccess(consult?.doctorId === userId);
	return consult;
}

/**
 * @param {Pool} pool
 * @param {ConsultIds} ids
 * @returns {Promise<void>} Repeating a successful claim has no effect.
 */
export function claimConsult(pool, ids) {
	return runTransaction(pool, async (client) => {
		const doctor = await lockDoctor(client, ids.userId);
		const consult = await lockConsult(client, ids.consultId);
		assertConsultAccess(doctor !== null && doctor.states.includes(consult?.intake.state));
		if (consult.status === 'active' && consult.doctorId === doctor.id) return;

		assertStatus(consult, 'waiting');
		await markActive(client, consult.id, doctor);
		await auditConsult(client, 'consult.claim', ids);
	});
}

/**
 * @param {Pool} pool
 * @param {ConsultIds} ids
 * @returns {Promise<void>}
 */
export function releaseConsult(pool, ids) {
	return runTransaction(pool, async (client) => {
		const consult = await lockDoctorConsult(client, ids);
		assertStatus(consult, 'active');
		await markReleased(client, consult.id);
		await auditConsult(client, 'consult.release', ids);
	});
}

/**
 * @param {Pool} pool
 * @param {ConsultIds} ids
 * @param {string} summary
 * @returns {Promise<void>} Repeating the call has no effect.
 */
export function closeConsult(pool, ids, summary) {
	return runTransaction(pool, async (client) => {
		const consult = await lockDoctorConsult(client, ids);
		if (consult.status === 'closed' && consult.summary === summary) return;

		assertStatus(consult, 'active');
		await markClosed(client, consult.id, summary);
		await auditConsult(client, 'consult.close', ids);
	});
}

/**
 * Returns a departing doctor's unfinished consults to the queue. That includes ended ones with an
 * unsent prescription, which another doctor has to write again.
 *
 * @param {import('pg').PoolClient} client A transaction.
 * @param {string} doctorId
 * @returns {Promise<void>}
 */
export async function releaseAssignedConsults(client, doctorId) {
	await lockDoctor(client, doctorId);
	for (const consultId of await lockAssignedConsults(client, doctorId)) {
		await markReleased(client, consultId);
	}
}
