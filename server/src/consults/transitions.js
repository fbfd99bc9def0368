// Every change of a consult's status. Each function takes a transaction that has locked the consult
// and checked its status, and commits the change together with the jobs that follow from it.
import { enqueueJob, removeJob } from '../jobs/queue.js';
import { refundSubjectPayment } from '../payments/service.js';

/** @typedef {import('pg').PoolClient} Transaction */

// The limit both for a doctor to claim a consult and, after that, to send a first message.
const TIMEOUT_SECONDS = 15 * 60;

// A consult has at most one timeout: scheduling another replaces it.
function getTimeoutJobKey(consultId) {
	return `consultTimeout:${consultId}`;
}

function scheduleTimeout(client, taskName, payload) {
	const jobKey = getTimeoutJobKey(payload.consultId);
	return enqueueJob(client, taskName, payload, { delaySeconds: TIMEOUT_SECONDS, jobKey });
}

/**
 * Emits `consult:status` and `queue:changed` after the transaction commits.
 *
 * @param {Transaction} client
 * @param {string} consultId
 * @returns {Promise<void>}
 */
export function enqueueStatusBroadcast(client, consultId) {
	return enqueueJob(client, 'broadcastConsultStatus', { consultId });
}

/**
 * Puts a consult in the queue, or restarts its wait. Its queue position never changes.
 *
 * @param {Transaction} client
 * @param {string} consultId
 * @returns {Promise<void>}
 */
export async function markWaiting(client, consultId) {
	await client.query(
		`UPDATE consults SET status = 'waiting', paid_at = coalesce(paid_at, now()),
			waiting_since = now(), is_wait_overdue = false
		WHERE id = $1`,
		[consultId],
	);
	await scheduleTimeout(client, 'flagOverdueConsult', { consultId });
	await enqueueStatusBroadcast(client, consultId);
}

/**
 * @param {Transaction} client
 * @param {string} consultId
 * @returns {Promise<void>}
 */
export async function markWaitOverdue(client, consultId) {
	await client.query('UPDATE consults SET is_wait_overdue = true WHERE id = $1', [consultId]);
	await enqueueStatusBroadcast(client, consultId);
}

/**
 * @param {Transaction} client
 * @param {string} consultId
 * @param {import('../doctors/repository.js').Doctor} doctor
 * @returns {Promise<void>}
 */
export async function markActive(client, consultId, { id: doctorId, name, certification, npi }) {
	await client.query(
		`UPDATE consults SET status = 'active', doctor_id = $2, doctor = $3, is_wait_overdue = false,
			has_doctor_replied = false, former_doctor_ids = array_remove(former_doctor_ids, $2)
		WHERE id = $1`,
		[consultId, doctorId, { name, certification, npi }],
	);
	await scheduleTimeout(client, 'releaseUnansweredConsult', { consultId, doctorId });
	await enqueueStatusBroadcast(client, consultId);
	await enqueueJob(client, 'sendConsultUpdateMail', { consultId });
}

/**
 * Returns a consult to the queue. Unsent prescriptions are deleted, because only their author may
 * phone them in.
 *
 * @param {Transaction} client
 * @param {string} consultId
 * @returns {Promise<void>}
 */
export async function markReleased(client, consultId) {
	await client.query('DELETE FROM prescriptions WHERE consult_id = $1 AND sent_at IS NULL', [
		consultId,
	]);
	await client.query(
		`UPDATE consults SET former_doctor_ids = former_doctor_ids || doctor_id, doctor_id = NULL,
			doctor = NULL
		WHERE id = $1`,
		[consultId],
	);
	await markWaiting(client, consultId);
}

/**
 * @param {Transaction} client
 * @param {string} consultId
 * @param {string} summary
 * @returns {Promise<void>}
 */
export async function markClosed(client, consultId, summary) {
	await client.query(`UPDATE consults SET status = 'closed', summary = $2 WHERE id = $1`, [
		consultId,
		summary,
	]);
	await removeJob(client, getTimeoutJobKey(consultId));
	await enqueueStatusBroadcast(client, consultId);
}

/**
 * @param {Transaction} client
 * @param {string} consultId
 * @returns {Promise<void>}
 */
export async function markRefunded(client, consultId) {
	await client.query(
		`UPDATE consults SET status = 'refunded', is_wait_overdue = false WHERE id = $1`,
		[consultId],
	);
	await refundSubjectPayment(client, consultId);
	await removeJob(client, getTimeoutJobKey(consultId));
	await enqueueStatusBroadcast(client, consultId);
}
