import { io } from 'socket.io-client';

/** @typedef {import('socket.io-client').Socket} Socket */

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/**
 * @param {{ baseUrl: string, transports: string[], token: string }} options
 * @returns {Socket} It reconnects with backoff, except after the server refuses or closes it.
 */
export function createSocket({ baseUrl, transports, token }) {
	return io(baseUrl, {
		transports,
		// A cached connection would keep the header of an earlier token.
		forceNew: true,
		extraHeaders: { Authorization: `Bearer ${token}` },
		ackTimeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
	});
}

/**
 * @param {Socket} socket
 * @param {{ consultId: string, id: string, text: string }} request A retry must keep its `id`.
 * @returns {Promise<import('./client').Schemas['ChatMessage']>} The stored message.
 */
export async function sendChatMessage(socket, request) {
	const { message, error } = await socket.emitWithAck('message:send', request);
	if (error) throw Object.assign(new Error(error.message), { code: error.code });
	return message;
}
