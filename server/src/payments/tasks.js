import { callGateway } from './gateway.js';
import { enqueueSettlement } from './service.js';
import { settleCheckout } from './settlement.js';

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {import('graphile-worker').TaskList}
 */
export function createPaymentTasks(dependencies) {
	return {
		/** Polls a checkout whose user has not returned to the app. */
		async settleCheckout({ checkoutId }) {
			const status = await settleCheckout(dependencies, checkoutId);
			if (status === 'pending') await enqueueSettlement(dependencies.pool, checkoutId);
		},

		async refundCheckout(refund) {
			await callGateway(dependencies, (gateway) => gateway.refundPayment(refund));
		},
	};
}
