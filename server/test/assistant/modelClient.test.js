import { once } from 'node:events';

import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';

import { answerMessage } from '../../src/assistant/answerMessage.js';
import { createModelClient } from '../../src/assistant/modelClient.js';
import { createLogger } from '../../src/logger.js';

const BUILT_IN_TEXT = /^Cramps come from the uterus tightening/;

function respondWith(content, finishReason = 'stop') {
	return (response) =>
		response.json({ choices: [{ message: { content }, finish_reason: finishReason }] });
}

/** Asks one question through a local chat-completions server that answers with `respond`. */
async function askMockModel(respond, { timeoutMs = 9000 } = {}) {
	const requestBodies = [];
	const app = express().post('/v1/chat/completions', express.json(), (request, response) => {
		requestBodies.push(request.body);
		respond(response);
	});
	const server = app.listen(0, '127.0.0.1');
	onTestFinished(() => server.close().closeAllConnections());
	await once(server, 'listening');

	const modelClient = createModelClient({
		ASSISTANT_MODEL_URL: `http://127.0.0.1:${server.address().port}/v1/chat/completions`,
		ASSISTANT_MODEL_NAME: 'test-model',
		ASSISTANT_MODEL_TIMEOUT_MS: timeoutMs,
	});
	const logLines = [];
	const logger = createLogger('info', { write: (line) => logLines.push(line) });
	const answer = await answerMessage({ modelClient, logger }, { text: 'What helps cramps?' });
	return { answer, requestBodies, logLines };
}

describe('createModelClient', () => {
	it('returns null without ASSISTANT_MODEL_URL', () => {
		expect(createModelClient({})).toBeNull();
	});

	it('sends the retrieved articles and the question', async () => {
		const { requestBodies } = await askMockModel(respondWith('Try heat.'));

		expect(requestBodies[0]).toMatchObject({
			model: 'test-model',
			messages: [
				{ role: 'system', content: expect.stringContaining('Easing period cramps') },
				{ role: 'user', content: 'What helps cramps?' },
			],
		});
	});

	it('answers with the completion', async () => {
		const { answer } = await askMockModel(respondWith(' Try heat.\n'));

		expect(answer.text).toBe('Try heat.');
	});

	it.each([
		['an error status', (response) => response.sendStatus(500)],
		['a closed connection', (response) => response.destroy()],
		['a body that is not JSON', (response) => response.send('<html>')],
		['an empty completion', respondWith(' ')],
		['a truncated completion', respondWith('Do not', 'length')],
		['an oversized completion', respondWith('a'.repeat(3001))],
		['a completion with NUL', respondWith('a\0b')],
	])('falls back to the article after %s', async (_, respond) => {
		const { answer } = await askMockModel(respond);

		expect(answer.text).toMatch(BUILT_IN_TEXT);
	});

	it('falls back to the article after the timeout', async () => {
		const { answer } = await askMockModel((response) => response.write('{'), { timeoutMs: 50 });

		expect(answer.text).toMatch(BUILT_IN_TEXT);
	});

	it('logs a failure without the question or the response', async () => {
		const { logLines } = await askMockModel((response) => response.send('cramps'));

		expect(logLines).toEqual([expect.not.stringContaining('cramps')]);
	});
});
