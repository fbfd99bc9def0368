/** @typedef {import('../database/pool.js').Database} Database */

/**
 * @typedef {object} Consult
 * @property {string} id
 * @property {string} reference A short code that the patient can quote to support.
 * @property {string} userId
 * @property {string | null} doctorId
 * @property {string[]} formerDoctorIds Doctors whose claim was released.
 * @property {boolean} hasDoctorReplied Whether the assigned doctor has sent a message.
 * @property {'pending_payment' | 'waiting' | 'active' | 'closed' | 'refunded'} status
 * @property {string} reason
 * @property {object} intake
 * @property {{ name: string, address: string, phone: string, hours?: string }} pharmacy
 * @property {number} priceCents
 * @property {{ name: string, certification: string, npi: string } | null} doctor
 * @property {Date | null} waitingSince The start of the current 15-minute wait.
 * @property {boolean} isWaitOverdue
 * @property {string | null} summary
 * @property {Date} createdAt
 */

const SUMMARY_COLUMNS = `
	id, reference, status, reason, doctor, waiting_since AS "waitingSince",
	is_wait_overdue AS "isWaitOverdue", created_at AS "createdAt"`;
const CONSULT_COLUMNS = `
	${SUMMARY_COLUMNS}, user_id AS "userId", doctor_id AS "doctorId", intake, pharmacy,
	price_cents AS "priceCents", summary, former_doctor_ids AS "formerDoctorIds",
	has_doctor_replied AS "hasDoctorReplied"`;

/**
 * Inserts a consult, or replaces the content of the same user's unpaid consult with that `id`.
 *
 * @param {Database} database
 * @param {Pick<Consult, 'id' | 'userId' | 'reason' | 'intake' | 'pharmacy' | 'priceCents'>} consult
 * @returns {Promise<void>}
 */
export async function upsertUnpaidConsult(database, consult) {
	const { id, userId, reason, intake, pharmacy, priceCents } = consult;
	await database.query(
		`INSERT INTO consults (id, user_id, reason, intake, pharmacy, price_cents)
		VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (id) DO UPDATE SET reason = $3, intake = $4, pharmacy = $5
		WHERE consults.user_id = $2 AND consults.status = 'pending_payment'`,
		[id, userId, reason, intake, pharmacy, priceCents],
	);
}

/**
 * @param {Database} database
 * @param {string} consultId
 * @returns {Promise<Consult | null>}
 */
export async function findConsult(database, consultId) {
	const { rows } = await database.query(`SELECT ${CONSULT_COLUMNS} FROM consults WHERE id = $1`, [
		consultId,
	]);
	return rows[0] ?? null;
}

/**
 * @param {Database} client A transaction.
 * @param {string} consultId
 * @returns {Promise<Consult | null>}
 */
export async function lockConsult(client, consultId) {
	const { rows } = await client.query(
		`SELECT ${CONSULT_COLUMNS} FROM consults WHERE id = $1 FOR UPDATE`,
		[consultId],
	);
	return rows[0] ?? null;
}

/**
 * @param {Database} client A transaction.
 * @param {string} userId
 * @returns {Promise<Consult[]>} The user cannot add a consult until the transaction ends.
 */
export async function lockPatientConsults(client, userId) {
	await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
	const { rows } = await client.query(
		`SELECT ${CONSULT_COLUMNS} FROM consults WHERE user_id = $1 FOR UPDATE`,
		[userId],
	);
	return rows;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<Partial<Consult>[]>} Newest first, without intakes.
 */
export async function listPatientConsults(database, userId) {
	const { rows } = await database.query(
		`SELECT ${SUMMARY_COLUMNS} FROM consults WHERE user_id = $1 ORDER BY serial_number DESC`,
		[userId],
	);
	return rows;
}

/**
 * @param {Database} database
 * @param {{ cursor?: number, reference?: string, limit: number }} page
 * @returns {Promise<{ consults: object[], nextCursor: number | null }>} Paid consults, newest
 *   first, with billing fields only.
 */
export async function listBilledConsults(database, { cursor, reference, limit }) {
	const { rows } = await database.query(
		`SELECT serial_number AS "serialNumber", id, reference, status, price_cents AS "priceCents",
			paid_at AS "paidAt"
		FROM consults
		WHERE status <> 'pending_payment' AND ($1::bigint IS NULL OR serial_number < $1)
			AND ($2::text IS NULL OR reference LIKE upper($2) || '%')
		ORDER BY serial_number DESC LIMIT $3`,
		[cursor, reference, limit + 1],
	);
	return {
		consults: rows.slice(0, limit).map(({ serialNumber, ...consult }) => consult),
		nextCursor: rows.length > limit ? rows[limit - 1].serialNumber : null,
	};
}

/**
 * @param {Database} database
 * @param {string} consultId
 * @param {Consult['pharmacy']} pharmacy
 * @returns {Promise<void>}
 */
export async function updatePharmacy(database, consultId, pharmacy) {
	await database.query('UPDATE consults SET pharmacy = $2 WHERE id = $1', [consultId, pharmacy]);
}

/**
 * A payment that is approved after this is refunded by its settlement.
 *
 * @param {Database} database
 * @param {string} consultId
 * @returns {Promise<void>}
 */
export async function deleteUnpaidConsult(database, consultId) {
	await database.query(`DELETE FROM consults WHERE id = $1 AND status = 'pending_payment'`, [
		consultId,
	]);
}

/**
 * @param {Database} database
 * @param {string} consultId
 * @returns {Promise<string | null>} Null for an anonymous patient, or a consult that is not active.
 */
export async function findActivePatientEmail(database, consultId) {
	const { rows } = await database.query(
		`SELECT email FROM consults JOIN users ON users.id = consults.user_id
		WHERE consults.id = $1 AND status = 'active'`,
		[consultId],
	);
	return rows[0]?.email ?? null;
}
