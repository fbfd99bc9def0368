import { Logger, run } from 'graphile-worker';

import { createAccountTasks } from '../accounts/tasks.js';
import { createConsultTasks } from '../consults/tasks.js';
import { createOrderTasks } from '../orders/tasks.js';
import { createPaymentTasks } from '../payments/tasks.js';
import { createShareTasks } from '../shares/tasks.js';

const CONCURRENCY = 4;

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
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Promise<import('graphile-worker').Runner>} It has migrated its own schema.
 */
export function startWorker(dependencies) {
	return run(getWorkerOptions(dependencies));
}
