/**
 * @param {import('../database/pool.js').Database} database The transaction of the action.
 * @param {{ actorId: string, action: string, subjectId: string }} event `action` has the form `order.ship`.
 * @returns {Promise<void>}
 */
export async function insertAuditEvent(database, { actorId, action, subjectId }) {
	await database.query(
		'INSERT INTO audit_events (actor_id, action, subject_id) VALUES ($1, $2, $3)',
		[actorId, action, subjectId],
	);
}
