import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect, it } from 'vitest';

import { devEnvironment } from '../dev/environment.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

it('exits with code 0 on SIGTERM', async () => {
	const env = {
		...devEnvironment,
		DATABASE_URL: server.config.DATABASE_URL,
		PORT: '0',
		LOG_LEVEL: 'info',
	};
	const child = spawn(process.execPath, ['src/index.js'], { env });
	const [firstLine] = await once(child.stdout, 'data');
	await fetch(`http://127.0.0.1:${JSON.parse(firstLine).port}/health`);

	child.kill('SIGTERM');

	expect(await once(child, 'exit')).toEqual([0, null]);
});
