import { Router } from 'express';

import { ApiError } from '../errors.js';
import { findPayment } from './repository.js';
import { settleCheckout } from './settlement.js';

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Router}
 */
export function createPaymentsRouter(dependencies) {
	const router = Router();

	router.post('/payments/:paymentId/settle', async (request, response) => {
		const { paymentId } = request.params;
		const payment = await findPayment(dependencies.pool, { paymentId, userId: request.user.id });
		if (!payment?.checkoutId) throw new ApiError('not_found', 'No payment matches paymentId');

		const status =
			payment.status === 'pending'
				? await settleCheckout(dependencies, payment.checkoutId)
				: payment.status;
		response.json({ id: payment.id, status, checkoutUrl: payment.checkoutUrl });
	});

	return router;
}
