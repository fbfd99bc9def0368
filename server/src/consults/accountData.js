import { listMessages } from '../chat/repository.js';
import { releaseAssignedConsults } from '../doctors/service.js';
import { listPatientConsults, lockPatientConsults } from './repository.js';
import { getConsultDetails } from './service.js';
import { markRefunded } from './transitions.js';

/**
 * @param {import('../database/pool.js').Database} database
 * @param {string} userId
 * @returns {Promise<object[]>} The user's consults as a patient, with their messages.
 */
export async function exportConsults(database, userId) {
	const consults = [];
	for (const { id: consultId } of await listPatientConsults(database, userId)) {
		const consult = await getConsultDetails(database, { consultId, userId });
		consults.push({ ...consult, messages: await listMessages(database, consultId) });
	}
	return consults;
}

/**
 * Refunds a patient's consults that no doctor has answered, and returns a doctor's to the queue.
 *
 * @param {import('pg').PoolClient} client The transaction that then deletes the user.
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function cancelOpenConsults(client, userId) {
	for (const { id, status, hasDoctorReplied } of await lockPatientConsults(client, userId)) {
		if (status === 'waiting' || (status === 'active' && !hasDoctorReplied)) {
			await markRefunded(client, id);
		}
	}
	await releaseAssignedConsults(client, userId);
}
