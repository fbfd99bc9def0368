import { describe, expect, it } from 'vitest';

import { runJobs } from '../support/jobs.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
	buildOrderRequest,
	createProduct,
	createPurchase,
	fetchOrder,
	getStock,
} from '../support/shop.js';

function createUsers(server, userCount) {
	return Promise.all(Array.from({ length: userCount }, () => server.createUser()));
}

function postOrder(user, products, qty) {
	return user.request.post('/orders').send(buildOrderRequest(products, qty));
}

describe('reservations', () => {
	const server = setUpTestServer();

	it('sells the last 5 units to exactly 5 of 50 concurrent buyers', async () => {
		const product = await createProduct(server, { stock: 5 });
		const users = await createUsers(server, 50);

		const responses = await Promise.all(users.map((user) => postOrder(user, [product])));

		expect(responses.filter(({ status }) => status === 201)).toHaveLength(5);
		expect(responses.filter(({ body }) => body.error?.code === 'cart_changed')).toHaveLength(45);
		expect(await getStock(server, product)).toBe(0);
	});

	it('does not deadlock when buyers swap their reserved products', async () => {
		const products = [
			await createProduct(server, { stock: 50 }),
			await createProduct(server, { stock: 50 }),
		];
		const users = await createUsers(server, 16);
		await Promise.all(users.map((user, index) => postOrder(user, [products[index % 2]])));

		const responses = await Promise.all(
			users.map((user, index) => postOrder(user, [products[(index + 1) % 2]])),
		);

		expect(responses.map(({ status }) => status)).toEqual(Array(16).fill(201));
	});

	it("holds only a user's latest unpaid order", async () => {
		const { user, product } = await createPurchase(server, 'pending');

		await postOrder(user, [product], 5).expect(201);
		await postOrder(user, [product], 4).expect(201);

		expect(await getStock(server, product)).toBe(6);
	});

	it('keeps the unpaid order when its replacement is refused', async () => {
		const purchase = await createPurchase(server, 'pending');

		await postOrder(purchase.user, [await createProduct(server, { stock: 0 })]).expect(409);

		expect((await fetchOrder(purchase)).status).toBe('pending');
	});

	it('schedules the expiry 30 minutes after the order', async () => {
		const { order } = await createPurchase(server, 'pending');

		const { rows } = await server.pool.query(
			`SELECT max(run_at) AS "runAt" FROM graphile_worker.jobs WHERE task_identifier = 'expireOrder'`,
		);

		expect(rows[0].runAt - new Date(order.createdAt)).toBe(1_800_000);
	});

	it('releases the stock of an unpaid order at its expiry', async () => {
		const purchase = await createPurchase(server, 'pending');

		await runJobs(server, 'expireOrder');

		expect(await fetchOrder(purchase)).toMatchObject({
			status: 'cancelled',
			cancelReason: 'expired',
		});
		expect(await getStock(server, purchase.product)).toBe(10);
	});

	it('does not expire a paid order', async () => {
		const purchase = await createPurchase(server, 'paid');

		await runJobs(server, 'expireOrder');

		expect((await fetchOrder(purchase)).status).toBe('paid');
	});
});

describe('with ORDERS_PER_CLIENT_HOUR at 2', () => {
	const server = setUpTestServer({ environment: { ORDERS_PER_CLIENT_HOUR: '2' } });

	it('limits one client across its accounts', async () => {
		const product = await createProduct(server);
		const users = await createUsers(server, 3);

		const responses = await Promise.all(users.map((user) => postOrder(user, [product])));

		expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 429]);
	});
});

describe('without a payment gateway', () => {
	const server = setUpTestServer({ paymentGateway: null });

	it('refuses an order before reserving stock', async () => {
		const product = await createProduct(server);

		const { body } = await postOrder(await server.createUser(), [product]);

		expect(body.error.code).toBe('payments_unavailable');
		expect(await getStock(server, product)).toBe(10);
	});
});
