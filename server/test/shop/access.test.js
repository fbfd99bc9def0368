import { beforeAll, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer.js';
import { createPurchase, PRODUCT_FIELDS, SHIPMENT } from '../support/shop.js';

const server = setUpTestServer();
let purchase;

function resolvePath(path) {
	return path.replace(':orderId', purchase.order.id).replace(':productId', purchase.product.id);
}

beforeAll(async () => {
	purchase = await createPurchase(server, 'paid');
});

describe.each([
	['get', '/admin/products', undefined],
	['post', '/admin/products', PRODUCT_FIELDS],
	['patch', '/admin/products/:productId', { priceCents: 50 }],
	['post', '/admin/products/:productId/restock', { qty: 1 }],
	['get', '/admin/orders', undefined],
	['get', '/admin/orders/:orderId', undefined],
	['post', '/admin/orders/:orderId/status', SHIPMENT],
	['post', '/admin/orders/:orderId/refund', undefined],
])('%s %s', (method, path, body) => {
	it.each(['user', 'doctor'])('refuses a %s', async (role) => {
		const { request } = await server.createUser({ role });

		expect((await request[method](resolvePath(path)).send(body)).status).toBe(403);
	});

	it('refuses a caller without a token', async () => {
		expect((await server.request[method](resolvePath(path)).send(body)).status).toBe(401);
	});
});

it.each([
	['get', '/orders/:orderId'],
	['post', '/orders/:orderId/cancel'],
])("%s %s does not find another user's order", async (method, path) => {
	const { request } = await server.createUser();

	expect((await request[method](resolvePath(path))).status).toBe(404);
});

it("does not tell an admin the buyer's account", async () => {
	const { text } = await purchase.admin.request
		.get(resolvePath('/admin/orders/:orderId'))
		.expect(200);

	expect(text).not.toContain(purchase.user.id);
});
