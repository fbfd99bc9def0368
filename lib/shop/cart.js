import { MAX_CART_ITEM_COUNT, MAX_ITEM_QTY } from '@/constants/shop';

/** @typedef {import('@/constants/shop').CartItem} CartItem */

/**
 * @param {CartItem[]} items
 * @returns {number} For display only: the server computes the total that is charged.
 */
export function getTotalCents(items) {
	return items.reduce((sum, item) => sum + item.qty * item.priceCents, 0);
}

/**
 * @param {CartItem[]} items
 * @returns {number}
 */
export function countUnits(items) {
	return items.reduce((sum, item) => sum + item.qty, 0);
}

/**
 * @param {CartItem[]} items
 * @param {string} productId
 * @returns {number}
 */
export function getCartQty(items, productId) {
	return items.find((item) => item.productId === productId)?.qty ?? 0;
}

/**
 * @param {CartItem[]} items
 * @param {import('@/constants/shop').Product} product
 * @returns {'stock' | 'qty' | 'itemCount' | null} The limit that one more unit would exceed.
 */
export function findCartLimit(items, product) {
	const qty = getCartQty(items, product.id);
	if (qty >= product.stock) return 'stock';
	if (qty >= MAX_ITEM_QTY) return 'qty';
	if (qty === 0 && items.length >= MAX_CART_ITEM_COUNT) return 'itemCount';
	return null;
}
