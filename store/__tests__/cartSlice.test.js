import { ADDRESS, CUP, PADS } from '@/test/shop';

import reducer, { addToCart, finishCheckout, startCheckout, updateCartItems } from '../cartSlice';

const CHECKOUT_ACTIONS = [addToCart(CUP), startCheckout({ orderId: 'order-1', address: ADDRESS })];

function buildCart(actions) {
	return actions.reduce((cart, action) => reducer(cart, action), undefined);
}

it('merges two units of a product into one item', () => {
	const { items } = buildCart([addToCart(CUP), addToCart(CUP)]);

	expect(items).toMatchObject([{ productId: CUP.id, qty: 2 }]);
});

it('removes only the item whose quantity becomes 0', () => {
	const { items } = buildCart([
		addToCart(CUP),
		addToCart(PADS),
		updateCartItems([{ productId: CUP.id, qty: 0 }]),
	]);

	expect(items).toMatchObject([{ productId: PADS.id }]);
});

it.each([addToCart(PADS), updateCartItems([{ productId: CUP.id, qty: 2 }])])(
	'clears the order id on $type',
	(action) => {
		expect(buildCart([...CHECKOUT_ACTIONS, action]).orderId).toBeNull();
	},
);

it('keeps only the address once its order is paid', () => {
	const cart = buildCart([...CHECKOUT_ACTIONS, finishCheckout('order-1')]);

	expect(cart).toEqual({ items: [], orderId: null, address: ADDRESS });
});

it('keeps its items when another order is paid', () => {
	const { items } = buildCart([...CHECKOUT_ACTIONS, finishCheckout('order-2')]);

	expect(items).toHaveLength(1);
});
