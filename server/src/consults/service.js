import { runTransaction } from '../database/transaction.js';
import { getStateCoverage } from '../doctors/repository.js';
import { ApiError } from '../errors.js';
import { enqueueJob } from '../jobs/queue.js';
import { assertPaymentsAvailable } from '../payments/gateway.js';
import { startPayment } from '../payments/service.js';
import { listPrescriptions } from '../prescriptions/repository.js';
import { insertAuditEvent } from '../staff/audit.js';
import { assertConsultAccess, assertStatus, getParticipantConsult } from './access.js';
import {
	deleteUnpaidConsult,
	findConsult,
	lockConsult,
	lockPatientConsults,
	updatePharmacy,
	upsertUnpaidConsult,
} from './repository.js';
import { enqueueStatusBroadcast, markRefunded, markWaiting } from './transitions.js';

/** @typedef {import('pg').Pool} Pool */
/** @typedef {{ consultId: string, userId: string }} ConsultIds */

const UNPAID_RETENTION_SECONDS = 24 * 60 * 60;
const OPEN_STATUSES = ['waiting', 'active'];

function canChangePharmacy({ status }, prescriptions) {
	if (prescriptions.length > 0) return prescriptions.every(({ sentAt }) => sentAt === null);
	return status === 'pending_payment' || OPEN_STATUSES.includes(status);
}

/**
 * @param {import('../database/pool.js').Database} database
 * @param {ConsultIds} ids
 * @returns {Promise<object>} The API's `Consult`, for its patient or its assigned doctor.
 */
export async function getConsultDetails(database, ids) {
	const { userId, doctorId, formerDoctorIds, hasDoctorReplied, ...consult } =
		await getParticipantConsult(database, ids);
	const prescriptions = await listPrescriptions(database, consult.id);
	return {
		...consult,
		prescriptions,
		canChangePharmacy: canChangePharmacy(consult, prescriptions),
	};
}

async function assertAcceptableIntake(pool, { birthDate, state }) {
	if (Date.parse(birthDate) > Date.now()) {
		throw new ApiError('invalid_request', 'intake.birthDate must not be in the future');
	}
	const { isStateCovered } = await getStateCoverage(pool, state);
	if (!isStateCovered) throw new ApiError('state_not_covered', `No doctor is licensed in ${state}`);
}

async function saveConsult(client, { expectedPriceCents, ...request }) {
	const storedConsults = await lockPatientConsults(client, request.userId);
	await upsertUnpaidConsult(client, request);
	const consult = await findConsult(client, request.id);
	assertConsultAccess(consult.userId === request.userId);
	if (consult.status !== 'pending_payment') return consult;

	const { id: consultId, priceCents } = consult;
	if (expectedPriceCents !== priceCents) {
		throw new ApiError('price_changed', `expectedPriceCents must be ${priceCents}`, { priceCents });
	}
	for (const { id, status } of storedConsults.filter(({ id }) => id !== consultId)) {
		if (OPEN_STATUSES.includes(status)) {
			throw new ApiError('consult_open', `Another consult is ${status}`, { consultId: id });
		}
		if (status === 'pending_payment') await deleteUnpaidConsult(client, id);
	}
	const options = { delaySeconds: UNPAID_RETENTION_SECONDS, jobKey: `consultExpiry:${consultId}` };
	await enqueueJob(client, 'expireUnpaidConsult', { consultId }, options);
	return consult;
}

/**
 * Stores a consult under the client's `id` and opens its checkout. Repeating the request returns
 * the same payment, or a new one after a decline. It replaces the user's other unpaid consult.
 *
 * @param {import('../app.js').Dependencies} dependencies
 * @param {string} userId
 * @param {object} request The API's `ConsultRequest`.
 * @returns {Promise<{ consult: object, payment: object }>}
 */
export async function requestConsult(dependencies, userId, request) {
	const { pool, config } = dependencies;
	assertPaymentsAvailable(dependencies);
	await assertAcceptableIntake(pool, request.intake);

	const { id: consultId, priceCents } = await runTransaction(pool, (client) =>
		saveConsult(client, { ...request, userId, priceCents: config.CONSULT_PRICE_CENTS }),
	);
	const payment = await startPayment(dependencies, {
		userId,
		purpose: 'consult',
		subjectId: consultId,
		amountCents: priceCents,
	});
	return { consult: await getConsultDetails(pool, { consultId, userId }), payment };
}

function runPatientAction(pool, { consultId, userId }, action) {
	return runTransaction(pool, async (client) => {
		const consult = await lockConsult(client, consultId);
		assertConsultAccess(consult?.userId === userId);
		await action(client, consult);
	});
}

/**
 * @param {Pool} pool
 * @param {ConsultIds} ids
 * @returns {Promise<void>}
 */
export function discardConsult(pool, ids) {
	return runPatientAction(pool, ids, async (client, consult) => {
		assertStatus(consult, 'pending_payment');
		await deleteUnpaidConsult(client, consult.id);
	});
}

/**
 * @param {Pool} pool
 * @param {ConsultIds} ids
 * @param {import('./repository.js').Consult['pharmacy']} pharmacy
 * @returns {Promise<void>}
 */
export function changePharmacy(pool, ids, pharmacy) {
	return runPatientAction(pool, ids, async (client, consult) => {
		if (!canChangePharmacy(consult, await listPrescriptions(client, consult.id))) {
			throw new ApiError('invalid_status', 'The consult has ended or has a sent prescription');
		}
		await updatePharmacy(client, consult.id, pharmacy);
		await enqueueStatusBroadcast(client, consult.id);
	});
}

/**
 * @param {Pool} pool
 * @param {ConsultIds} ids
 * @returns {Promise<void>}
 */
export function extendWait(pool, ids) {
	return runPatientAction(pool, ids, async (client, consult) => {
		assertStatus(consult, 'waiting');
		await markWaiting(client, consult.id);
	});
}

/**
 * @param {Pool} pool
 * @param {ConsultIds} ids
 * @returns {Promise<void>} Repeating the call has no effect.
 */
export function refundWaitingConsult(pool, ids) {
	return runPatientAction(pool, ids, async (client, consult) => {
		if (consult.status === 'refunded') return;
		assertStatus(consult, 'waiting');
		await markRefunded(client, consult.id);
	});
}

/**
 * @param {Pool} pool
 * @param {ConsultIds} ids `userId` is the admin's.
 * @returns {Promise<void>} Repeating the call has no effect.
 */
export function refundConsultAsAdmin(pool, { consultId, userId }) {
	return runTransaction(pool, async (client) => {
		const consult = await lockConsult(client, consultId);
		assertConsultAccess(consult !== null);
		if (consult.status === 'refunded') return;

		assertStatus(consult, 'waiting', 'active', 'closed');
		await markRefunded(client, consult.id);
		await insertAuditEvent(client, {
			actorId: userId,
			action: 'consult.refund',
			subjectId: consult.id,
		});
	});
}
