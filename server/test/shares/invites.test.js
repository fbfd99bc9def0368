import { describe, expect, it } from 'vitest';

import { runJobs } from '../support/jobs.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
	acceptInvite,
	buildShareFields,
	createActiveShare,
	createPendingShare,
	PERIOD,
	readShareRow,
} from '../support/shares.js';

const UNKNOWN_CODE = 'AAAABBBBCCCCDDDD';
const PUBLICATION = { version: 1, calendar: { period: PERIOD } };

const server = setUpTestServer();

async function expireInvite(share) {
	await server.pool.query('UPDATE shares SET invite_expires_at = now() WHERE id = $1', [share.id]);
	await runJobs(server, 'expireInvite');
}

function renewInvite({ owner, share }) {
	return owner.request.post(`/sync/shares/${share.id}/invite`).send(PUBLICATION);
}

async function getAcceptanceError(inviteCode) {
	const { body } = await acceptInvite(await server.createUser(), inviteCode);
	return body.error?.code;
}

describe('an invite code', () => {
	it('is not stored or logged', async () => {
		const { share, inviteCode } = await createActiveShare(server);

		const row = await readShareRow(server, share.id);

		expect(row.invite_hash).toMatch(/^[0-9a-f]{64}$/);
		expect(JSON.stringify([row, server.logLines])).not.toContain(inviteCode);
	});

	it('is valid for 7 days', async () => {
		const { share } = await createPendingShare(server);

		const row = await readShareRow(server, share.id);

		expect(row.invite_expires_at - row.created_at).toBe(604_800_000);
	});

	it('admits one of several concurrent viewers', async () => {
		const { inviteCode } = await createPendingShare(server);
		const viewers = await Promise.all([1, 2, 3, 4].map(() => server.createUser()));

		const responses = await Promise.all(viewers.map((viewer) => acceptInvite(viewer, inviteCode)));

		expect(responses.map(({ status }) => status).sort()).toEqual([201, 400, 400, 400]);
	});

	it('can be repeated by its viewer after a lost response', async () => {
		const { viewer, inviteCode } = await createActiveShare(server);

		await acceptInvite(viewer, inviteCode).expect(201);

		const { body } = await viewer.request.get('/shares');
		expect(body.shares).toHaveLength(1);
	});

	it('is refused for its own owner', async () => {
		const { owner, inviteCode } = await createPendingShare(server);

		const response = await acceptInvite(owner, inviteCode);

		expect(response.status).toBe(403);
	});

	it('is refused after the owner revokes it', async () => {
		const { owner, share, inviteCode } = await createPendingShare(server);

		await owner.request.delete(`/sync/shares/${share.id}`);

		expect(await getAcceptanceError(inviteCode)).toBe('invalid_code');
	});

	it('is refused for a viewer who stopped following', async () => {
		const { viewer, share, inviteCode } = await createActiveShare(server);
		await viewer.request.delete(`/shares/${share.id}`);

		const { body } = await acceptInvite(viewer, inviteCode);

		expect(body.error.code).toBe('invalid_code');
	});
});

describe('expiry', () => {
	it('invalidates the code', async () => {
		const { share, inviteCode } = await createPendingShare(server);

		await expireInvite(share);

		expect(await getAcceptanceError(inviteCode)).toBe('invalid_code');
	});

	it('deletes the dates of an unused invite', async () => {
		const { share } = await createPendingShare(server);

		await expireInvite(share);

		expect((await readShareRow(server, share.id)).calendar).toEqual({});
	});

	it('refuses new dates for an unused invite', async () => {
		const { owner, share } = await createPendingShare(server);
		await expireInvite(share);

		const { body } = await owner.request.put(`/sync/shares/${share.id}/calendar`).send(PUBLICATION);

		expect(body.error.code).toBe('invalid_status');
	});

	it('does not affect an accepted share', async () => {
		const { viewer, share } = await createActiveShare(server);

		await expireInvite(share);

		const { body } = await viewer.request.get(`/shares/${share.id}`);
		expect(body.calendar).toEqual({ period: PERIOD });
	});
});

describe('renewal', () => {
	it('invalidates the previous code', async () => {
		const pendingShare = await createPendingShare(server);

		await renewInvite(pendingShare).expect(200);

		expect(await getAcceptanceError(pendingShare.inviteCode)).toBe('invalid_code');
	});

	it('makes an expired share readable with the new code', async () => {
		const { owner, share } = await createPendingShare(server);
		const viewer = await server.createUser();
		await expireInvite(share);

		const renewal = await renewInvite({ owner, share });
		await acceptInvite(viewer, renewal.body.inviteCode);

		const { body } = await viewer.request.get(`/shares/${share.id}`);
		expect(body.calendar).toEqual({ period: PERIOD });
	});

	it('is refused once the invite is accepted', async () => {
		const { body } = await renewInvite(await createActiveShare(server));

		expect(body.error.code).toBe('invalid_status');
	});
});

describe('limits', () => {
	it('allows an owner 20 shares under concurrent requests', async () => {
		const owner = await server.createUser();

		const responses = await Promise.all(
			Array.from({ length: 22 }, () => owner.request.post('/sync/shares').send(buildShareFields())),
		);

		expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual([
			'limit_reached',
			'limit_reached',
		]);
	});

	it('allows a viewer 20 shares', async () => {
		const viewer = await server.createUser();
		const invites = await Promise.all(Array.from({ length: 21 }, () => createPendingShare(server)));

		const responses = await Promise.all(
			invites.map(({ inviteCode }) => acceptInvite(viewer, inviteCode)),
		);

		expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual(['limit_reached']);
	});

	it('allows a viewer 30 attempts an hour', async () => {
		const viewer = await server.createUser();
		await Promise.all(
			Array.from({ length: 30 }, () => acceptInvite(viewer, UNKNOWN_CODE).expect(400)),
		);

		const response = await acceptInvite(viewer, UNKNOWN_CODE);

		expect(response.status).toBe(429);
	});
});
