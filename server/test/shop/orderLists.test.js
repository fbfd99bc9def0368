import { beforeAll, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer.js';
import {
	buildOrderRequest,
	completePayment,
	createProduct,
	createPurchase,
} from '../support/shop.js';

const server = setUpTestServer();

const getIds = (orders) => orders.map((order) => order.id);

describe("one user's 21 paid orders", () => {
	const callers = {};
	const newestFirstIds = [];

	beforeAll(async () => {
		const user = await server.createUser();
		const { admin } = await createPurchase(server, 'shipped');
		Object.assign(callers, { user, admin });
		const product = await createProduct(server, { stock: 21 });
		while (newestFirstIds.length < 21) {
			const { body } = await user.request.post('/orders').send(buildOrderRequest([product]));
			await completePayment(server, { user, payment: body.payment }, 'approved');
			newestFirstIds.unshift(body.order.id);
		}
	});

	it.each([
		['user', '/orders'],
		['admin', '/admin/orders?status=paid'],
	])('reach the %s in two pages, newest first', async (role, path) => {
		const { request } = callers[role];

		const { body: firstPage } = await request.get(path);
		const { body: lastPage } = await request.get(path).query({ cursor: firstPage.nextCursor });

		expect(getIds([...firstPage.orders, ...lastPage.orders])).toEqual(newestFirstIds);
		expect(lastPage.nextCursor).toBeNull();
	});
});

it('finds an order by its number for an admin', async () => {
	const { admin, order } = await createPurchase(server, 'delivered');

	const { body } = await admin.request.get('/admin/orders').query({ number: order.number });

	expect(getIds(body.orders)).toEqual([order.id]);
});

it("omits a replaced unpaid order from the user's history", async () => {
	const { user, product } = await createPurchase(server, 'pending');
	const replacement = buildOrderRequest([product]);
	await user.request.post('/orders').send(replacement);

	const { body } = await user.request.get('/orders');

	expect(getIds(body.orders)).toEqual([replacement.id]);
});

it.each(['status=lost', 'cursor=abc', 'cursor=1e30', 'number=-1'])(
	'refuses the query %s',
	async (query) => {
		const admin = await server.createUser({ role: 'admin' });

		expect((await admin.request.get(`/admin/orders?${query}`)).status).toBe(400);
	},
);
