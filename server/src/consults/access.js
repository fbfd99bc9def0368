import { ApiError } from '../errors.js';
import { findConsult } from './repository.js';

/** @typedef {import('./repository.js').Consult} Consult */

/**
 * A consult that the user may not access is reported as missing, so that ids reveal nothing.
 *
 * @param {boolean} isPermitted
 * @throws {ApiError} `not_found`
 */
export function assertConsultAccess(isPermitted) {
	if (!isPermitted) throw new ApiError('not_found', 'No consult matches consultId');
}

/**
 * @param {Consult} consult
 * @param {...Consult['status']} expectedStatuses
 * @throws {ApiError} `invalid_status`
 */
export function assertStatus({ status }, ...expectedStatuses) {
	if (expectedStatuses.includes(status)) return;
	const message = `Consult status is ${status}; expected ${expectedStatuses.join(' or ')}`;
	throw new ApiError('invalid_status', message);
}

/**
 * @param {import('../database/pool.js').Database} database
 * @param {{ consultId: string, userId: string }} ids
 * @returns {Promise<Consult>} Rejects unless the user is its patient or its assigned doctor.
 */
export async function getParticipantConsult(database, { consultId, userId }) {
	const consult = await findConsult(database, consultId);
	assertConsultAccess(consult?.userId === userId || consult?.doctorId === userId);
	return consult;
}
