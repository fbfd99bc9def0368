import { Router } from 'express';

import { createRateLimiter } from '../http/rateLimit.js';
import { placeOrder } from './placeOrder.js';
import { listAdminOrderPage, listUserOrderPage } from './repository.js';
import { cancelOwnOrder, changeStatusAsAdmin, getOrder, refundOrder } from './service.js';

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Router}
 */
export function createOrdersRouter(dependencies) {
	const { pool, config } = dependencies;
	const router = Router();
	// Keyed by address, because one client can create many anonymous accounts to reserve stock with.
	const orderLimiter = createRateLimiter(dependencies, {
		name: 'place_order',
		maxCount: config.ORDERS_PER_CLIENT_HOUR,
		windowSeconds: 3600,
	});

	router.post('/orders', async ({ user, ip, body }, response) => {
		await orderLimiter.consume(ip);
		response.status(201).json(await placeOrder(dependencies, { ...body, userId: user.id }));
	});

	router.get('/orders', async ({ user, query }, response) => {
		response.json(await listUserOrderPage(pool, { userId: user.id, cursor: query.cursor }));
	});

	router.get('/orders/:orderId', async ({ user, params }, response) => {
		response.json(await getOrder(pool, { orderId: params.orderId, userId: user.id }));
	});

	router.post('/orders/:orderId/cancel', async ({ user, params }, response) => {
		response.json(await cancelOwnOrder(pool, { orderId: params.orderId, userId: user.id }));
	});

	router.get('/admin/orders', async ({ query }, response) => {
		response.json(await listAdminOrderPage(pool, query));
	});

	router.get('/admin/orders/:orderId', async ({ params }, response) => {
		response.json(await getOrder(pool, { orderId: params.orderId }));
	});

	router.post('/admin/orders/:orderId/status', async ({ user, params, body }, response) => {
		const { orderId } = params;
		response.json(await changeStatusAsAdmin(pool, { ...body, actorId: user.id, orderId }));
	});

	router.post('/admin/orders/:orderId/refund', async ({ user, params }, response) => {
		response.json(await refundOrder(pool, { actorId: user.id, orderId: params.orderId }));
	});

	return router;
}
