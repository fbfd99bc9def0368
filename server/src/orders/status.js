import { ApiError } from '../errors.js';
import { refundSubjectPayment } from '../payments/service.js';
import { updateOrderStatus } from './repository.js';
import { releaseStock } from './stock.js';

/** @typedef {import('./repository.js').Order} Order */

const NEXT_STATUSES = {
	pending: ['paid', 'cancelled'],
	paid: ['shipped', 'cancelled'],
	shipped: ['delivered'],
	delivered: [],
	cancelled: [],
};

/**
 * The only way that an order's status changes. Cancelling also releases its stock and refunds it.
 *
 * @param {import('pg').PoolClient} client A transaction that has locked `order`.
 * @param {Order} order
 * @param {Parameters<typeof updateOrderStatus>[2]} change
 * @returns {Promise<void>} Rejects with `invalid_status` for an illegal change.
 */
export async function changeOrderStatus(client, order, change) {
	if (!NEXT_STATUSES[order.status].includes(change.status)) {
		throw new ApiError(
			'invalid_status',
			`status cannot change from ${order.status} to ${change.status}`,
		);
	}
	await updateOrderStatus(client, order.id, change);
	if (change.status === 'cancelled') {
		await releaseStock(client, order.items);
		await refundSubjectPayment(client, order.id);
	}
}

/**
 * @param {import('pg').PoolClient} client A transaction that has locked `order`.
 * @param {Order} order
 * @param {'user' | 'admin' | 'expired' | 'replaced'} cancelReason
 * @returns {Promise<void>}
 */
export function cancelOrder(client, order, cancelReason) {
	return changeOrderStatus(client, order, { status: 'cancelled', cancelReason });
}
