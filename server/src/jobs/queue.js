/** @typedef {import('../database/pool.js').Database} Database */

/**
 * A job runs at least once. One that throws is retried with exponential backoff.
 *
 * @param {Database} database Pass the transaction whose commit should start the job.
 * @param {string} taskName
 * @param {object} payload Identifiers only: jobs outlive deleted accounts.
 * @param {{ delaySeconds?: number, jobKey?: string, priority?: number }} [options] A `jobKey`
 *   replaces its pending job. Of the due jobs, the one with the lowest `priority` starts first.
 * @returns {Promise<void>}
 */
export async function enqueueJob(
	database,
	taskName,
	payload,
	{ delaySeconds = 0, jobKey, priority = 0 } = {},
) {
	await database.query(
		`SELECT graphile_worker.add_job(
			$1, $2::json, run_at => now() + make_interval(secs => $3), job_key => $4, priority => $5)`,
		[taskName, JSON.stringify(payload), delaySeconds, jobKey, priority],
	);
}

/**
 * @param {Database} database
 * @param {string} jobKey
 * @returns {Promise<void>}
 */
export async function removeJob(database, jobKey) {
	await database.query('SELECT graphile_worker.remove_job($1)', [jobKey]);
}

/**
 * Releases every job of each worker that has held one for longer than `lockTimeoutMs`.
 *
 * @param {Database} database
 * @param {number} lockTimeoutMs
 * @returns {Promise<void>}
 */
export async function unlockAbandonedJobs(database, lockTimeoutMs) {
	await database.query(
		`SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by]) FROM graphile_worker.jobs
		WHERE locked_at < now() - make_interval(secs => $1) GROUP BY locked_by`,
		[lockTimeoutMs / 1000],
	);
}
