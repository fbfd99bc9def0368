import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * @param {import('node:http').RequestListener} app
 * @param {import('./app.js').Dependencies} dependencies
 * @returns {Promise<{ port: number, stop: () => Promise<void> }>} `stop` waits for requests in
 *   progress, then closes the pool.
 */
export async function startServer(app, { config, pool, logger }) {
	const httpServer = createServer(app).listen(config.PORT);
	await once(httpServer, 'listening');
	const { port } = httpServer.address();
	logger.info({ port }, 'Server listening');

	async function stop() {
		await once(httpServer.close(), 'close');
		await pool.end();
	}

	return { port, stop };
}
