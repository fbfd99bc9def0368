import supertest from 'supertest';

import { dropDatabase } from '../../dev/database.js';
import { devEnvironment } from '../../dev/environment.js';
import { createFakeMailer } from '../../dev/fakes/mailer.js';
import { createFakePaymentGateway } from '../../dev/fakes/paymentGateway.js';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logger.js';
import { createSocketServer } from '../../src/realtime/socketServer.js';
import { startServer } from '../../src/server.js';
import { createTemporaryDatabase } from './database.js';
import { createUser } from './users.js';

/**
 * Starts the real server on a free port and a new, migrated database.
 *
 * @param {object} [options] Other properties replace the dependency of the same name.
 * @param {Record<string, string>} [options.environment]
 * @returns {Promise<object>} The dependencies, with `url`, `request`, `logLines`, `createUser`
 *   and `stop`.
 */
export async function startTestServer({ environment, ...overrides } = {}) {
	const databaseUrl = await createTemporaryDatabase();
	const config = parseConfig({
		...devEnvironment,
		DATABASE_URL: databaseUrl,
		PORT: '0',
		...environment,
	});
	const logLines = [];
	const logger = createLogger('info', { write: (line) => logLines.push(line) });
	const pool = createPool(databaseUrl, logger);
	const dependencies = {
		config,
		logger,
		pool,
		io: createSocketServer({ pool, logger }),
		mailer: createFakeMailer(),
		paymentGateway: await createFakePaymentGateway(pool),
		modelClient: null,
		validateResponses: true,
		...overrides,
	};
	const server = await startServer(createApp(dependencies), dependencies);
	const url = `http://127.0.0.1:${server.port}`;

	async function stop() {
		await server.stop();
		await dropDatabase(databaseUrl);
	}

	return {
		...dependencies,
		url,
		request: supertest(url),
		logLines,
		createUser: (fields) => createUser({ pool, url }, fields),
		stop,
	};
}
