import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/**
 * @param {string} databaseUrl
 * @param {string} databaseName
 * @returns {string} The URL of `databaseName` on the same server.
 */
export function replaceDatabaseName(databaseUrl, databaseName) {
	const url = new URL(databaseUrl);
	url.pathname = databaseName;
	return url.href;
}

function getDatabaseName(databaseUrl) {
	return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(databaseUrl, text, values) {
	const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
	await client.connect();
	try {
		return await client.query(text, values);
	} finally {
		await client.end();
	}
}

/**
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export async function createDatabaseIfMissing(databaseUrl) {
	const name = getDatabaseName(databaseUrl);
	const lookup = 'SELECT FROM pg_database WHERE datname = $1';
	const { rowCount } = await runMaintenanceQuery(databaseUrl, lookup, [name]);
	if (rowCount === 0) {
		await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
	}
}

/**
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export async function migrateDatabase(databaseUrl) {
	await runner({
		databaseUrl,
		dir: MIGRATIONS_DIRECTORY,
		direction: 'up',
		migrationsTable: 'pgmigrations',
		log: () => {},
	});
}

/**
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export async function dropDatabase(databaseUrl) {
	const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
	await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
