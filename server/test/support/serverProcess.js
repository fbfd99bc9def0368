import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { devEnvironment } from '../../dev/environment.js';

export const PRODUCTION_ENTRY = new URL('../../src/index.js', import.meta.url);

/**
 * @typedef {object} ServerProcess
 * @property {string} url
 * @property {number} pid
 * @property {(signal?: string) => Promise<number | null>} stop Resolves with the exit code.
 */

async function readPort(child) {
	for await (const line of createInterface({ input: child.stdout })) {
		const { port } = JSON.parse(line);
		if (port) return port;
	}
	throw new Error(`${child.spawnargs[1]} exited before it logged a port`);
}

/**
 * @param {URL} entryUrl A server that logs JSON lines, one of which holds its `port`.
 * @param {Record<string, string>} environment
 * @returns {Promise<ServerProcess>}
 */
export async function startServerProcess(entryUrl, environment) {
	const child = spawn(process.execPath, [fileURLToPath(entryUrl)], {
		env: {
			...devEnvironment,
			NODE_ENV: 'production',
			PORT: '0',
			LOG_LEVEL: 'info',
			...environment,
		},
		stdio: ['ignore', 'pipe', 'inherit'],
	});
	const exit = once(child, 'exit');
	const port = await readPort(child);
	// The request log is discarded, since a full pipe would block the server.
	child.stdout.resume();

	async function stop(signal = 'SIGTERM') {
		child.kill(signal);
		const [exitCode] = await exit;
		return exitCode;
	}

	return { url: `http://127.0.0.1:${port}`, pid: child.pid, stop };
}
