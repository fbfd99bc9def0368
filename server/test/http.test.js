import { describe, expect, it, vi } from 'vitest';

import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

function failQueries(sqlFragment, message) {
	const runQuery = server.pool.query.bind(server.pool);
	vi.spyOn(server.pool, 'query').mockImplementation((query, values) =>
		(query.text ?? query).includes(sqlFragment)
			? Promise.reject(new Error(message))
			: runQuery(query, values),
	);
}

function postJson(body) {
	return server.request.post('/auth/anonymous').type('json').send(body);
}

describe('GET /health', () => {
	it('reports a reachable database', async () => {
		const response = await server.request.get('/health');

		expect(response.body).toEqual({ status: 'ok' });
	});

	it('answers 503 when the database fails', async () => {
		failQueries('SELECT 1', 'connection refused');

		const response = await server.request.get('/health');

		expect(response.status).toBe(503);
	});
});

describe('authentication', () => {
	it('refuses a missing token', async () => {
		const response = await server.request.get('/me');

		expect(response.status).toBe(401);
	});

	it('refuses an unknown token', async () => {
		const response = await server.request.get('/me').auth('unknown', { type: 'bearer' });

		expect(response.status).toBe(401);
	});

	it('answers 500, not 401, when the token lookup fails', async () => {
		const user = await server.createUser();
		failQueries('access_tokens', 'connection refused');

		const response = await user.request.get('/me');

		expect(response.status).toBe(500);
	});
});

describe('error format', () => {
	it.each(['/unknown', '/'])('reports the unknown path %s', async (path) => {
		const response = await server.request.get(path);

		expect(response.body.error.code).toBe('not_found');
	});

	it.each([
		['malformed JSON', '{"a":', 'request/body is not valid JSON'],
		['NUL', '{"a":"\\u0000"}', 'request/body/a must not contain NUL or a lone surrogate'],
		['a lone surrogate', '["\\ud800"]', 'request/body/0 must not contain NUL or a lone surrogate'],
		['an oversized body', `["${'x'.repeat(3_200_000)}"]`, 'request/body exceeds 3145728 bytes'],
	])('names the cause for %s', async (_, body, expectedMessage) => {
		const response = await postJson(body);

		expect(response.body.error.message).toBe(expectedMessage);
	});
});

describe('privacy', () => {
	it('forbids caching of responses', async () => {
		const response = await server.request.get('/health');

		expect(response.headers['cache-control']).toBe('no-store');
	});

	it('logs a request without its token or address', async () => {
		const user = await server.createUser();

		await user.request.get('/me');

		const log = server.logLines.join('');
		expect(log).toContain('"route":"/me"');
		expect(log).not.toContain(user.token);
		expect(log).not.toContain('127.0.0.1');
	});

	it('logs an unexpected error without its message', async () => {
		const user = await server.createUser();
		failQueries('access_tokens', 'Key (email)=(sam@example.com) already exists');

		await user.request.get('/me');

		const log = server.logLines.join('');
		expect(log).toContain('Request failed');
		expect(log).not.toContain('sam@example.com');
	});
});
