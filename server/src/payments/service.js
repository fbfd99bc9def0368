import { runTransaction } from '../database/transaction.js';
import { enqueueJob } from '../jobs/queue.js';
import { callGateway } from './gateway.js';
import { findOrInsertPayment, markPaymentRefunded, updateCheckout } from './repository.js';

/** @typedef {import('../database/pool.js').Database} Database */
/** @typedef {import('./repository.js').Payment} Payment */

const RETURN_URL = 'sorrel://payment-return';
const SETTLEMENT_INTERVAL_SECONDS = 60;
// Other jobs start first, so that a backlog behind a stalled gateway does not delay timeouts.
const GATEWAY_JOB_PRIORITY = 1;

/**
 * @param {string} checkoutId
 * @returns {string}
 */
export function getSettlementJobKey(checkoutId) {
	return `settleCheckout:${checkoutId}`;
}

/**
 * @param {Database} database
 * @param {string} checkoutId
 * @returns {Promise<void>}
 */
export function enqueueSettlement(database, checkoutId) {
	const options = {
		delaySeconds: SETTLEMENT_INTERVAL_SECONDS,
		jobKey: getSettlementJobKey(checkoutId),
		priority: GATEWAY_JOB_PRIORITY,
	};
	return enqueueJob(database, 'settleCheckout', { checkoutId }, options);
}

/**
 * @param {Database} database
 * @param {string} checkoutId
 * @returns {Promise<void>}
 */
export function enqueueRefund(database, checkoutId) {
	const refund = { checkoutId, idempotencyKey: `refund:${checkoutId}` };
	return enqueueJob(database, 'refundCheckout', refund, { priority: GATEWAY_JOB_PRIORITY });
}

/**
 * Opens a checkout for a consult or order. Repeating the call returns the same payment, until that
 * one is declined. Call it after the subject's transaction has committed.
 *
 * @param {import('../app.js').Dependencies} dependencies
 * @param {Pick<Payment, 'userId' | 'purpose' | 'subjectId' | 'amountCents'>} request
 * @returns {Promise<Pick<Payment, 'id' | 'status' | 'checkoutUrl'>>}
 */
export async function startPayment(dependencies, request) {
	const { id, status, amountCents, checkoutUrl } = await findOrInsertPayment(
		dependencies.pool,
		request,
	);
	if (checkoutUrl) return { id, status, checkoutUrl };

	const checkout = await callGateway(dependencies, (gateway) =>
		gateway.createCheckout({ idempotencyKey: id, amountCents, returnUrl: RETURN_URL }),
	);
	await runTransaction(dependencies.pool, async (client) => {
		await updateCheckout(client, id, checkout);
		await enqueueSettlement(client, checkout.checkoutId);
	});
	return { id, status, checkoutUrl: checkout.checkoutUrl };
}

/**
 * Queues the refund of a subject's approved payment. Repeating the call has no effect.
 *
 * @param {Database} database The transaction that changes the subject's status.
 * @param {string} subjectId
 * @returns {Promise<boolean>} Whether there was a payment to refund.
 */
export async function refundSubjectPayment(database, subjectId) {
	const payment = await markPaymentRefunded(database, subjectId);
	if (payment) await enqueueRefund(database, payment.checkoutId);
	return payment !== null;
}
