import { Router } from 'express';

import { findActiveProduct, listProducts } from './repository.js';
import { assertProductFound, createProduct, editProduct, restockProduct } from './service.js';

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Router}
 */
export function createProductsRouter({ pool }) {
	const router = Router();

	router.get('/products', async (request, response) => {
		response.json({ products: await listProducts(pool) });
	});

	router.get('/products/:productId', async ({ params }, response) => {
		const product = await findActiveProduct(pool, params.productId);
		assertProductFound(product);
		response.json(product);
	});

	router.get('/admin/products', async (request, response) => {
		response.json({ products: await listProducts(pool, { includeInactive: true }) });
	});

	router.post('/admin/products', async ({ user, body }, response) => {
		response.status(201).json(await createProduct(pool, { actorId: user.id, fields: body }));
	});

	router.patch('/admin/products/:productId', async ({ user, params, body }, response) => {
		const { productId } = params;
		response.json(await editProduct(pool, { actorId: user.id, productId, changes: body }));
	});

	router.post('/admin/products/:productId/restock', async ({ user, params, body }, response) => {
		const { productId } = params;
		response.json(await restockProduct(pool, { actorId: user.id, productId, qty: body.qty }));
	});

	return router;
}
