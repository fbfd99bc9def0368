import { Logger, run } from 'graphile-worker';

import { createAccountTasks } from '../accounts/tasks.js';
import { createConsultTasks } from '../consults/tasks.js';
import { createOrderTasks } from '../orders/tasks.js';
import { createPaymentTasks } from '../payments/tasks.js';
import { createShareTasks } from '../shares/tasks.js';
import { unlockAbandonedJobs } from './queue.js';

const CONCURRENCY = 4;
const RECOVERY_INTERVAL_MS = 5000;
// A job makes at most one gateway call. One that is locked for this much longer than that call may
// take has lost its worker; graphile-worker itself would wait for 4 hours.
const LOCK_TIMEOUT_MARGIN_MS = 30_000;

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {import('graphile-worker').RunnerOptions}
 */
export function getWorkerOptions(dependencies) {
	const { pool, logger } = dependencies;

	// The library's messages quote error text, which can hold an address or a row value.
	const createLogFunction = (scope) => (level, message, metadata) => {
		if (level === 'error')
			logger.error({ error: metadata?.error, task: scope.taskIdentifier }, 'Job worker error');
	};

	return {
		pgPool: pool,
		concurrency: CONCURRENCY,
		noHandleSignals: true,
		logger: new Logger(createLogFunction),
		// With batching, a failure to record a job's outcome emits `pool:fatalError`. Without it, that
		// failure is an unhandled rejection, which ends the process.
		preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
		taskList: {
			...createAccountTasks(dependencies),
			...createConsultTasks(dependencies),
			...createOrderTasks(dependencies),
			...createPaymentTasks(dependencies),
			...createShareTasks(dependencies),
		},
	};
}

/**
 * Migrates the job schema and runs jobs. It periodically releases abandoned jobs, and replaces a
 * runner that a database outage has stopped.
 *
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Promise<{ stop: () => Promise<void> }>} `stop` waits for the jobs in progress.
 */
export async function startWorker(dependencies) {
	const { config, pool, logger } = dependencies;
	const logRecoveryError = (error) => logger.error({ error }, 'Job recovery failed');
	let activeRunner = null;
	let pendingRecovery = null;

	async function startRunner() {
		const runner = await run(getWorkerOptions(dependencies));
		runner.events.once('pool:fatalError', () => {
			activeRunner = null;
			runner.stop().catch(logRecoveryError);
		});
		activeRunner = runner;
	}

	async function recoverJobs() {
		try {
			await unlockAbandonedJobs(pool, config.PAYMENT_TIMEOUT_MS + LOCK_TIMEOUT_MARGIN_MS);
			if (!activeRunner) await startRunner();
		} catch (error) {
			logRecoveryError(error);
		} finally {
			pendingRecovery = null;
		}
	}

	await startRunner();
	const recoveryTimer = setInterval(() => {
		pendingRecovery ??= recoverJobs();
	}, RECOVERY_INTERVAL_MS);

	async function stop() {
		clearInterval(recoveryTimer);
		await pendingRecovery;
		await activeRunner?.stop();
	}

	return { stop };
}
