import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} Cart It stays on this phone, and is never synced.
 * @property {import('@/constants/shop').CartItem[]} items With the prices that the user last saw.
 * @property {import('@/constants/shop').Address | null} address The last address submitted.
 * @property {string | null} orderId The order that was started for exactly these items. Reusing it
 *   keeps a retry, even after a restart, from charging twice.
 */

function findItem(cart, productId) {
	return cart.items.find((item) => item.productId === productId);
}

const cartSlice = createSlice({
	name: 'cart',
	initialState: { items: [], address: null, orderId: null },
	reducers: {
		/** Adds one unit of a product. */
		addToCart(cart, { payload: { id: productId, name, category, priceCents } }) {
			const item = findItem(cart, productId);
			if (item) Object.assign(item, { name, priceCents, qty: item.qty + 1 });
			else cart.items.push({ productId, name, category, priceCents, qty: 1 });
			cart.orderId = null;
		},

		/** Takes a list of `{ productId, qty, priceCents? }`. A `qty` of 0 removes the item. */
		updateCartItems(cart, { payload: changes }) {
			cart.items = cart.items
				.map((item) => ({
					...item,
					...changes.find(({ productId }) => productId === item.productId),
				}))
				.filter((item) => item.qty > 0);
			cart.orderId = null;
		},

		startCheckout(cart, { payload: { orderId, address } }) {
			Object.assign(cart, { orderId, address });
		},

		/** Takes the id of a paid order, and empties the cart if that order came from it. */
		finishCheckout(cart, { payload: orderId }) {
			if (cart.orderId === orderId) Object.assign(cart, { items: [], orderId: null });
		},
	},
});

export const { addToCart, updateCartItems, startCheckout, finishCheckout } = cartSlice.actions;
export default cartSlice.reducer;

/** @type {(state: object) => Cart} */
export const selectCart = (state) => state.cart;
