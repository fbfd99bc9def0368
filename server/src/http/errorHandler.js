import { ApiError } from '../errors.js';

const CODE_BY_LIBRARY_STATUS = {
	400: 'invalid_request',
	401: 'unauthorized',
	404: 'not_found',
	405: 'method_not_allowed',
	415: 'unsupported_media_type',
};

/** Maps the errors of body-parser and the OpenAPI validator; returns null for any other. */
function convertLibraryError(error) {
	if (error.type === 'entity.too.large') {
		return new ApiError('payload_too_large', `request/body exceeds ${error.limit} bytes`);
	}
	if (error.type === 'entity.parse.failed') {
		return new ApiError('invalid_request', 'request/body is not valid JSON');
	}
	// The validator's own message for this violation does not name the property.
	const violation = error.errors?.[0];
	if (violation?.errorCode === 'additionalProperties.openapi.validation') {
		return new ApiError('invalid_request', `request${violation.path} is not a known property`);
	}
	const code = CODE_BY_LIBRARY_STATUS[error.status];
	return code ? new ApiError(code, error.message) : null;
}

/**
 * Mounted before the routers, so that a status on a dependency's error is never sent to a client.
 *
 * @type {import('express').ErrorRequestHandler}
 */
export function convertRequestError(error, request, response, next) {
	next(error instanceof ApiError ? error : (convertLibraryError(error) ?? error));
}

/**
 * @param {import('pino').Logger} logger
 * @returns {import('express').ErrorRequestHandler}
 */
export function createErrorHandler(logger) {
	return (error, request, response, next) => {
		if (response.headersSent) return next(error);

		let apiError = error;
		if (!(error instanceof ApiError)) {
			logger.error({ error, route: request.openapi?.openApiRoute }, 'Request failed');
			apiError = new ApiError('internal_error', 'The server failed to process the request');
		}
		const { status, code, message, details } = apiError;
		response.status(status).json({ error: { code, message, details } });
	};
}
