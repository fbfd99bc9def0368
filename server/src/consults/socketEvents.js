import { z } from 'zod';

import { sendMessage } from '../chat/service.js';
import { ApiError } from '../errors.js';
import { assertStorableText } from '../http/validation.js';
import { getConsultRoom } from '../realtime/rooms.js';
import { getParticipantConsult } from './access.js';

// At 6 bytes per escaped character, an event still fits in one 8,000-byte PostgreSQL NOTIFY.
const MAX_MESSAGE_LENGTH = 1000;

const idSchema = z.uuid().toLowerCase();
const joinSchema = z.strictObject({ consultId: idSchema });
const messageSchema = joinSchema.extend({
	id: idSchema,
	text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
});

function parsePayload(schema, payload) {
	const result = schema.safeParse(payload);
	if (!result.success) throw new ApiError('invalid_request', z.prettifyError(result.error));
	assertStorableText(result.data, 'payload');
	return result.data;
}

/**
 * Handles `consult:join` and `message:send`. Each is acknowledged with its result, or with
 * `{ error }` in the form of an HTTP error body.
 *
 * @param {import('../app.js').Dependencies} dependencies
 */
export function registerConsultEvents(dependencies) {
	const { io, pool, logger } = dependencies;

	function formatError(error) {
		if (error instanceof ApiError) return { error: { code: error.code, message: error.message } };
		logger.error({ error }, 'Socket event failed');
		return { error: { code: 'internal_error', message: 'The server failed to process the event' } };
	}

	function createListener(schema, handler) {
		const handleEvent = async (payload) => handler(parsePayload(schema, payload));
		return async (payload, acknowledge) => {
			const result = await handleEvent(payload).catch(formatError);
			if (typeof acknowledge === 'function') acknowledge(result);
		};
	}

	io.on('connection', (socket) => {
		const userId = socket.data.user.id;

		async function handleJoin({ consultId }) {
			const { status } = await getParticipantConsult(pool, { consultId, userId });
			socket.join(getConsultRoom(consultId));
			return { status };
		}

		async function handleMessage(message) {
			return { message: await sendMessage(dependencies, { ...message, userId }) };
		}

		socket.on('consult:join', createListener(joinSchema, handleJoin));
		socket.on('message:send', createListener(messageSchema, handleMessage));
	});
}
