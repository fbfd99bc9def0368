import pino from 'pino';

/** Omits `message` and `detail`: PostgreSQL and SMTP errors quote row values and addresses. */
function serializeError(error) {
	return {
		type: error.constructor.name,
		code: error.code,
		constraint: error.constraint,
		frames: error.stack?.split('\n').filter((line) => /^\s+at .+:\d+:\d+\)?$/.test(line)),
	};
}

/**
 * @param {string} level
 * @param {import('pino').DestinationStream} [destination] Standard output by default.
 * @returns {import('pino').Logger} Log errors as `logger.error({ error }, 'message')`.
 */
export function createLogger(level, destination) {
	return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
