/** @typedef {import('../database/pool.js').Database} Database */

/**
 * A job runs at least once. One that throws is retried with exponential backoff.
 *
 * @param {Database} database Pass the transaction whose commit should start the job.
 * @param {string} taskName
 * @param {object} payload Identifiers only: jobs outlive deleted accounts.
 * @param {{ delaySeconds?: number, jobKey?: string }} [options] A `jobKey` replaces its pending job.
 * @returns {Promise<void>}
 */
export async function enqueueJob(database, taskName, payload, { delaySeconds = 0, jobKey } = {}) {
	await database.query(
		`SELECT graphile_worker.add_job(
			$1, $2::json, run_at => now() + make_interval(secs => $3), job_key => $4)`,
		[taskName, JSON.stringify(payload), delaySeconds, jobKey],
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
