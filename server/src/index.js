import closeWithGrace from 'close-with-grace';

import { createApp } from './app.js';
import { createModelClient } from './assistant/modelClient.js';
import { parseConfig } from './config.js';
import { createPool } from './database/pool.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { loadPaymentGateway } from './payments/gateway.js';
import { createSocketServer } from './realtime/socketServer.js';
import { startServer } from './server.js';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const pool = createPool(config.DATABASE_URL, logger);
const dependencies = {
	config,
	logger,
	pool,
	paymentGateway: await loadPaymentGateway(config.PAYMENT_GATEWAY_MODULE),
	io: createSocketServer({ pool, logger }),
	mailer: createSmtpMailer(config),
	modelClient: createModelClient(config),
};
const server = await startServer(createApp(dependencies), dependencies);

closeWithGrace({ logger }, async ({ err: error }) => {
	if (error) logger.error({ error }, 'Uncaught exception');
	await server.stop();
});
