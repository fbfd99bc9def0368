import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { insertAuditEvent } from '../staff/audit.js';
import { addStock, insertProduct, lockProducts, updateProduct } from './repository.js';

/** @typedef {import('./repository.js').Product} Product */

const MAX_STOCK = 1_000_000;

/**
 * @param {Product | null | undefined} product
 * @throws {ApiError} `not_found` when `product` is missing.
 */
export function assertProductFound(product) {
	if (!product) throw new ApiError('not_found', 'No product matches productId');
}

/**
 * @param {import('pg').Pool} pool
 * @param {{ actorId: string, fields: Parameters<typeof insertProduct>[1] }} request
 * @returns {Promise<Product>}
 */
export function createProduct(pool, { actorId, fields }) {
	return runTransaction(pool, async (client) => {
		const product = await insertProduct(client, fields);
		await insertAuditEvent(client, { actorId, action: 'product.create', subjectId: product.id });
		return product;
	});
}

function getEditAction({ active }) {
	if (active === undefined) return 'product.edit';
	return active ? 'product.activate' : 'product.deactivate';
}

/**
 * @param {import('pg').Pool} pool
 * @param {{ actorId: string, productId: string, changes: Parameters<typeof updateProduct>[2] }} request
 * @returns {Promise<Product>}
 */
export function editProduct(pool, { actorId, productId, changes }) {
	return runTransaction(pool, async (client) => {
		const product = await updateProduct(client, productId, changes);
		assertProductFound(product);
		const action = getEditAction(changes);
		await insertAuditEvent(client, { actorId, action, subjectId: productId });
		return product;
	});
}

/**
 * @param {import('pg').Pool} pool
 * @param {{ actorId: string, productId: string, qty: number }} request A negative `qty` removes units.
 * @returns {Promise<Product>}
 */
export function restockProduct(pool, { actorId, productId, qty }) {
	return runTransaction(pool, async (client) => {
		const [product] = await lockProducts(client, [productId]);
		assertProductFound(product);
		const stock = product.stock + qty;
		if (stock < 0 || stock > MAX_STOCK) {
			throw new ApiError(
				'limit_reached',
				`qty ${qty} gives stock ${stock}, outside 0 to ${MAX_STOCK}`,
			);
		}
		await insertAuditEvent(client, { actorId, action: 'product.restock', subjectId: productId });
		return addStock(client, productId, qty);
	});
}
