/** @typedef {import('../database/pool.js').Database} Database */

/**
 * @typedef {object} Payment
 * @property {string} id
 * @property {string} userId
 * @property {'consult' | 'order'} purpose
 * @property {string} subjectId The id of the consult or order.
 * @property {number} amountCents
 * @property {'pending' | 'approved' | 'declined' | 'refunded'} status
 * @property {string | null} checkoutId
 * @property {string | null} checkoutUrl
 */

const PAYMENT_COLUMNS = `
	id, user_id AS "userId", purpose, subject_id AS "subjectId", amount_cents AS "amountCents",
	status, checkout_id AS "checkoutId", checkout_url AS "checkoutUrl"`;

/**
 * @param {Database} database
 * @param {Pick<Payment, 'userId' | 'purpose' | 'subjectId' | 'amountCents'>} payment
 * @returns {Promise<Payment>} The subject's payment that was not declined, or else a new one.
 */
export async function findOrInsertPayment(database, { userId, purpose, subjectId, amountCents }) {
	// The update changes nothing; it makes RETURNING include the existing row.
	const { rows } = await database.query(
		`INSERT INTO payments (user_id, purpose, subject_id, amount_cents) VALUES ($1, $2, $3, $4)
		ON CONFLICT (subject_id) WHERE status <> 'declined' DO UPDATE SET status = payments.status
		RETURNING ${PAYMENT_COLUMNS}`,
		[userId, purpose, subjectId, amountCents],
	);
	return rows[0];
}

/**
 * @param {Database} database
 * @param {{ paymentId: string, userId: string }} ids
 * @returns {Promise<Payment | null>}
 */
export async function findPayment(database, { paymentId, userId }) {
	const { rows } = await database.query(
		`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = $1 AND user_id = $2`,
		[paymentId, userId],
	);
	return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} checkoutId
 * @returns {Promise<Payment | null>}
 */
export async function lockPaymentByCheckout(database, checkoutId) {
	// Account deletion locks the user, then orders and consults, then payments. Settlement locks
	// the last two in reverse, and would deadlock with it without this lock on the user.
	await database.query(
		`SELECT FROM users WHERE id = (SELECT user_id FROM payments WHERE checkout_id = $1)
		FOR KEY SHARE`,
		[checkoutId],
	);
	const { rows } = await database.query(
		`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE checkout_id = $1 FOR UPDATE`,
		[checkoutId],
	);
	return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} paymentId
 * @param {{ checkoutId: string, checkoutUrl: string }} checkout
 * @returns {Promise<void>}
 */
export async function updateCheckout(database, paymentId, { checkoutId, checkoutUrl }) {
	await database.query('UPDATE payments SET checkout_id = $2, checkout_url = $3 WHERE id = $1', [
		paymentId,
		checkoutId,
		checkoutUrl,
	]);
}

/**
 * @param {Database} database
 * @param {string} paymentId
 * @param {Payment['status']} status
 * @returns {Promise<void>}
 */
export async function updatePaymentStatus(database, paymentId, status) {
	await database.query('UPDATE payments SET status = $2 WHERE id = $1', [paymentId, status]);
}

/**
 * @param {Database} database
 * @param {string} subjectId
 * @returns {Promise<Payment | null>} Null unless the subject had an approved payment.
 */
export async function markPaymentRefunded(database, subjectId) {
	const { rows } = await database.query(
		`UPDATE payments SET status = 'refunded' WHERE subject_id = $1 AND status = 'approved'
		RETURNING ${PAYMENT_COLUMNS}`,
		[subjectId],
	);
	return rows[0] ?? null;
}
