import { screen } from 'expo-router/testing-library';

import { SECURE_KEYS } from '@/constants/secureKeys';
import { updateProfile } from '@/store/profileSlice';
import { enterText, pressButton, pressRole, renderApp } from '@/test/renderApp';
import { CUP, PAID_ORDER, SHIPPED_ORDER } from '@/test/shop';

const ORDER_PATH = `/admin/orders/${PAID_ORDER.id}`;

function storeToken(dispatch, getState, { services }) {
	return services.secureStore.setItem(SECURE_KEYS.accessToken, 'token-1');
}

function renderAdmin(url, order = PAID_ORDER) {
	const olderOrder = { ...order, id: 'older-order', number: 1000 };
	return renderApp({
		url,
		actions: [updateProfile({ role: 'admin', userId: 'admin-1' }), storeToken],
		mockHttp(http) {
			http.onGet('/admin/products').reply(200, { products: [CUP] });
			http
				.onGet('/admin/orders')
				.reply(({ params }) => [
					200,
					params.cursor === 1001
						? { orders: [olderOrder], nextCursor: null }
						: { orders: [order], nextCursor: 1001 },
				]);
			http.onAny(/^\/admin\/orders\//).reply(200, order);
			http.onAny(/^\/admin\/products/).reply(200, CUP);
		},
	});
}

function getWriteRequests(http) {
	return http.history
		.filter(({ method }) => method !== 'get')
		.map(({ url, data }) => ({ url, body: data ? JSON.parse(data) : undefined }));
}

describe('orders', () => {
	it('appends the next page', async () => {
		await renderAdmin('/admin');

		await pressButton('Show older orders');

		expect(screen.getAllByRole('button', { name: /Order #100[01]/ })).toHaveLength(2);
	});

	it('ships with a tracking number, without its spaces', async () => {
		const { http } = await renderAdmin(ORDER_PATH);
		await pressButton('Mark as shipped');
		await enterText('Tracking number', '9400 1000 0001');

		await pressButton('Save');

		expect(getWriteRequests(http)).toEqual([
			{ url: `${ORDER_PATH}/status`, body: { status: 'shipped', trackingNumber: '940010000001' } },
		]);
	});

	it.each([
		['Refund $24.00', [{ url: `${ORDER_PATH}/refund` }]],
		['Go back', []],
	])('follows the answer %j in the refund dialog', async (answer, expectedRequests) => {
		const { http } = await renderAdmin(ORDER_PATH, SHIPPED_ORDER);
		await pressButton('Refund order');

		await pressButton(answer);

		expect(getWriteRequests(http)).toEqual(expectedRequests);
	});
});

describe('products', () => {
	it('creates a product with its price in cents', async () => {
		const { http } = await renderAdmin('/admin/products');
		await pressButton('Add a product');
		await enterText('Name', 'Liners');
		await pressRole('radio', 'Pads');
		await enterText('Description', 'Thin liners.');
		await enterText('Price ($)', '4.35');
		await enterText('Units in stock', '40');

		await pressButton('Save');

		expect(getWriteRequests(http)).toEqual([
			{
				url: '/admin/products',
				body: {
					name: 'Liners',
					category: 'pad',
					description: 'Thin liners.',
					priceCents: 435,
					stock: 40,
				},
			},
		]);
	});

	it('edits a product without sending its stock', async () => {
		const { http } = await renderAdmin('/admin/products');
		await pressButton(/^Menstrual cup/);
		await enterText('Price ($)', '26');

		await pressButton('Save');

		expect(getWriteRequests(http)).toEqual([
			{
				url: `/admin/products/${CUP.id}`,
				body: {
					name: 'Menstrual cup',
					category: 'cup',
					description: 'Reusable silicone.',
					priceCents: 2600,
				},
			},
		]);
	});

	it('restocks by a number of units', async () => {
		const { http } = await renderAdmin(`/admin/restock?productId=${CUP.id}`);
		await enterText('Number of units', '25');

		await pressButton('Save');

		expect(getWriteRequests(http)).toEqual([
			{ url: `/admin/products/${CUP.id}/restock`, body: { qty: 25 } },
		]);
	});
});
