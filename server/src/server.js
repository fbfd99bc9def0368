import { once } from 'node:events';
import { createServer } from 'node:http';

import { registerConsultEvents } from './consults/socketEvents.js';
import { startWorker } from './jobs/worker.js';

/**
 * Starts the job worker, then serves HTTP and Socket.IO.
 *
 * @param {import('node:http').RequestListener} app
 * @param {import('./app.js').Dependencies} dependencies
 * @returns {Promise<{ port: number, stop: () => Promise<void> }>} `stop` waits for requests and
 *   jobs in progress, then closes the pool.
 */
export async function startServer(app, dependencies) {
	const { config, pool, logger, io } = dependencies;
	const worker = await startWorker(dependencies);
	const httpServer = createServer(app);
	registerConsultEvents(dependencies);
	io.attach(httpServer);
	await once(httpServer.listen(config.PORT), 'listening');
	const { port } = httpServer.address();
	logger.info({ port }, 'Server listening');

	async function stop() {
		// This also closes `httpServer`.
		await io.close();
		await worker.stop();
		await pool.end();
	}

	return { port, stop };
}
