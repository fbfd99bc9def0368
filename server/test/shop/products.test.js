import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer.js';
import { createProduct, getStock, listAuditEvents, PRODUCT_FIELDS } from '../support/shop.js';

const server = setUpTestServer();
let admin;
let product;

const editProduct = (changes) => admin.request.patch(`/admin/products/${product.id}`).send(changes);
const restockProduct = (qty) =>
	admin.request.post(`/admin/products/${product.id}/restock`).send({ qty });

beforeEach(async () => {
	admin = await server.createUser({ role: 'admin' });
	product = await createProduct(server);
});

it('lists products without an account', async () => {
	const { body } = await server.request.get('/products');

	expect(body.products).toContainEqual(product);
});

describe('an inactive product', () => {
	beforeEach(async () => {
		await editProduct({ active: false });
	});

	it('is not listed in the shop', async () => {
		const { body } = await server.request.get('/products');

		expect(body.products.map(({ id }) => id)).not.toContain(product.id);
	});

	it('is not found by id', async () => {
		const response = await server.request.get(`/products/${product.id}`);

		expect(response.status).toBe(404);
	});

	it('is listed for an admin', async () => {
		const { body } = await admin.request.get('/admin/products');

		expect(body.products).toContainEqual({ ...product, active: false });
	});
});

describe('creating a product', () => {
	it('puts it in the shop', async () => {
		const { body } = await admin.request.post('/admin/products').send(PRODUCT_FIELDS);

		const response = await server.request.get(`/products/${body.id}`);

		expect(response.body).toMatchObject(PRODUCT_FIELDS);
	});

	it('is audited', async () => {
		const { body } = await admin.request.post('/admin/products').send(PRODUCT_FIELDS);

		expect(await listAuditEvents(server, admin)).toEqual([
			{ action: 'product.create', subjectId: body.id },
		]);
	});

	it.each([
		{ name: ' ' },
		{ category: 'shoes' },
		{ priceCents: 0 },
		{ priceCents: 99.5 },
		{ priceCents: 2 ** 31 },
		{ stock: -1 },
	])('refuses %o', async (fields) => {
		const response = await admin.request
			.post('/admin/products')
			.send({ ...PRODUCT_FIELDS, ...fields });

		expect(response.status).toBe(400);
	});
});

describe('editing a product', () => {
	it('changes only the given fields', async () => {
		const { body } = await editProduct({ priceCents: 2600 });

		expect(body).toEqual({ ...product, priceCents: 2600 });
	});

	it('cannot overwrite the stock', async () => {
		expect((await editProduct({ stock: 99 })).status).toBe(400);
	});

	it('refuses an unknown id', async () => {
		const response = await admin.request
			.patch(`/admin/products/${randomUUID()}`)
			.send({ name: 'Cup' });

		expect(response.status).toBe(404);
	});

	it.each([
		[{ name: 'Cup' }, 'product.edit'],
		[{ active: false }, 'product.deactivate'],
		[{ active: true }, 'product.activate'],
	])('audits %o as %s', async (changes, action) => {
		await editProduct(changes);

		expect(await listAuditEvents(server, admin)).toEqual([{ action, subjectId: product.id }]);
	});
});

describe('restocking a product', () => {
	it('applies each of several concurrent changes', async () => {
		await Promise.all([5, 20, -3].map(restockProduct));

		expect(await getStock(server, product)).toBe(32);
	});

	it('refuses to remove more than the stock', async () => {
		const { body } = await restockProduct(-11);

		expect(body.error.code).toBe('limit_reached');
	});

	it.each([0, 1.5, 100_001, '5'])('refuses the quantity %j', async (qty) => {
		expect((await restockProduct(qty)).status).toBe(400);
	});

	it('is audited', async () => {
		await restockProduct(5);

		expect(await listAuditEvents(server, admin)).toEqual([
			{ action: 'product.restock', subjectId: product.id },
		]);
	});
});
