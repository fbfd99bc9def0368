import { assertStatus, getParticipantConsult } from '../consults/access.js';
import { ApiError } from '../errors.js';
import { emitToParticipants } from '../realtime/rooms.js';
import { findMessage, insertMessage, MAX_MESSAGE_COUNT } from './repository.js';

/**
 * Stores a message, then emits `message:new`. A repeated `id` returns the stored message.
 *
 * @param {import('../app.js').Dependencies} dependencies
 * @param {import('./repository.js').MessageRequest} request
 * @returns {Promise<import('./repository.js').ChatMessage>}
 */
export async function sendMessage({ pool, io }, request) {
	const insertedRow = await insertMessage(pool, request);
	if (insertedRow) {
		const { formerDoctorIds, ...message } = insertedRow;
		emitToParticipants(io, { id: request.consultId, formerDoctorIds }, 'message:new', message);
		return message;
	}

	const consult = await getParticipantConsult(pool, request);
	const storedMessage = await findMessage(pool, request);
	if (storedMessage) return storedMessage;

	assertStatus(consult, 'active');
	throw new ApiError('limit_reached', `A consult holds at most ${MAX_MESSAGE_COUNT} messages`);
}
