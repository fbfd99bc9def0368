import { setTimeout } from 'node:timers/promises';

import { runOnce } from 'graphile-worker';

import { getWorkerOptions } from '../../src/jobs/worker.js';

const POLL_INTERVAL_MS = 20;

async function hasDueJobs(pool) {
	const { rowCount } = await pool.query(
		'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)',
	);
	return rowCount > 0;
}

/**
 * @param {{ pool: import('pg').Pool }} server
 * @param {string} taskName
 * @returns {Promise<void>}
 */
export async function makeJobsDue({ pool }, taskName) {
	await pool.query(
		`SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
		FROM graphile_worker.jobs WHERE task_identifier = $1`,
		[taskName],
	);
}

/**
 * Runs every job that is due, and the jobs that those enqueue without a delay.
 *
 * @param {import('../../src/app.js').Dependencies} server
 * @param {string} [delayedTaskName] Jobs of this task are made due first.
 * @returns {Promise<void>}
 */
export async function runJobs(server, delayedTaskName) {
	if (delayedTaskName) await makeJobsDue(server, delayedTaskName);
	// The server's own worker may have taken a job first.
	while (await hasDueJobs(server.pool)) {
		await runOnce(getWorkerOptions(server));
		await setTimeout(POLL_INTERVAL_MS);
	}
}
