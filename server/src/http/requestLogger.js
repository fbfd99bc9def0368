/**
 * Logs the route template only: URLs, headers and addresses can identify a user.
 *
 * @param {import('pino').Logger} logger
 * @returns {import('express').RequestHandler}
 */
export function createRequestLogger(logger) {
	return (request, response, next) => {
		const startTime = performance.now();
		response.on('finish', () => {
			const entry = {
				method: request.method,
				route: request.openapi?.openApiRoute,
				status: response.statusCode,
				durationMs: Math.round(performance.now() - startTime),
			};
			logger.info(entry, 'Request completed');
		});
		next();
	};
}
