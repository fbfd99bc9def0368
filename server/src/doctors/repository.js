/** @typedef {import('../database/pool.js').Database} Database */

/**
 * @typedef {object} Doctor
 * @property {string} id The user's id.
 * @property {string} name
 * @property {string} certification
 * @property {string} npi
 * @property {string[]} states Where the doctor is licensed.
 */

// The doctor's app reads the queue every 15 seconds while it is in the foreground.
const ONLINE_WINDOW_SECONDS = 90;
const MAX_QUEUE_LENGTH = 100;

const IS_UNFINISHED = `
	(status = 'active' OR id IN (SELECT consult_id FROM prescriptions WHERE sent_at IS NULL))`;

/**
 * @param {Database} database
 * @param {Doctor} doctor
 * @returns {Promise<void>}
 */
export async function upsertDoctor(database, { id, name, certification, npi, states }) {
	await database.query(
		`INSERT INTO doctors (user_id, name, certification, npi, states) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (user_id) DO UPDATE SET name = $2, certification = $3, npi = $4, states = $5`,
		[id, name, certification, npi, states],
	);
}

/**
 * @param {Database} client A transaction.
 * @param {string} doctorId
 * @returns {Promise<Doctor | null>} The lock keeps a claim and a revocation from interleaving.
 */
export async function lockDoctor(client, doctorId) {
	const { rows } = await client.query(
		`SELECT user_id AS id, name, certification, npi, states FROM doctors
		WHERE user_id = $1 FOR NO KEY UPDATE`,
		[doctorId],
	);
	return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} doctorId
 * @returns {Promise<void>}
 */
export async function deleteDoctor(database, doctorId) {
	await database.query('DELETE FROM doctors WHERE user_id = $1', [doctorId]);
}

/**
 * @param {Database} database
 * @param {string} doctorId
 * @returns {Promise<void>}
 */
export async function markDoctorOnline(database, doctorId) {
	await database.query('UPDATE doctors SET last_seen_at = now() WHERE user_id = $1', [doctorId]);
}

/**
 * @param {Database} database
 * @param {string} [state] Omitted for any state.
 * @returns {Promise<{ isStateCovered: boolean, isDoctorOnline: boolean }>}
 */
export async function getStateCoverage(database, state) {
	const { rows } = await database.query(
		`SELECT count(*) > 0 AS "isStateCovered",
			count(*) FILTER (WHERE last_seen_at > now() - make_interval(secs => $2)) > 0
				AS "isDoctorOnline"
		FROM doctors WHERE $1::text IS NULL OR $1 = ANY (states)`,
		[state, ONLINE_WINDOW_SECONDS],
	);
	return rows[0];
}

/**
 * @param {Database} database
 * @param {string} doctorId
 * @returns {Promise<object[]>} Waiting consults in the doctor's states, oldest first.
 */
export async function listQueue(database, doctorId) {
	const { rows } = await database.query(
		`SELECT consults.id, reason, state, paid_at AS "queuedAt"
		FROM consults JOIN doctors ON state = ANY (doctors.states)
		WHERE status = 'waiting' AND doctors.user_id = $1 ORDER BY paid_at LIMIT $2`,
		[doctorId, MAX_QUEUE_LENGTH],
	);
	return rows;
}

/**
 * @param {Database} database
 * @param {string} doctorId
 * @returns {Promise<object[]>} The doctor's consults that are active or have an unsent prescription.
 */
export async function listAssignedConsults(database, doctorId) {
	const { rows } = await database.query(
		`SELECT id, status, reason, intake ->> 'name' AS "patientName",
			(SELECT count(*) FROM prescriptions WHERE consult_id = consults.id AND sent_at IS NULL)
				AS "unsentPrescriptionCount",
			status = 'active' AND (NOT has_doctor_replied OR EXISTS (
				SELECT FROM chat_messages
				WHERE consult_id = consults.id AND sequence = message_count AND sender_role = 'patient'
			)) AS "isAwaitingReply"
		FROM consults WHERE doctor_id = $1 AND ${IS_UNFINISHED} ORDER BY paid_at`,
		[doctorId],
	);
	return rows;
}

/**
 * @param {Database} client A transaction.
 * @param {string} doctorId
 * @returns {Promise<string[]>} The ids of the consults that `listAssignedConsults` returns.
 */
export async function lockAssignedConsults(client, doctorId) {
	const { rows } = await client.query(
		`SELECT id FROM consults WHERE doctor_id = $1 AND ${IS_UNFINISHED} FOR UPDATE`,
		[doctorId],
	);
	return rows.map(({ id }) => id);
}
