import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { refundSubjectPayment } from '../payments/service.js';
import { insertAuditEvent } from '../staff/audit.js';
import { findOrder, lockOrder } from './repository.js';
import { cancelOrder, changeOrderStatus } from './status.js';

/** @typedef {import('./repository.js').Order} Order */

const AUDIT_ACTIONS = {
	shipped: 'order.ship',
	delivered: 'order.deliver',
	cancelled: 'order.cancel',
};

function assertOrderFound(order) {
	if (!order) throw new ApiError('not_found', 'No order matches orderId');
}

/** Runs `operation` in a transaction that has locked the order, and returns the updated order. */
function modifyOrder(pool, key, operation) {
	return runTransaction(pool, async (client) => {
		const order = await lockOrder(client, key);
		assertOrderFound(order);
		await operation(client, order);
		return findOrder(client, key);
	});
}

/**
 * @param {import('pg').Pool} pool
 * @param {import('./repository.js').OrderKey} key
 * @returns {Promise<Order>}
 */
export async function getOrder(pool, key) {
	const order = await findOrder(pool, key);
	assertOrderFound(order);
	return order;
}

/**
 * @param {import('pg').Pool} pool
 * @param {{ orderId: string, userId: string }} key
 * @returns {Promise<Order>}
 */
export function cancelOwnOrder(pool, key) {
	return modifyOrder(pool, key, (client, order) => cancelOrder(client, order, 'user'));
}

/**
 * @param {import('pg').Pool} pool
 * @param {{ actorId: string, orderId: string, status: keyof typeof AUDIT_ACTIONS, trackingNumber?: string }} request
 * @returns {Promise<Order>}
 */
export async function changeStatusAsAdmin(pool, { actorId, orderId, status, trackingNumber }) {
	if ((status === 'shipped') !== (trackingNumber !== undefined)) {
		throw new ApiError(
			'invalid_request',
			'trackingNumber must be set exactly when status is shipped',
		);
	}
	return modifyOrder(pool, { orderId }, async (client, order) => {
		if (status === 'cancelled') await cancelOrder(client, order, 'admin');
		else await changeOrderStatus(client, order, { status, trackingNumber });
		await insertAuditEvent(client, { actorId, action: AUDIT_ACTIONS[status], subjectId: orderId });
	});
}

/**
 * An order that has not shipped is also cancelled. Any other keeps its status, and its stock stays sold.
 *
 * @param {import('pg').Pool} pool
 * @param {{ actorId: string, orderId: string }} request
 * @returns {Promise<Order>}
 */
export function refundOrder(pool, { actorId, orderId }) {
	return modifyOrder(pool, { orderId }, async (client, order) => {
		const isRefunded = await refundSubjectPayment(client, orderId);
		if (!isRefunded) throw new ApiError('invalid_status', 'The order has no approved payment');
		if (order.status === 'paid') await cancelOrder(client, order, 'admin');
		await insertAuditEvent(client, { actorId, action: 'order.refund', subjectId: orderId });
	});
}
