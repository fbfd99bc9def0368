import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer.js';
import { buildShareFields, createActiveShare, PERIOD, readShareRow } from '../support/shares.js';

const PUBLICATION = { version: 1, calendar: { period: PERIOD } };

const server = setUpTestServer();

describe('another user', () => {
	it.each([
		['put', '', { ...buildShareFields(), version: 1 }],
		['put', '/calendar', PUBLICATION],
		['post', '/invite', PUBLICATION],
		['delete', '', undefined],
	])('cannot %s /sync/shares/{shareId}%s, even as its viewer', async (method, suffix, body) => {
		const { viewer, share } = await createActiveShare(server);

		const response = await viewer.request[method](`/sync/shares/${share.id}${suffix}`).send(body);

		expect(response.status).toBe(403);
	});

	it('cannot read the calendar', async () => {
		const { share } = await createActiveShare(server);
		const { viewer: otherViewer } = await createActiveShare(server);

		const response = await otherViewer.request.get(`/shares/${share.id}`);

		expect(response.status).toBe(404);
	});

	it("cannot end the viewer's access", async () => {
		const { share } = await createActiveShare(server);
		const otherUser = await server.createUser();

		await otherUser.request.delete(`/shares/${share.id}`).expect(404);

		expect((await readShareRow(server, share.id)).status).toBe('active');
	});

	it.each(['/sync/shares', '/shares'])('does not see the share in %s', async (path) => {
		await createActiveShare(server);
		const otherUser = await server.createUser();

		const { body } = await otherUser.request.get(path);

		expect(body).toEqual({ shares: [] });
	});
});

describe('revocation', () => {
	async function createRevokedShare() {
		const activeShare = await createActiveShare(server);
		await activeShare.owner.request.delete(`/sync/shares/${activeShare.share.id}`).expect(204);
		return activeShare;
	}

	it('ends access at the next fetch', async () => {
		const { viewer, share } = await createRevokedShare();

		const response = await viewer.request.get(`/shares/${share.id}`);

		expect(response.status).toBe(410);
	});

	it("shows in the viewer's list", async () => {
		const { viewer, share } = await createRevokedShare();

		const { body } = await viewer.request.get('/shares');

		expect(body.shares).toEqual([{ id: share.id, label: 'Alex', status: 'revoked', parts: [] }]);
	});

	it('deletes the row with its dates', async () => {
		const { share } = await createRevokedShare();

		expect(await readShareRow(server, share.id)).toBeUndefined();
	});

	it('can be repeated after a lost response', async () => {
		const { owner, share } = await createRevokedShare();

		const response = await owner.request.delete(`/sync/shares/${share.id}`);

		expect(response.status).toBe(204);
	});

	it('lets the viewer remove the entry', async () => {
		const { viewer, share } = await createRevokedShare();

		await viewer.request.delete(`/shares/${share.id}`);

		const { body } = await viewer.request.get('/shares');
		expect(body.shares).toEqual([]);
	});

	it("by the viewer shows in the owner's list", async () => {
		const { owner, viewer, share } = await createActiveShare(server);

		await viewer.request.delete(`/shares/${share.id}`);

		const { body } = await owner.request.get('/sync/shares');
		expect(body.shares).toMatchObject([{ label: 'My partner', status: 'revoked' }]);
	});
});

describe('account deletion', () => {
	const deleteUser = (user) => server.pool.query('DELETE FROM users WHERE id = $1', [user.id]);

	it.each(['owner', 'viewer'])('by the %s deletes the dates', async (role) => {
		const activeShare = await createActiveShare(server);

		await deleteUser(activeShare[role]);

		expect(await readShareRow(server, activeShare.share.id)).toBeUndefined();
	});

	it('by the owner looks like a revocation to the viewer', async () => {
		const { owner, viewer, share } = await createActiveShare(server);

		await deleteUser(owner);

		const response = await viewer.request.get(`/shares/${share.id}`);
		expect(response.status).toBe(410);
	});
});
