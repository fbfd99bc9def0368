import cors from 'cors';
import express from 'express';

import { createApp } from '../src/app.js';
import { createModelClient } from '../src/assistant/modelClient.js';
import { parseConfig } from '../src/config.js';
import { createPool } from '../src/database/pool.js';
import { createLogger } from '../src/logger.js';
import { createSocketServer } from '../src/realtime/socketServer.js';
import { startServer } from '../src/server.js';
import { createDatabaseIfMissing, migrateDatabase } from './database.js';
import { devEnvironment } from './environment.js';
import { createFakeMailer } from './fakes/mailer.js';
import { createFakePaymentGateway } from './fakes/paymentGateway.js';
import { createDevRouter } from './routes.js';
import { seedDatabase } from './seeds/index.js';

const config = parseConfig(devEnvironment);

try {
	await createDatabaseIfMissing(config.DATABASE_URL);
} catch (error) {
	const reason = error.message || error.code;
	console.error(
		`API not started: cannot use PostgreSQL (${reason}). Start it or set DATABASE_URL.`,
	);
	process.exit(1);
}
await migrateDatabase(config.DATABASE_URL);

const logger = createLogger(config.LOG_LEVEL);
const pool = createPool(config.DATABASE_URL, logger);
await seedDatabase(pool);
const dependencies = {
	config,
	logger,
	pool,
	io: createSocketServer({ pool, logger }, { cors: { origin: true } }),
	mailer: createFakeMailer(({ to, text }) => console.log(`Mail to ${to}: ${text}`)),
	paymentGateway: await createFakePaymentGateway(pool),
	modelClient: createModelClient(config),
	validateResponses: true,
};

// The browser preview has another origin. Phones do not need CORS.
const app = express().use(cors(), createDevRouter(dependencies), createApp(dependencies));
const { port } = await startServer(app, dependencies);
console.log(`API listening on http://localhost:${port}`);
