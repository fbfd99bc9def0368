import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer.js';
import {
	countRefunds,
	createPurchase,
	fetchOrder,
	getStock,
	listAuditEvents,
	SHIPMENT,
} from '../support/shop.js';

const server = setUpTestServer();

const postStatus = ({ admin, order }, body) =>
	admin.request.post(`/admin/orders/${order.id}/status`).send(body);
const changeStatus = (purchase, status) =>
	postStatus(purchase, status === 'shipped' ? SHIPMENT : { status });
const refundOrder = ({ admin, order }) => admin.request.post(`/admin/orders/${order.id}/refund`);
const cancelAsUser = ({ user, order }) => user.request.post(`/orders/${order.id}/cancel`);
const cancelAsAdmin = (purchase) => changeStatus(purchase, 'cancelled');

describe("an admin's status change", () => {
	it.each([
		['pending', 'cancelled', 'cancelledAt'],
		['paid', 'cancelled', 'cancelledAt'],
		['paid', 'shipped', 'shippedAt'],
		['shipped', 'delivered', 'deliveredAt'],
	])('from %s to %s sets %s', async (initialStatus, status, timestampField) => {
		const purchase = await createPurchase(server, initialStatus);

		await changeStatus(purchase, status);

		expect(await fetchOrder(purchase)).toMatchObject({
			status,
			[timestampField]: expect.any(String),
		});
	});

	it.each([
		['pending', 'shipped'],
		['pending', 'delivered'],
		['paid', 'delivered'],
		['shipped', 'shipped'],
		['shipped', 'cancelled'],
		['delivered', 'shipped'],
		['delivered', 'delivered'],
		['delivered', 'cancelled'],
		['cancelled', 'shipped'],
		['cancelled', 'delivered'],
		['cancelled', 'cancelled'],
	])('is refused from %s to %s', async (initialStatus, status) => {
		const { body } = await changeStatus(await createPurchase(server, initialStatus), status);

		expect(body.error.code).toBe('invalid_status');
	});

	it.each([
		['pending', { status: 'paid' }],
		['paid', { status: 'pending' }],
		['paid', { status: 'shipped' }],
		['paid', { status: 'shipped', trackingNumber: ' ' }],
		['paid', { ...SHIPMENT, status: 'cancelled' }],
	])('is refused for a %s order with the body %o', async (initialStatus, body) => {
		const response = await postStatus(await createPurchase(server, initialStatus), body);

		expect(response.status).toBe(400);
	});

	it('keeps the tracking number after delivery', async () => {
		const order = await fetchOrder(await createPurchase(server, 'delivered'));

		expect(order.trackingNumber).toBe('9400100000000000000001');
	});

	it.each([
		['delivered', ['order.ship', 'order.deliver']],
		['cancelled', ['order.cancel']],
	])('to %s is audited', async (status, actions) => {
		const { admin, order } = await createPurchase(server, status);

		expect(await listAuditEvents(server, admin)).toEqual(
			actions.map((action) => ({ action, subjectId: order.id })),
		);
	});
});

describe.each([
	["the user's cancellation", cancelAsUser],
	["an admin's cancellation", cancelAsAdmin],
	["an admin's refund", refundOrder],
])('%s of a paid order, sent three times at once', (title, sendRequest) => {
	async function cancelPaidOrder() {
		const purchase = await createPurchase(server, 'paid');
		await Promise.all(Array.from({ length: 3 }, () => sendRequest(purchase)));
		return purchase;
	}

	it('refunds once', async () => {
		const { payment } = await cancelPaidOrder();

		expect(await countRefunds(server, payment)).toBe(1);
	});

	it('releases the stock once', async () => {
		const { product } = await cancelPaidOrder();

		expect(await getStock(server, product)).toBe(10);
	});
});

describe("a user's cancellation", () => {
	it.each(['shipped', 'delivered', 'cancelled'])('is refused for a %s order', async (status) => {
		const { body } = await cancelAsUser(await createPurchase(server, status));

		expect(body.error.code).toBe('invalid_status');
	});

	it('refunds nothing for an unpaid order', async () => {
		const purchase = await createPurchase(server, 'pending');

		await cancelAsUser(purchase).expect(200);

		expect(await countRefunds(server, purchase.payment)).toBe(0);
	});

	it('and a concurrent shipment cannot both succeed', async () => {
		const purchase = await createPurchase(server, 'paid');

		const responses = await Promise.all([
			cancelAsUser(purchase),
			changeStatus(purchase, 'shipped'),
		]);

		expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
	});
});

describe("an admin's refund", () => {
	it.each(['shipped', 'delivered'])('refunds a %s order and keeps its status', async (status) => {
		const purchase = await createPurchase(server, status);

		const { body } = await refundOrder(purchase);

		expect(body).toMatchObject({ status, isRefunded: true });
		expect(await countRefunds(server, purchase.payment)).toBe(1);
	});

	it('does not return shipped units to the stock', async () => {
		const purchase = await createPurchase(server, 'shipped');

		await refundOrder(purchase).expect(200);

		expect(await getStock(server, purchase.product)).toBe(8);
	});

	it.each(['pending', 'cancelled'])('is refused for a %s order', async (status) => {
		const { body } = await refundOrder(await createPurchase(server, status));

		expect(body.error.code).toBe('invalid_status');
	});

	it('is audited', async () => {
		const purchase = await createPurchase(server, 'paid');

		await refundOrder(purchase);

		expect(await listAuditEvents(server, purchase.admin)).toEqual([
			{ action: 'order.refund', subjectId: purchase.order.id },
		]);
	});
});
