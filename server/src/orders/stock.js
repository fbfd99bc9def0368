import { ApiError } from '../errors.js';
import { addStock, lockProducts } from '../products/repository.js';

/** @typedef {import('./repository.js').OrderItem} OrderItem */
/** @typedef {Pick<OrderItem, 'productId' | 'qty' | 'priceCents'>} RequestedItem */

/**
 * @param {import('pg').PoolClient} client
 * @param {{ productId: string }[]} items
 * @returns {Promise<Map<string, import('../products/repository.js').Product>>} Products by id.
 */
export async function lockItemProducts(client, items) {
	const productIds = items.map((item) => item.productId);
	const products = await lockProducts(client, productIds);
	return new Map(products.map((product) => [product.id, product]));
}

/** Returns what can be ordered in place of `item`, or null if `item` itself can be. */
function findItemChange(item, product) {
	if (!product?.active) return { ...item, qty: 0 };
	if (item.qty <= product.stock && item.priceCents === product.priceCents) return null;
	return { ...item, qty: Math.min(item.qty, product.stock), priceCents: product.priceCents };
}

/**
 * @param {import('pg').PoolClient} client
 * @param {RequestedItem[]} items
 * @returns {Promise<OrderItem[]>} Rejects with `cart_changed` if a price or the stock differs.
 */
export async function reserveStock(client, items) {
	const products = await lockItemProducts(client, items);
	const changes = items.flatMap((item) => findItemChange(item, products.get(item.productId)) ?? []);
	if (changes.length > 0) {
		throw new ApiError('cart_changed', 'items differ from the current prices or stock', {
			changes,
		});
	}

	for (const { productId, qty } of items) await addStock(client, productId, -qty);
	return items.map(({ productId, qty }) => {
		const { name, category, priceCents } = products.get(productId);
		return { productId, name, category, qty, priceCents };
	});
}

/**
 * @param {import('pg').PoolClient} client
 * @param {OrderItem[]} items
 * @returns {Promise<void>}
 */
export async function releaseStock(client, items) {
	await lockItemProducts(client, items);
	for (const { productId, qty } of items) await addStock(client, productId, qty);
}
