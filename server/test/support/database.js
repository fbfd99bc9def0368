import { randomUUID } from 'node:crypto';

import {
	createDatabaseIfMissing,
	migrateDatabase,
	replaceDatabaseName,
} from '../../dev/database.js';
import { devEnvironment } from '../../dev/environment.js';

/**
 * @param {string} [postgresUrl] Names the PostgreSQL server; its database name is ignored.
 * @returns {Promise<string>} The URL of a new, migrated database, which the caller drops.
 */
export async function createTemporaryDatabase(postgresUrl = devEnvironment.DATABASE_URL) {
	const databaseName = `sorrel_test_${randomUUID().replaceAll('-', '')}`;
	const databaseUrl = replaceDatabaseName(postgresUrl, databaseName);
	await createDatabaseIfMissing(databaseUrl);
	await migrateDatabase(databaseUrl);
	return databaseUrl;
}
