import { fileURLToPath } from 'node:url';

import OpenApiValidator from 'express-openapi-validator';

import { ApiError } from '../errors.js';

export const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));
const MAX_NESTING_DEPTH = 16;

/**
 * Refuses the strings that JSON can carry but PostgreSQL cannot store.
 *
 * @param {unknown} value Parsed JSON.
 * @param {string} path The location of `value`, for the error message.
 * @param {number} [depth]
 * @throws {ApiError}
 */
export function assertStorableText(value, path, depth = 0) {
	if (depth > MAX_NESTING_DEPTH) {
		throw new ApiError('invalid_request', `${path} exceeds ${MAX_NESTING_DEPTH} nesting levels`);
	}
	if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
		throw new ApiError('invalid_request', `${path} must not contain NUL or a lone surrogate`);
	}
	if (typeof value === 'object' && value !== null) {
		for (const [key, child] of Object.entries(value)) {
			assertStorableText(key, path);
			assertStorableText(child, `${path}/${key}`, depth + 1);
		}
	}
}

function validateRequestText(request, response, next) {
	assertStorableText(request.body, 'request/body');
	assertStorableText(request.query, 'request/query');
	next();
}

/**
 * Enforces openapi.yaml, including which operations require `request.user`.
 *
 * @param {{ validateResponses: boolean }} options
 * @returns {import('express').RequestHandler[]}
 */
export function createValidators({ validateResponses }) {
	const contractValidators = OpenApiValidator.middleware({
		apiSpec: OPENAPI_PATH,
		// The default mode accepts dates such as 2026-02-30.
		ajvFormats: { mode: 'full' },
		// The default mode rewrites a repeated $ref into a pointer that the validator refuses.
		$refParser: { mode: 'dereference' },
		fileUploader: false,
		validateResponses,
		validateSecurity: { handlers: { bearerAuth: (request) => request.user !== null } },
	});
	return [...contractValidators, validateRequestText];
}
