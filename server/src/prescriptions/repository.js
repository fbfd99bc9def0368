/** @typedef {import('../database/pool.js').Database} Database */

/**
 * @typedef {object} Prescription
 * @property {string} id Chosen by the doctor's client.
 * @property {string} consultationId
 * @property {string} doctorName
 * @property {string} drugName
 * @property {string} rxcui
 * @property {string} dose The directions.
 * @property {string} quantity With its unit.
 * @property {number} refills
 * @property {object} pharmacy The consult's, which is fixed once a prescription is sent.
 * @property {Date | null} sentAt
 */

const SELECT_PRESCRIPTIONS = `
	SELECT prescriptions.id, consult_id AS "consultationId", doctor_name AS "doctorName",
		drug_name AS "drugName", rxcui, dose, quantity, refills, pharmacy, sent_at AS "sentAt",
		prescriptions.created_at AS "createdAt"
	FROM prescriptions JOIN consults ON consults.id = consult_id`;

/**
 * Inserts a prescription, or replaces the same consult's unsent prescription with that `id`.
 *
 * @param {Database} database
 * @param {Omit<Prescription, 'pharmacy' | 'sentAt'>} prescription
 * @returns {Promise<boolean>} False if `id` belongs to a sent prescription or to another consult.
 */
export async function upsertPrescription(database, prescription) {
	const { id, consultationId, doctorName, drugName, rxcui, dose, quantity, refills } = prescription;
	const { rowCount } = await database.query(
		`INSERT INTO prescriptions (id, consult_id, doctor_name, drug_name, rxcui, dose, quantity, refills)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
		ON CONFLICT (id) DO UPDATE SET drug_name = $4, rxcui = $5, dose = $6, quantity = $7, refills = $8
		WHERE prescriptions.consult_id = $2 AND prescriptions.sent_at IS NULL`,
		[id, consultationId, doctorName, drugName, rxcui, dose, quantity, refills],
	);
	return rowCount > 0;
}

/**
 * @param {Database} database
 * @param {string} prescriptionId
 * @returns {Promise<Prescription | null>}
 */
export async function findPrescription(database, prescriptionId) {
	const { rows } = await database.query(`${SELECT_PRESCRIPTIONS} WHERE prescriptions.id = $1`, [
		prescriptionId,
	]);
	return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} consultId
 * @returns {Promise<Prescription[]>} Oldest first.
 */
export async function listPrescriptions(database, consultId) {
	const { rows } = await database.query(
		`${SELECT_PRESCRIPTIONS} WHERE consult_id = $1 ORDER BY prescriptions.created_at`,
		[consultId],
	);
	return rows;
}

/**
 * @param {Database} database
 * @param {string} prescriptionId
 * @returns {Promise<Date>} `sentAt`.
 */
export async function markPrescriptionSent(database, prescriptionId) {
	const { rows } = await database.query(
		'UPDATE prescriptions SET sent_at = now() WHERE id = $1 RETURNING sent_at AS "sentAt"',
		[prescriptionId],
	);
	return rows[0].sentAt;
}

/**
 * @param {Database} database
 * @param {string} prescriptionId
 * @returns {Promise<void>}
 */
export async function deletePrescription(database, prescriptionId) {
	await database.query('DELETE FROM prescriptions WHERE id = $1', [prescriptionId]);
}
