import { act, screen } from 'expo-router/testing-library';

import { addToCart, startCheckout } from '@/store/cartSlice';
import { enterText, pressButton, pressRole, renderApp } from '@/test/renderApp';
import { ADDRESS, CUP, PADS, PAID_ORDER, SHIPPED_ORDER, UNPAID_ORDER } from '@/test/shop';

const ORDER_PATH = `/orders/${PAID_ORDER.id}`;
const PAYMENT = { id: PAID_ORDER.paymentId, status: 'pending', checkoutUrl: '/checkout' };
const SETTLE_PATH = `/payments/${PAYMENT.id}/settle`;
const CHECKOUT_ACTIONS = [
	addToCart(CUP),
	startCheckout({ orderId: PAID_ORDER.id, address: ADDRESS }),
];

function renderShop({ order = UNPAID_ORDER, ...options }) {
	return renderApp({
		...options,
		mockHttp(http) {
			http.onPost('/auth/anonymous').reply(201, { userId: 'user-1', token: 'token-1' });
			http.onGet('/products').reply(200, { products: [CUP, PADS] });
			http.onGet(`/products/${CUP.id}`).reply(200, CUP);
			http.onGet(ORDER_PATH).reply(200, order);
			http.onPost('/orders').reply(201, { order: UNPAID_ORDER, payment: PAYMENT });
			http.onPost(SETTLE_PATH).reply(200, { ...PAYMENT, status: 'approved' });
		},
	});
}

function getOrderRequests(http) {
	return http.history.post
		.filter(({ url }) => url === '/orders')
		.map(({ data }) => JSON.parse(data));
}

describe('browsing', () => {
	it('filters the products by category', async () => {
		await renderShop({ url: '/shop' });

		await pressRole('radio', 'Pads');

		expect(screen.getByText('Day pads')).toBeOnTheScreen();
		expect(screen.queryByText('Menstrual cup')).toBeNull();
	});

	it('offers the way back from a product that no longer exists', async () => {
		await renderApp({
			url: `/products/${CUP.id}`,
			mockHttp: (http) => http.onGet().reply(404, { error: { code: 'not_found' } }),
		});

		await pressButton('Go back');

		expect(screen).toHavePathname('/');
	});

	it('creates no account', async () => {
		const { http } = await renderShop({ url: '/shop' });

		await pressButton('Add Menstrual cup to cart');
		await pressButton('Your orders');

		expect(http.history.map(({ url }) => url)).toEqual(['/products']);
	});

	it('stores an added product for the next launch', async () => {
		const { readState } = await renderShop({ url: `/products/${CUP.id}` });

		await pressButton('Add to cart');

		expect((await readState()).cart.items).toMatchObject([{ productId: CUP.id, qty: 1 }]);
	});
});

describe('checkout', () => {
	it('sends only an order id, the items and the address', async () => {
		const { http } = await renderShop({ url: '/cart', actions: [addToCart(CUP)] });
		await pressButton('Check out');
		await enterText('Full name', 'Sam Rivera');
		await enterText('Street address', '12 Elm St');
		await enterText('City', 'Columbus');
		await enterText('State', 'ohio');
		await enterText('ZIP code', '43004');

		await pressButton('Pay $24.00');

		expect(getOrderRequests(http)).toEqual([
			{
				id: expect.any(String),
				items: [{ productId: CUP.id, qty: 1, priceCents: 2400 }],
				address: ADDRESS,
			},
		]);
	});

	it('keeps the cart after a decline', async () => {
		const { http, readState } = await renderShop({ url: '/checkout', actions: CHECKOUT_ACTIONS });
		http.onPost(SETTLE_PATH).reply(200, { ...PAYMENT, status: 'declined' });

		await pressButton('Pay $24.00');

		expect(screen.getByRole('alert', { name: /Your payment was declined/ })).toBeOnTheScreen();
		expect((await readState()).cart).toMatchObject({ items: [{ qty: 1 }], orderId: PAID_ORDER.id });
	});

	it('shows a changed price before any payment', async () => {
		const { http } = await renderShop({ url: '/checkout', actions: CHECKOUT_ACTIONS });
		const changes = [{ productId: CUP.id, qty: 1, priceCents: 2600 }];
		http.onPost('/orders').reply(409, { error: { code: 'cart_changed', details: { changes } } });

		await pressButton('Pay $24.00');

		expect(screen.getByText(/the price is now \$26.00 instead of \$24.00/)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Pay $26.00' })).toBeEnabled();
	});

	it('starts a new order when the earlier one has expired', async () => {
		const { http } = await renderShop({
			url: '/checkout',
			actions: CHECKOUT_ACTIONS,
			order: PAID_ORDER,
		});
		http
			.onPost('/orders')
			.reply(({ data }) =>
				JSON.parse(data).id === PAID_ORDER.id
					? [409, { error: { code: 'invalid_status' } }]
					: [201, { order: UNPAID_ORDER, payment: PAYMENT }],
			);

		await pressButton('Pay $24.00');

		expect(await screen.findByText('Thanks for your order')).toBeOnTheScreen();
	});

	it('is disabled offline', async () => {
		const { services } = await renderShop({ url: '/checkout', actions: CHECKOUT_ACTIONS });

		act(() => services.network.setOnline(false));

		expect(screen.getByRole('button', { name: "You're offline" })).toBeDisabled();
	});

	it('empties a cart that was paid for while the app was closed', async () => {
		await renderShop({ url: '/shop', actions: CHECKOUT_ACTIONS, order: PAID_ORDER });

		expect(await screen.findByRole('button', { name: 'Cart, 0 items' })).toBeOnTheScreen();
	});
});

describe('an order', () => {
	it('can be paid from its own screen', async () => {
		const { http } = await renderShop({ url: ORDER_PATH });
		http.onGet(ORDER_PATH).reply(200, PAID_ORDER);

		await pressButton('Pay $24.00');

		expect(screen.getByText('Thanks for your order')).toBeOnTheScreen();
	});

	it('shows its refund after a cancellation', async () => {
		const { http } = await renderShop({ url: ORDER_PATH, order: PAID_ORDER });
		const cancelledOrder = {
			...PAID_ORDER,
			status: 'cancelled',
			cancelReason: 'user',
			cancelledAt: '2026-06-15T19:00:00.000Z',
			isRefunded: true,
		};
		http.onPost(`${ORDER_PATH}/cancel`).reply(() => {
			http.onGet(ORDER_PATH).reply(200, cancelledOrder);
			return [200, cancelledOrder];
		});

		await pressButton('Cancel order');
		await pressButton('Yes, cancel it');

		expect(screen.getByText(/\$24.00 is going back to your card/)).toBeOnTheScreen();
	});

	it('cannot be cancelled after shipment', async () => {
		await renderShop({ url: ORDER_PATH, order: SHIPPED_ORDER });

		expect(await screen.findByText('940010000001')).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
	});
});
