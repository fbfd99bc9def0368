import { describe, expect, it } from 'vitest';

import { createPopulatedUser } from '../support/populatedUser.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

describe('GET /me/export', () => {
	const server = setUpTestServer();

	it('returns what only the server holds', async () => {
		const { user } = await createPopulatedUser(server);

		const { body } = await user.request.get('/me/export');

		expect(body).toMatchObject({
			account: { id: user.id },
			consults: [{ messages: [{ text: 'Hello' }] }],
			orders: [{ status: 'paid' }],
			shares: [{ role: 'owner' }, { role: 'viewer' }],
		});
	});

	it("returns nothing of another user's", async () => {
		await createPopulatedUser(server);
		const otherUser = await server.createUser();

		const { body } = await otherUser.request.get('/me/export');

		expect(body).toMatchObject({ consults: [], orders: [], shares: [] });
	});
});
