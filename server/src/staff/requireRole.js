import { ApiError } from '../errors.js';

/**
 * @param {'doctor' | 'admin'} role
 * @returns {import('express').RequestHandler}
 */
export function requireRole(role) {
	return (request, response, next) => {
		if (request.user?.role !== role)
			throw new ApiError('forbidden', `The ${role} role is required`);
		next();
	};
}
