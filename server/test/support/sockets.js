import { io } from 'socket.io-client';

/** @typedef {import('socket.io-client').Socket} Socket */

/**
 * @param {string} url
 * @param {{ token: string }} user
 * @returns {Promise<Socket>} It does not reconnect, so it closes with its server.
 */
export function connectSocket(url, { token }) {
	const socket = io(url, {
		transports: ['websocket'],
		extraHeaders: { Authorization: `Bearer ${token}` },
		forceNew: true,
		reconnection: false,
	});
	return new Promise((resolve, reject) => {
		socket.once('connect', () => resolve(socket));
		socket.once('connect_error', reject);
	});
}

/**
 * @param {string} url
 * @param {{ token: string }} user
 * @param {string} consultId
 * @returns {Promise<Socket>} A socket that has asked to join the consult's room.
 */
export async function joinConsult(url, user, consultId) {
	const socket = await connectSocket(url, user);
	await socket.emitWithAck('consult:join', { consultId });
	return socket;
}

/**
 * @param {Socket} socket
 * @param {string} eventName
 * @returns {object[]} Grows by one payload per event.
 */
export function recordEvents(socket, eventName) {
	const payloads = [];
	socket.on(eventName, (payload) => payloads.push(payload));
	return payloads;
}
