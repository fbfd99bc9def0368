import { afterAll, beforeAll } from 'vitest';

import { startTestServer } from './testServer.js';

/**
 * Runs one server for the enclosing file or `describe` block.
 *
 * @param {Parameters<typeof startTestServer>[0]} [options]
 * @returns {Awaited<ReturnType<typeof startTestServer>>} Populated before the first test.
 */
export function setUpTestServer(options) {
	const server = {};
	beforeAll(async () => {
		Object.assign(server, await startTestServer(options));
	});
	afterAll(() => server.stop());
	return server;
}
