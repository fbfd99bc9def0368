import { Server } from 'socket.io';

import { authenticateUser, parseBearerToken } from '../accounts/authentication.js';
import { hashToken } from '../hashing.js';
import { createSocketAdapter } from './adapter.js';
import { DOCTORS_ROOM, getTokenRoom, getUserRoom } from './rooms.js';

const MAX_PACKET_BYTES = 32_000;

/**
 * Creates the Socket.IO server, which `startServer` attaches. Each socket has `data.user`.
 *
 * @param {Pick<import('../app.js').Dependencies, 'pool' | 'logger'>} dependencies
 * @param {Partial<import('socket.io').ServerOptions>} [options]
 * @returns {Server}
 */
export function createSocketServer({ pool, logger }, options) {
	const io = new Server({
		serveClient: false,
		maxHttpBufferSize: MAX_PACKET_BYTES,
		adapter: createSocketAdapter({ pool, logger }),
		...options,
	});

	io.use(async (socket, next) => {
		try {
			socket.data.user = await authenticateUser(pool, socket.handshake.headers.authorization);
			next(socket.data.user ? undefined : new Error('unauthorized'));
		} catch (error) {
			logger.error({ error }, 'Socket authentication failed');
			next(new Error('internal_error'));
		}
	});
	io.on('connection', (socket) => {
		const { id, role } = socket.data.user;
		const tokenHash = hashToken(parseBearerToken(socket.handshake.headers.authorization));
		socket.join([getUserRoom(id), getTokenRoom(tokenHash)]);
		if (role === 'doctor') socket.join(DOCTORS_ROOM);
	});
	return io;
}

/**
 * Closes the user's sockets on every process.
 *
 * @param {Server} io
 * @param {string} userId
 */
export function disconnectUser(io, userId) {
	io.in(getUserRoom(userId)).disconnectSockets(true);
}

/**
 * Closes the sockets that one token opened, on every process.
 *
 * @param {Server} io
 * @param {string} tokenHash
 */
export function disconnectToken(io, tokenHash) {
	io.in(getTokenRoom(tokenHash)).disconnectSockets(true);
}
