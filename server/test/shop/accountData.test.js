import { describe, expect, it } from 'vitest';

import { countUnshippedOrders, exportOrders } from '../../src/orders/accountData.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { ADDRESS, countRefunds, createPurchase, getStock } from '../support/shop.js';

const server = setUpTestServer();

it("exports only the user's own orders, with items and address", async () => {
	await createPurchase(server, 'paid');
	const { user, order } = await createPurchase(server, 'paid');

	expect(await exportOrders(server.pool, user.id)).toMatchObject([
		{ id: order.id, address: ADDRESS, items: [{ name: 'Menstrual cup', qty: 2 }] },
	]);
});

describe.each([
	{ status: 'pending', unshippedCount: 0, refundCount: 0, stock: 10 },
	{ status: 'paid', unshippedCount: 1, refundCount: 1, stock: 10 },
	{ status: 'shipped', unshippedCount: 0, refundCount: 0, stock: 8 },
])('deleting an account with a $status order', ({ status, unshippedCount, refundCount, stock }) => {
	it(`warns about ${unshippedCount} unshipped orders`, async () => {
		const { user } = await createPurchase(server, status);

		expect(await countUnshippedOrders(server.pool, user.id)).toBe(unshippedCount);
	});

	it(`makes ${refundCount} refunds`, async () => {
		const { user, payment } = await createPurchase(server, status);

		await user.request.delete('/me').expect(204);

		expect(await countRefunds(server, payment)).toBe(refundCount);
	});

	it(`leaves ${stock} units in stock`, async () => {
		const { user, product } = await createPurchase(server, status);

		await user.request.delete('/me').expect(204);

		expect(await getStock(server, product)).toBe(stock);
	});
});
