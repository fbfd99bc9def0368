import { lockOrder } from './repository.js';
import { changeOrderStatus } from './status.js';

/**
 * @param {import('pg').PoolClient} client The settlement's transaction.
 * @param {string} orderId
 * @returns {Promise<boolean>} False if the order no longer awaits payment, which is then refunded.
 */
export async function acceptOrderPayment(client, orderId) {
	const order = await lockOrder(client, { orderId });
	if (order?.status !== 'pending') return false;

	await changeOrderStatus(client, order, { status: 'paid' });
	return true;
}
