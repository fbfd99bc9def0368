/**
 * Keeps its checkouts in their own schema, so that they survive a restart like a real processor's.
 *
 * @param {import('pg').Pool} pool
 * @returns {Promise<import('../../src/payments/gateway.js').PaymentGateway & object>} With
 *   `completeCheckout` and `getCheckout`. A checkout's id is its payment's id.
 */
export async function createFakePaymentGateway(pool) {
	await pool.query(`
		CREATE SCHEMA IF NOT EXISTS fake_gateway;
		CREATE TABLE IF NOT EXISTS fake_gateway.checkouts (
			id text PRIMARY KEY,
			amount_cents integer NOT NULL,
			status text NOT NULL DEFAULT 'pending',
			refund_keys text[] NOT NULL DEFAULT '{}',
			expires_at timestamptz NOT NULL DEFAULT now() + interval '1 day'
		)`);

	async function getCheckout(checkoutId) {
		const { rows } = await pool.query(
			`SELECT amount_cents AS "amountCents", status, cardinality(refund_keys) AS "refundCount"
			FROM fake_gateway.checkouts WHERE id = $1`,
			[checkoutId],
		);
		return rows[0];
	}

	return {
		getCheckout,

		async createCheckout({ idempotencyKey: checkoutId, amountCents, returnUrl }) {
			await pool.query(
				'INSERT INTO fake_gateway.checkouts VALUES ($1, $2) ON CONFLICT DO NOTHING',
				[checkoutId, amountCents],
			);
			return {
				checkoutId,
				checkoutUrl: `/dev/checkout/${checkoutId}?${new URLSearchParams({ returnUrl })}`,
			};
		},

		async getCheckoutStatus(checkoutId) {
			await pool.query(
				`UPDATE fake_gateway.checkouts SET status = 'declined'
				WHERE id = $1 AND status = 'pending' AND expires_at < now()`,
				[checkoutId],
			);
			const { status } = await getCheckout(checkoutId);
			return status;
		},

		async refundPayment({ checkoutId, idempotencyKey }) {
			await pool.query(
				`UPDATE fake_gateway.checkouts SET refund_keys = array_append(refund_keys, $2)
				WHERE id = $1 AND $2 <> ALL (refund_keys)`,
				[checkoutId, idempotencyKey],
			);
		},

		/** Acts as the cardholder: `status` is `approved` or `declined`. */
		async completeCheckout(checkoutId, status) {
			await pool.query(
				`UPDATE fake_gateway.checkouts SET status = $2 WHERE id = $1 AND status = 'pending'`,
				[checkoutId, status],
			);
		},
	};
}
