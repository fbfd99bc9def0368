import { describe, expect, it, vi } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer.js';
import { buildAnswers, buildSummary } from './fixtures.js';

const server = setUpTestServer();

const VALID_REQUESTS = [
	['/assistant/messages', { text: 'heavy period', cycleSummary: buildSummary() }],
	[
		'/assistant/assessment',
		{ answers: buildAnswers({ flow: 'heavy' }), cycleSummary: buildSummary() },
	],
];

describe.each(VALID_REQUESTS)('POST %s', (path, body) => {
	it('answers with the disclaimer', async () => {
		const user = await server.createUser();

		const response = await user.request.post(path).send(body);

		expect(response.body.disclaimer).toContain('not medical advice');
	});

	it('requires a token', async () => {
		const response = await server.request.post(path).send(body);

		expect(response.status).toBe(401);
	});

	it('logs no part of the request', async () => {
		const user = await server.createUser();

		await user.request.post(path).send(body).expect(200);

		expect(server.logLines.join('')).not.toMatch(/heavy|2026-06/);
	});

	it('queries the database only to authenticate', async () => {
		const user = await server.createUser();
		const query = vi.spyOn(server.pool, 'query');

		await user.request.post(path).send(body).expect(200);

		expect(query.mock.calls.map(([statement]) => JSON.stringify(statement))).toEqual([
			expect.stringContaining('access_tokens'),
		]);
	});
});

describe('POST /assistant/messages', () => {
	async function postMessage(body) {
		const user = await server.createUser();
		return user.request.post('/assistant/messages').send(body);
	}

	it('triages the previous texts with the message', async () => {
		const response = await postMessage({ text: 'now 102F', previousTexts: ['tampon in all day'] });

		expect(response.body).toMatchObject({ level: 'urgent', contacts: ['emergency'] });
	});

	it.each([' ', '???', '😭', 'constructor __proto__', 'a'.repeat(1000)])(
		'answers unusual text %#',
		async (text) => {
			const response = await postMessage({ text });

			expect(response.body.text).toContain("I don't have an answer");
		},
	);

	it.each([
		['empty text', { text: '' }],
		['1,001 characters', { text: 'a'.repeat(1001) }],
		['four previous texts', { text: 'a', previousTexts: ['a', 'b', 'c', 'd'] }],
		['day logs in the summary', { text: 'a', cycleSummary: buildSummary({ dayLogs: [] }) }],
	])('refuses %s', async (_, body) => {
		const response = await postMessage(body);

		expect(response.status).toBe(400);
	});
});
