import { pathToFileURL } from 'node:url';

import pTimeout from 'p-timeout';

import { ApiError } from '../errors.js';

/**
 * @typedef {object} PaymentGateway The operator's adapter for a card processor.
 * @property {(checkout: { idempotencyKey: string, amountCents: number, returnUrl: string }) =>
 *   Promise<{ checkoutId: string, checkoutUrl: string }>} createCheckout
 * @property {(checkoutId: string) => Promise<'pending' | 'approved' | 'declined'>} getCheckoutStatus
 *   `declined` is final, and includes an expired checkout.
 * @property {(refund: { idempotencyKey: string, checkoutId: string }) => Promise<void>} refundPayment
 */

const GATEWAY_FUNCTIONS = ['createCheckout', 'getCheckoutStatus', 'refundPayment'];

/**
 * @param {string | undefined} modulePath
 * @returns {Promise<PaymentGateway | null>} Null when no module is configured.
 */
export async function loadPaymentGateway(modulePath) {
	if (!modulePath) return null;

	const gateway = await import(pathToFileURL(modulePath));
	const missingNames = GATEWAY_FUNCTIONS.filter((name) => typeof gateway[name] !== 'function');
	if (missingNames.length > 0) {
		throw new Error(`PAYMENT_GATEWAY_MODULE does not export ${missingNames.join(', ')}`);
	}
	return gateway;
}

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @throws {ApiError} `payments_unavailable` when there is no gateway.
 */
export function assertPaymentsAvailable({ paymentGateway }) {
	if (!paymentGateway)
		throw new ApiError('payments_unavailable', 'PAYMENT_GATEWAY_MODULE is not set');
}

/**
 * Never call this inside a transaction: a stalled gateway would hold its locks.
 *
 * @template T
 * @param {import('../app.js').Dependencies} dependencies
 * @param {(gateway: PaymentGateway) => Promise<T>} operation
 * @returns {Promise<T>} Rejects with `payment_gateway_failed` on a failure or timeout.
 */
export async function callGateway(dependencies, operation) {
	assertPaymentsAvailable(dependencies);
	const { paymentGateway, config, logger } = dependencies;
	try {
		return await pTimeout(operation(paymentGateway), { milliseconds: config.PAYMENT_TIMEOUT_MS });
	} catch (error) {
		logger.error({ error }, 'Payment gateway call failed');
		throw new ApiError('payment_gateway_failed', 'The payment gateway failed or timed out');
	}
}
