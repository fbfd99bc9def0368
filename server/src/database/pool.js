import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const { DATE, INT8, NUMERIC } = pg.types.builtins;

/** @typedef {pg.Pool | pg.PoolClient} Database */

function createTypeParsers() {
	const types = new pg.TypeOverrides();
	// By default DATE becomes a local `Date`, which shifts the day, and numbers become strings.
	types.setTypeParser(DATE, String);
	types.setTypeParser(INT8, Number);
	types.setTypeParser(NUMERIC, Number);
	return types;
}

/**
 * @param {string} databaseUrl
 * @param {import('pino').Logger} logger
 * @returns {pg.Pool}
 */
export function createPool(databaseUrl, logger) {
	const pool = new pg.Pool({
		connectionString: databaseUrl,
		connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
		types: createTypeParsers(),
	});
	// Without both listeners, a lost connection is an uncaught exception.
	const logConnectionError = (error) => logger.error({ error }, 'Database connection failed');
	pool.on('error', logConnectionError);
	pool.on('connect', (client) => client.on('error', logConnectionError));
	return pool;
}
