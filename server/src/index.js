import closeWithGrace from 'close-with-grace';

import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { createPool } from './database/pool.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const dependencies = { config, logger, pool: createPool(config.DATABASE_URL, logger) };
const server = await startServer(createApp(dependencies), dependencies);

closeWithGrace({ logger }, async ({ err: error }) => {
	if (error) logger.error({ error }, 'Uncaught exception');
	await server.stop();
});
