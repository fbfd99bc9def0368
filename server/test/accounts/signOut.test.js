import { once } from 'node:events';

import { describe, expect, it } from 'vitest';

import { issueToken } from '../../src/accounts/service.js';
import { createEmailAddress } from '../support/emailCodes.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { connectSocket } from '../support/sockets.js';

describe('POST /auth/sign-out', () => {
	const server = setUpTestServer();
	const createEmailUser = () => server.createUser({ email: createEmailAddress() });

	it('revokes the token', async () => {
		const user = await createEmailUser();

		await user.request.post('/auth/sign-out');

		const response = await user.request.get('/me');
		expect(response.status).toBe(401);
	});

	it("keeps the token of the account's other phone", async () => {
		const user = await createEmailUser();
		const otherToken = await issueToken(server.pool, user.id);

		await user.request.post('/auth/sign-out');

		const response = await server.request.get('/me').auth(otherToken, { type: 'bearer' });
		expect(response.status).toBe(200);
	});

	it("closes the token's sockets", async () => {
		const user = await createEmailUser();
		const disconnection = once(await connectSocket(server.url, user), 'disconnect');

		await user.request.post('/auth/sign-out');

		expect(await disconnection).toContain('io server disconnect');
	});

	it('refuses an anonymous account', async () => {
		const user = await server.createUser();

		const { body } = await user.request.post('/auth/sign-out');

		expect(body.error.code).toBe('invalid_status');
	});
});
