import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { API_PORT } from '@/e2e/support/addresses';

const SERVER_ENTRY = 'server/dev/e2e.js';

async function waitUntilListening(child) {
	for await (const line of createInterface({ input: child.stdout })) {
		if (line.startsWith('API listening')) return;
	}
	throw new Error(`${SERVER_ENTRY} exited before it was listening`);
}

/**
 * Runs the real server, as a child process on an emptied database, for the enclosing file.
 *
 * @param {number} portOffset Added to `API_PORT`. Each file needs its own, as files run in parallel.
 * @returns {string} The server's URL.
 */
export function setUpApiServer(portOffset) {
	const port = API_PORT + portOffset;
	let child;
	let exit;

	beforeAll(async () => {
		child = spawn(process.execPath, [SERVER_ENTRY], {
			env: { ...process.env, PORT: String(port) },
			stdio: ['ignore', 'pipe', 'inherit'],
		});
		exit = once(child, 'exit');
		await waitUntilListening(child);
		child.stdout.resume();
	});
	afterAll(async () => {
		child.kill();
		await exit;
	});

	return `http://127.0.0.1:${port}`;
}
