import { expect, it } from 'vitest';

import { PRODUCTION_ENTRY, startServerProcess } from './support/serverProcess.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

it('exits with code 0 on SIGTERM', async () => {
	const { DATABASE_URL } = server.config;
	const serverProcess = await startServerProcess(PRODUCTION_ENTRY, { DATABASE_URL });
	await fetch(`${serverProcess.url}/health`);

	const exitCode = await serverProcess.stop('SIGTERM');

	expect(exitCode).toBe(0);
});
