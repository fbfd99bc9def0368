import { describe, expect, it } from 'vitest';

import { exportShares } from '../../src/shares/accountData.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
	buildShareFields,
	createActiveShare,
	FERTILE,
	PERIOD,
	readShareRow,
} from '../support/shares.js';

const BOTH_PARTS = { period: PERIOD, fertile: FERTILE };
const LATER_PERIOD = { dates: ['2026-06-30'], predictedDates: [] };

const server = setUpTestServer();

function publishCalendar({ owner, share }, calendar) {
	return owner.request
		.put(`/sync/shares/${share.id}/calendar`)
		.send({ version: share.version, calendar });
}

function editShare({ owner, share }, calendar) {
	return owner.request
		.put(`/sync/shares/${share.id}`)
		.send({ ...buildShareFields(calendar), version: share.version });
}

async function fetchView({ viewer, share }) {
	const { body } = await viewer.request.get(`/shares/${share.id}`);
	return body;
}

describe("a viewer's response", () => {
	it("holds only the chosen parts and the viewer's own label", async () => {
		const activeShare = await createActiveShare(server);

		expect(await fetchView(activeShare)).toEqual({
			label: 'Alex',
			calendar: { period: PERIOD },
			publishedAt: expect.any(String),
		});
	});

	it('holds the latest published dates', async () => {
		const activeShare = await createActiveShare(server);

		await publishCalendar(activeShare, { period: LATER_PERIOD });

		expect((await fetchView(activeShare)).calendar).toEqual({ period: LATER_PERIOD });
	});

	it.each([
		{ period: PERIOD, isTimeChanged: false },
		{ period: LATER_PERIOD, isTimeChanged: true },
	])(
		'has a new publishedAt only for new dates: $isTimeChanged',
		async ({ period, isTimeChanged }) => {
			const activeShare = await createActiveShare(server);
			await server.pool.query(`UPDATE shares SET published_at = '2020-01-01T00:00Z'`);

			await publishCalendar(activeShare, { period }).expect(204);

			const { publishedAt } = await fetchView(activeShare);
			expect(publishedAt !== '2020-01-01T00:00:00.000Z').toBe(isTimeChanged);
		},
	);
});

describe('the parts of a share', () => {
	it('limit what can be published', async () => {
		const activeShare = await createActiveShare(server);

		await publishCalendar(activeShare, BOTH_PARTS).expect(400);

		expect((await fetchView(activeShare)).calendar).toEqual({ period: PERIOD });
	});

	it('lose their stored dates when removed', async () => {
		const activeShare = await createActiveShare(server, BOTH_PARTS);

		await editShare(activeShare, { period: PERIOD });

		expect((await readShareRow(server, activeShare.share.id)).calendar).toEqual({ period: PERIOD });
	});

	it('can be extended by an edit of the current version', async () => {
		const activeShare = await createActiveShare(server);

		await editShare(activeShare, BOTH_PARTS);

		expect((await fetchView(activeShare)).calendar).toEqual(BOTH_PARTS);
	});
});

describe.each([
	['edit', editShare],
	['publication', publishCalendar],
])('a stale %s', (name, sendWrite) => {
	it('cannot restore a removed part', async () => {
		const activeShare = await createActiveShare(server, BOTH_PARTS);
		await editShare(activeShare, { period: PERIOD });

		await sendWrite(activeShare, BOTH_PARTS).expect(409);

		expect((await fetchView(activeShare)).calendar).toEqual({ period: PERIOD });
	});

	it('cannot restore a revoked share', async () => {
		const activeShare = await createActiveShare(server);
		await activeShare.owner.request.delete(`/sync/shares/${activeShare.share.id}`);

		await sendWrite(activeShare, { period: PERIOD }).expect(410);

		expect((await fetchView(activeShare)).error.code).toBe('share_revoked');
	});

	it('cannot store dates after the viewer stopped following', async () => {
		const activeShare = await createActiveShare(server);
		await activeShare.viewer.request.delete(`/shares/${activeShare.share.id}`);

		await sendWrite(activeShare, { period: PERIOD }).expect(410);

		expect((await readShareRow(server, activeShare.share.id)).calendar).toEqual({});
	});
});

describe('a malformed share', () => {
	it.each([
		['label', { label: ' ' }],
		['label', { label: 'a'.repeat(41) }],
		['label', { label: 'a\0' }],
		['parts', { parts: [] }],
		['parts', { parts: ['period', 'period'] }],
		['parts', { parts: ['notes'] }],
		['calendar', { calendar: {} }],
		['calendar', { calendar: null }],
		['calendar', { calendar: BOTH_PARTS }],
		['notes', { calendar: { period: { ...PERIOD, notes: 'text' } } }],
		['dates', { calendar: { period: { ...PERIOD, dates: ['2026-02-30'] } } }],
		['dates', { calendar: { period: { ...PERIOD, dates: Array(601).fill('2026-06-01') } } }],
		['mood', { parts: ['moods'], calendar: { moods: [{ date: '2026-06-01', mood: 'text' }] } }],
		['status', { status: 'active' }],
	])('is refused with a message that names %s (%#)', async (fieldName, overrides) => {
		const owner = await server.createUser();

		const response = await owner.request
			.post('/sync/shares')
			.send({ ...buildShareFields(), ...overrides });

		expect(response.status).toBe(400);
		expect(response.body.error.message).toContain(fieldName);
	});

	it.each(['/sync/shares/1', '/shares/1'])('is refused at the path %s', async (path) => {
		const user = await server.createUser();

		const response = await user.request.delete(path);

		expect(response.status).toBe(400);
		expect(response.body.error.message).toContain('shareId');
	});
});

describe('exportShares', () => {
	it("includes the owner's published dates", async () => {
		const { owner } = await createActiveShare(server);

		expect(await exportShares(server.pool, owner.id)).toMatchObject([
			{ role: 'owner', label: 'My partner', calendar: { period: PERIOD } },
		]);
	});

	it("omits the owner's dates for a viewer", async () => {
		const { viewer, share } = await createActiveShare(server);

		expect(await exportShares(server.pool, viewer.id)).toEqual([
			{ role: 'viewer', id: share.id, label: 'Alex', status: 'active', parts: ['period'] },
		]);
	});
});
