import { lockUser } from '../accounts/repository.js';
import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { enqueueJob } from '../jobs/queue.js';
import { assertPaymentsAvailable } from '../payments/gateway.js';
import { startPayment } from '../payments/service.js';
import { findOrder, insertOrder, lockUserOrders, updateOrderAddress } from './repository.js';
import { cancelOrder } from './status.js';
import { lockItemProducts, reserveStock } from './stock.js';

const RESERVATION_SECONDS = 30 * 60;

function normalizeItems(items) {
	// PostgreSQL accepts a UUID in any letter case, and returns it in lowercase.
	const normalizedItems = items.map((item) => ({
		...item,
		productId: item.productId.toLowerCase(),
	}));
	if (new Set(normalizedItems.map((item) => item.productId)).size < items.length) {
		throw new ApiError('invalid_request', 'request/body/items repeats a productId');
	}
	return normalizedItems;
}

function serializeItems(items) {
	return items
		.map(({ productId, qty, priceCents }) => `${productId}:${qty}:${priceCents}`)
		.sort()
		.join();
}

async function resumeOrder(client, order, { items, address }) {
	if (order.status === 'cancelled' || serializeItems(order.items) !== serializeItems(items)) {
		throw new ApiError('invalid_status', 'id names an order that is cancelled or has other items');
	}
	if (order.status === 'pending') await updateOrderAddress(client, order.id, address);
}

async function createOrder(client, { id, userId, items: requestedItems, address }) {
	const [unpaidOrder] = await lockUserOrders(client, userId, ['pending']);
	if (unpaidOrder) {
		await lockItemProducts(client, [...unpaidOrder.items, ...requestedItems]);
		await cancelOrder(client, unpaidOrder, 'replaced');
	}

	const items = await reserveStock(client, requestedItems);
	const totalCents = items.reduce((sum, item) => sum + item.qty * item.priceCents, 0);
	const isInserted = await insertOrder(client, { id, userId, items, address, totalCents });
	if (!isInserted) throw new ApiError('invalid_status', 'id is already in use');
	await enqueueJob(client, 'expireOrder', { orderId: id }, { delaySeconds: RESERVATION_SECONDS });
}

/**
 * Reserves the items and opens a checkout. The client chooses `id`, so a repeated request is safe.
 *
 * @param {import('../app.js').Dependencies} dependencies
 * @param {{ id: string, userId: string, items: import('./stock.js').RequestedItem[], address: object }} request
 * @returns {Promise<{ order: import('./repository.js').Order, payment: object }>}
 */
export async function placeOrder(dependencies, request) {
	assertPaymentsAvailable(dependencies);
	const { id, userId, address } = request;
	const items = normalizeItems(request.items);
	const key = { orderId: id, userId };

	const order = await runTransaction(dependencies.pool, async (client) => {
		if (!(await lockUser(client, userId)))
			throw new ApiError('unauthorized', 'The account was deleted');
		const existingOrder = await findOrder(client, key);
		if (existingOrder) await resumeOrder(client, existingOrder, { items, address });
		else await createOrder(client, { id, userId, items, address });
		return findOrder(client, key);
	});

	const payment = await startPayment(dependencies, {
		userId,
		purpose: 'order',
		subjectId: order.id,
		amountCents: order.totalCents,
	});
	return { order: { ...order, paymentId: payment.id }, payment };
}
