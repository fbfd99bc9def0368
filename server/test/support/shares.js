export const PERIOD = { dates: ['2026-06-01', '2026-06-02'], predictedDates: ['2026-06-29'] };
export const FERTILE = { dates: ['2026-06-14', '2026-06-15'], ovulationDates: ['2026-06-15'] };

/**
 * @param {object} [calendar]
 * @returns {{ label: string, parts: string[], calendar: object }} A share of every part of `calendar`.
 */
export function buildShareFields(calendar = { period: PERIOD }) {
	return { label: 'My partner', parts: Object.keys(calendar), calendar };
}

/**
 * @param {object} server A test server.
 * @param {object} [calendar]
 * @returns {Promise<{ owner: object, share: object, inviteCode: string }>} A new Local user's invite.
 */
export async function createPendingShare(server, calendar) {
	const owner = await server.createUser();
	const { body } = await owner.request
		.post('/sync/shares')
		.send(buildShareFields(calendar))
		.expect(201);
	return { owner, ...body };
}

/**
 * @param {object} viewer A test user.
 * @param {string} inviteCode
 * @returns {import('supertest').Test}
 */
export function acceptInvite(viewer, inviteCode) {
	return viewer.request.post('/shares').send({ inviteCode, label: 'Alex' });
}

/**
 * @param {object} server A test server.
 * @param {object} [calendar]
 * @returns {Promise<{ owner: object, viewer: object, share: object, inviteCode: string }>}
 */
export async function createActiveShare(server, calendar) {
	const pendingShare = await createPendingShare(server, calendar);
	const viewer = await server.createUser();
	await acceptInvite(viewer, pendingShare.inviteCode).expect(201);
	return { ...pendingShare, viewer };
}

/**
 * @param {object} server A test server.
 * @param {string} shareId
 * @returns {Promise<object | undefined>} The database row.
 */
export async function readShareRow(server, shareId) {
	const { rows } = await server.pool.query('SELECT * FROM shares WHERE id = $1', [shareId]);
	return rows[0];
}
