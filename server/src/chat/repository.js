/** @typedef {import('../database/pool.js').Database} Database */

/**
 * @typedef {object} ChatMessage
 * @property {string} id Chosen by the sender's client.
 * @property {string} consultationId
 * @property {number} sequence Counts from 1 within the consult, with no gaps.
 * @property {'patient' | 'doctor'} senderRole
 * @property {string | null} doctorName
 * @property {string} text
 * @property {Date} createdAt
 */

/** @typedef {{ id: string, consultId: string, userId: string, text: string }} MessageRequest */

export const MAX_MESSAGE_COUNT = 1000;

const MESSAGE_COLUMNS = `
	id, consult_id AS "consultationId", sequence, sender_role AS "senderRole",
	doctor_name AS "doctorName", text, created_at AS "createdAt"`;

// One statement checks the sender, takes the next sequence under the consult's row lock and inserts.
const INSERT_MESSAGE = `
	WITH consult AS (
		UPDATE consults SET message_count = message_count + 1,
			has_doctor_replied = has_doctor_replied OR user_id <> $3
		WHERE id = $2 AND $3 IN (user_id, doctor_id) AND status = 'active'
			AND message_count < ${MAX_MESSAGE_COUNT}
		RETURNING message_count, user_id = $3 AS is_patient, doctor, former_doctor_ids
	)
	INSERT INTO chat_messages (id, consult_id, sequence, sender_role, doctor_name, text)
	SELECT $1, $2, message_count, CASE WHEN is_patient THEN 'patient' ELSE 'doctor' END,
		CASE WHEN NOT is_patient THEN doctor ->> 'name' END, $4
	FROM consult
	RETURNING ${MESSAGE_COLUMNS}, (SELECT former_doctor_ids FROM consult) AS "formerDoctorIds"`;

/**
 * @param {import('pg').Pool} pool
 * @param {MessageRequest} request
 * @returns {Promise<(ChatMessage & { formerDoctorIds: string[] }) | null>} Null if `id` is already
 *   stored, the consult is not active or is full, or the user is not a participant.
 */
export async function insertMessage(pool, { id, consultId, userId, text }) {
	const values = [id, consultId, userId, text];
	try {
		const { rows } = await pool.query({ name: 'insertMessage', text: INSERT_MESSAGE, values });
		return rows[0] ?? null;
	} catch (error) {
		// Unlike ON CONFLICT, the violation also rolls back the increment of `message_count`.
		if (error.constraint === 'chat_messages_client_id') return null;
		throw error;
	}
}

/**
 * @param {Database} database
 * @param {{ id: string, consultId: string }} ids
 * @returns {Promise<ChatMessage | null>}
 */
export async function findMessage(database, { id, consultId }) {
	const { rows } = await database.query(
		`SELECT ${MESSAGE_COLUMNS} FROM chat_messages WHERE consult_id = $1 AND id = $2`,
		[consultId, id],
	);
	return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} consultId
 * @param {number} [afterSequence]
 * @returns {Promise<ChatMessage[]>} Ascending by sequence.
 */
export async function listMessages(database, consultId, afterSequence = 0) {
	const { rows } = await database.query(
		`SELECT ${MESSAGE_COLUMNS} FROM chat_messages
		WHERE consult_id = $1 AND sequence > $2 ORDER BY sequence`,
		[consultId, afterSequence],
	);
	return rows;
}
