import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer.js';

describe('POST /auth/anonymous', () => {
	const server = setUpTestServer();

	it('returns a token for a new anonymous account', async () => {
		const { body } = await server.request.post('/auth/anonymous');

		const response = await server.request.get('/me').auth(body.token, { type: 'bearer' });

		expect(response.body).toMatchObject({ id: body.userId, isAnonymous: true, email: null });
	});

	it('does not store the token itself', async () => {
		const { body } = await server.request.post('/auth/anonymous');

		const { rows } = await server.pool.query('SELECT * FROM access_tokens WHERE user_id = $1', [
			body.userId,
		]);

		expect(rows).toHaveLength(1);
		expect(JSON.stringify(rows)).not.toContain(body.token);
	});

	it('does not store the client address', async () => {
		await server.request.post('/auth/anonymous');

		const { rows } = await server.pool.query('SELECT key FROM rate_limits');

		expect(rows).toEqual([{ key: expect.stringMatching(/^sign_up:[0-9a-f]{64}$/) }]);
	});
});

describe('with SIGN_UPS_PER_HOUR=1', () => {
	const server = setUpTestServer({ environment: { SIGN_UPS_PER_HOUR: '1' } });

	it('refuses a second account from the same client', async () => {
		await server.request.post('/auth/anonymous');

		const response = await server.request.post('/auth/anonymous');

		expect(response.status).toBe(429);
	});
});
