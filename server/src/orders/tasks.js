import { runTransaction } from '../database/transaction.js';
import { lockOrder } from './repository.js';
import { cancelOrder } from './status.js';

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {import('graphile-worker').TaskList}
 */
export function createOrderTasks({ pool }) {
	return {
		/** Releases the stock of an order that is still unpaid. */
		async expireOrder({ orderId }) {
			await runTransaction(pool, async (client) => {
				const order = await lockOrder(client, { orderId });
				if (order?.status === 'pending') await cancelOrder(client, order, 'expired');
			});
		},
	};
}
