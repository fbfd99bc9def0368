import { randomUUID } from 'node:crypto';

import { insertProduct } from '../../src/products/repository.js';
import { runJobs } from './jobs.js';

/** @typedef {Awaited<ReturnType<typeof import('./testServer.js').startTestServer>>} TestServer */

export const ADDRESS = {
	name: 'Sam Rivera',
	line1: '12 Elm St',
	city: 'Columbus',
	state: 'OH',
	zip: '43004',
};
export const PRODUCT_FIELDS = {
	name: 'Menstrual cup',
	description: 'Holds 20 ml.',
	category: 'cup',
	priceCents: 2400,
	stock: 10,
};
export const SHIPMENT = { status: 'shipped', trackingNumber: '9400100000000000000001' };

/**
 * @param {TestServer} server
 * @param {Partial<typeof PRODUCT_FIELDS>} [fields]
 * @returns {Promise<import('../../src/products/repository.js').Product>}
 */
export function createProduct(server, fields) {
	return insertProduct(server.pool, { ...PRODUCT_FIELDS, ...fields });
}

/**
 * @param {TestServer} server
 * @param {{ id: string }} product
 * @returns {Promise<number>}
 */
export async function getStock(server, product) {
	const { rows } = await server.pool.query('SELECT stock FROM products WHERE id = $1', [
		product.id,
	]);
	return rows[0].stock;
}

/**
 * @param {{ id: string, priceCents: number }[]} products
 * @param {unknown} [qty] The quantity of each product.
 * @returns {object} A body for POST /orders.
 */
export function buildOrderRequest(products, qty = 1) {
	const items = products.map(({ id, priceCents }) => ({ productId: id, qty, priceCents }));
	return { id: randomUUID(), items, address: ADDRESS };
}

/**
 * Answers the checkout as the cardholder, then settles it as the app does.
 *
 * @param {TestServer} server
 * @param {{ user: object, payment: { id: string } }} purchase
 * @param {'approved' | 'declined'} outcome
 * @returns {Promise<import('supertest').Response>}
 */
export async function completePayment(server, { user, payment }, outcome) {
	await server.paymentGateway.completeCheckout(payment.id, outcome);
	return user.request.post(`/payments/${payment.id}/settle`);
}

/**
 * Has a new user order 2 of the 10 units of a new product, and brings the order to `status`.
 *
 * @param {TestServer} server
 * @param {import('../../src/orders/repository.js').Order['status']} status
 * @returns {Promise<Record<'user' | 'admin' | 'product' | 'orderRequest' | 'order' | 'payment', object>>}
 */
export async function createPurchase(server, status) {
	const user = await server.createUser();
	const admin = await server.createUser({ role: 'admin' });
	const product = await createProduct(server);
	const orderRequest = buildOrderRequest([product], 2);
	const { body } = await user.request.post('/orders').send(orderRequest).expect(201);
	const purchase = { user, admin, product, orderRequest, ...body };
	const changeStatus = (change) =>
		admin.request.post(`/admin/orders/${body.order.id}/status`).send(change).expect(200);

	if (status !== 'pending') await completePayment(server, purchase, 'approved');
	if (status === 'shipped' || status === 'delivered') await changeStatus(SHIPMENT);
	if (status === 'delivered' || status === 'cancelled') await changeStatus({ status });
	return purchase;
}

/**
 * @param {{ user: object, order: { id: string } }} purchase
 * @returns {Promise<object>} The order as its user sees it now.
 */
export async function fetchOrder({ user, order }) {
	const { body } = await user.request.get(`/orders/${order.id}`).expect(200);
	return body;
}

/**
 * @param {TestServer} server
 * @param {{ id: string }} payment
 * @returns {Promise<number>} The gateway's refunds of `payment`, after the due jobs have run.
 */
export async function countRefunds(server, payment) {
	await runJobs(server);
	const { refundCount } = await server.paymentGateway.getCheckout(payment.id);
	return refundCount;
}

/**
 * @param {TestServer} server
 * @param {{ id: string }} actor
 * @returns {Promise<{ action: string, subjectId: string }[]>} Oldest first.
 */
export async function listAuditEvents(server, actor) {
	const { rows } = await server.pool.query(
		'SELECT action, subject_id AS "subjectId" FROM audit_events WHERE actor_id = $1 ORDER BY id',
		[actor.id],
	);
	return rows;
}
