import { lockConsult } from './repository.js';
import { markWaiting } from './transitions.js';

/**
 * Queues the consult whose payment was approved.
 *
 * @param {import('pg').PoolClient} client The settlement's transaction.
 * @param {string} consultId
 * @returns {Promise<boolean>} False if the consult no longer awaits payment, which refunds it.
 */
export async function acceptConsultPayment(client, consultId) {
	const consult = await lockConsult(client, consultId);
	if (consult?.status !== 'pending_payment') return false;

	await markWaiting(client, consultId);
	return true;
}
