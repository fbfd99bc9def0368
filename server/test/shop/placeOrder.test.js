import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { updateProduct } from '../../src/products/repository.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
	ADDRESS,
	buildOrderRequest,
	completePayment,
	createProduct,
	createPurchase,
	fetchOrder,
	getStock,
} from '../support/shop.js';

const server = setUpTestServer();

describe('a new order', () => {
	let user;
	let product;

	const postOrder = (body) => user.request.post('/orders').send(body);

	beforeEach(async () => {
		user = await server.createUser();
		product = await createProduct(server, { priceCents: 2400, stock: 3 });
	});

	it('charges the sum of its items, with nothing for delivery', async () => {
		const pads = await createProduct(server, { priceCents: 799 });

		const { body } = await postOrder(buildOrderRequest([product, pads], 2));

		expect(body.order.totalCents).toBe(6398);
		expect(await server.paymentGateway.getCheckout(body.payment.id)).toMatchObject({
			amountCents: 6398,
		});
	});

	it('refuses a total from the client', async () => {
		const response = await postOrder({ ...buildOrderRequest([product]), totalCents: 50 });

		expect(response.status).toBe(400);
	});

	it.each([0, -1, 1.5, 6, 2 ** 31, '2', null])('refuses the quantity %j', async (qty) => {
		expect((await postOrder(buildOrderRequest([product], qty))).status).toBe(400);
	});

	it('refuses an empty list of items', async () => {
		expect((await postOrder(buildOrderRequest([]))).status).toBe(400);
	});

	it('refuses a product that is listed twice, in any letter case', async () => {
		const duplicate = { ...product, id: product.id.toUpperCase() };

		expect((await postOrder(buildOrderRequest([product, duplicate]))).status).toBe(400);
	});

	it.each([{ name: ' ' }, { line1: '' }, { state: 'ON' }, { zip: '4300' }])(
		'refuses the address field %o',
		async (fields) => {
			const address = { ...ADDRESS, ...fields };

			expect((await postOrder({ ...buildOrderRequest([product]), address })).status).toBe(400);
		},
	);

	it.each([
		['a new price', { priceCents: 2600 }, 1, { qty: 1, priceCents: 2600 }],
		['a shortage', {}, 5, { qty: 3, priceCents: 2400 }],
		['an inactive product', { active: false }, 1, { qty: 0, priceCents: 2400 }],
	])('reports %s', async (title, productChanges, qty, expectedChange) => {
		await updateProduct(server.pool, product.id, productChanges);

		const { body } = await postOrder(buildOrderRequest([product], qty));

		expect(body.error).toMatchObject({
			code: 'cart_changed',
			details: { changes: [{ productId: product.id, ...expectedChange }] },
		});
	});

	it('reserves nothing when one item is unknown', async () => {
		await postOrder(buildOrderRequest([product, { ...product, id: randomUUID() }])).expect(409);

		expect(await getStock(server, product)).toBe(3);
	});

	it("refuses the id of another user's order", async () => {
		const { orderRequest } = await createPurchase(server, 'pending');

		const { body } = await postOrder(orderRequest);

		expect(body.error.code).toBe('invalid_status');
	});

	it('is created and charged once by concurrent identical requests', async () => {
		const orderRequest = buildOrderRequest([product]);

		const responses = await Promise.all(Array.from({ length: 8 }, () => postOrder(orderRequest)));

		expect(new Set(responses.map(({ body }) => body.payment.checkoutUrl)).size).toBe(1);
		expect(await getStock(server, product)).toBe(2);
	});
});

describe('a repeated request', () => {
	const repeatRequest = ({ user, orderRequest }, changes) =>
		user.request.post('/orders').send({ ...orderRequest, ...changes });

	it('returns the approved payment of a paid order', async () => {
		const purchase = await createPurchase(server, 'paid');

		const { body } = await repeatRequest(purchase);

		expect(body.payment).toMatchObject({ id: purchase.payment.id, status: 'approved' });
	});

	it('lets the user pay after a decline', async () => {
		const purchase = await createPurchase(server, 'pending');
		await completePayment(server, purchase, 'declined');

		const { body } = await repeatRequest(purchase);
		await completePayment(server, { ...purchase, payment: body.payment }, 'approved');

		expect(await fetchOrder(purchase)).toMatchObject({
			status: 'paid',
			paymentId: body.payment.id,
		});
	});

	it.each([
		['pending', 'Dayton'],
		['paid', 'Columbus'],
	])('with the city Dayton leaves a %s order going to %s', async (status, expectedCity) => {
		const purchase = await createPurchase(server, status);

		const { body } = await repeatRequest(purchase, { address: { ...ADDRESS, city: 'Dayton' } });

		expect(body.order.address.city).toBe(expectedCity);
	});

	it('is refused with other items', async () => {
		const purchase = await createPurchase(server, 'pending');
		const { items } = buildOrderRequest([purchase.product], 5);

		const { body } = await repeatRequest(purchase, { items });

		expect(body.error.code).toBe('invalid_status');
	});

	it('is refused for a cancelled order', async () => {
		const { body } = await repeatRequest(await createPurchase(server, 'cancelled'));

		expect(body.error.code).toBe('invalid_status');
	});
});

it("keeps an order's items when the product is edited", async () => {
	const purchase = await createPurchase(server, 'paid');

	await updateProduct(server.pool, purchase.product.id, { name: 'Renamed', priceCents: 9900 });

	expect((await fetchOrder(purchase)).items).toMatchObject([
		{ name: 'Menstrual cup', priceCents: 2400 },
	]);
});
