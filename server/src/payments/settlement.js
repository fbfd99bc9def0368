import { acceptConsultPayment } from '../consults/acceptPayment.js';
import { runTransaction } from '../database/transaction.js';
import { removeJob } from '../jobs/queue.js';
import { acceptOrderPayment } from '../orders/acceptPayment.js';
import { callGateway } from './gateway.js';
import { lockPaymentByCheckout, updatePaymentStatus } from './repository.js';
import { enqueueRefund, getSettlementJobKey } from './service.js';

/** Resolves to false when the subject is gone or no longer awaits payment. */
function acceptPayment(client, { purpose, subjectId }) {
	return purpose === 'consult'
		? acceptConsultPayment(client, subjectId)
		: acceptOrderPayment(client, subjectId);
}

async function applyOutcome(client, checkoutId, outcome) {
	// The payment is null if its account was deleted during the checkout.
	const payment = await lockPaymentByCheckout(client, checkoutId);
	if (payment && payment.status !== 'pending') return payment.status;

	let status = outcome;
	if (outcome === 'approved' && !(payment && (await acceptPayment(client, payment)))) {
		await enqueueRefund(client, checkoutId);
		status = 'refunded';
	}
	if (payment) await updatePaymentStatus(client, payment.id, status);
	await removeJob(client, getSettlementJobKey(checkoutId));
	return status;
}

/**
 * Asks the gateway for a checkout's outcome, and applies it once.
 *
 * @param {import('../app.js').Dependencies} dependencies
 * @param {string} checkoutId
 * @returns {Promise<import('./repository.js').Payment['status']>}
 */
export async function settleCheckout(dependencies, checkoutId) {
	const outcome = await callGateway(dependencies, (gateway) =>
		gateway.getCheckoutStatus(checkoutId),
	);
	if (outcome === 'pending') return outcome;
	return runTransaction(dependencies.pool, (client) => applyOutcome(client, checkoutId, outcome));
}
