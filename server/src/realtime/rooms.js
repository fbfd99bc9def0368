export const DOCTORS_ROOM = 'doctors';

/**
 * @param {string} userId
 * @returns {string} The room of all the user's sockets.
 */
export function getUserRoom(userId) {
	return `user:${userId}`;
}

/**
 * @param {string} tokenHash
 * @returns {string} The room of the sockets that one token opened.
 */
export function getTokenRoom(tokenHash) {
	return `token:${tokenHash}`;
}

/**
 * @param {string} consultId
 * @returns {string}
 */
export function getConsultRoom(consultId) {
	return `consult:${consultId}`;
}

/**
 * Emits health data to a consult's room. Former doctors are excluded from each broadcast, because a
 * command to leave the room could be lost between processes.
 *
 * @param {import('socket.io').Server} io
 * @param {{ id: string, formerDoctorIds: string[] }} consult
 * @param {string} eventName
 * @param {object} payload
 */
export function emitToParticipants(io, { id, formerDoctorIds }, eventName, payload) {
	io.to(getConsultRoom(id)).except(formerDoctorIds.map(getUserRoom)).emit(eventName, payload);
}
