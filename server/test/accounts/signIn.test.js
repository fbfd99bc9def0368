import { describe, expect, it } from 'vitest';

import { createEmailAddress, getWrongCode, requestCode } from '../support/emailCodes.js';
import { runJobs } from '../support/jobs.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

describe('email sign-in', () => {
	const server = setUpTestServer();

	const postRequest = (email) => server.request.post('/auth/email/request').send({ email });
	const verifyCode = (submission) => server.request.post('/auth/email/verify').send(submission);

	function submitWrongCodes({ email, code }, attemptCount) {
		const submission = { email, code: getWrongCode(code) };
		return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(submission)));
	}

	async function advanceCodeAge(interval) {
		await server.pool.query('UPDATE email_codes SET expires_at = expires_at - $1::interval', [
			interval,
		]);
	}

	it('creates an account for a new address', async () => {
		const submission = await requestCode(server);

		const { body } = await verifyCode(submission);

		expect(body).toMatchObject({
			isNewAccount: true,
			user: { email: submission.email, isAnonymous: false, role: 'user' },
		});
	});

	it('returns a token for the account that has the address', async () => {
		const submission = await requestCode(server);
		const user = await server.createUser({ email: submission.email, storageMode: 'remote' });

		const { body } = await verifyCode(submission);

		const response = await server.request.get('/me').auth(body.token, { type: 'bearer' });
		expect(response.body).toMatchObject({ id: user.id, storageMode: 'remote' });
	});

	it('ignores case and spaces', async () => {
		await postRequest('  Mixed.Case@Sorrel.TEST ');
		const [code] = server.mailer.messages.at(-1).text.match(/\d{6}/);

		const { body } = await verifyCode({
			email: 'MIXED.case@sorrel.test\n',
			code: ` ${code.slice(0, 3)} ${code.slice(3)} `,
		});

		expect(body.user.email).toBe('mixed.case@sorrel.test');
	});

	it('answers a known and an unknown address alike', async () => {
		const knownEmail = createEmailAddress();
		await server.createUser({ email: knownEmail });

		const responses = await Promise.all([knownEmail, createEmailAddress()].map(postRequest));

		expect(responses.map(({ status, text }) => [status, text])).toEqual([
			[204, ''],
			[204, ''],
		]);
	});

	it('accepts a code once, even from concurrent requests', async () => {
		const submission = await requestCode(server);

		const responses = await Promise.all([submission, submission, submission].map(verifyCode));

		expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
	});

	it.each([
		[4, 200],
		[5, 400],
	])('after %i wrong attempts, answers the correct code with %i', async (attemptCount, status) => {
		const submission = await requestCode(server);
		await submitWrongCodes(submission, attemptCount);

		const response = await verifyCode(submission);

		expect(response.status).toBe(status);
	});

	it('accepts a new code after the attempts of the last one ran out', async () => {
		const submission = await requestCode(server);
		await submitWrongCodes(submission, 5);

		const response = await verifyCode(await requestCode(server, submission.email));

		expect(response.status).toBe(200);
	});

	it.each([
		['9 minutes', 200],
		['10 minutes', 400],
	])('answers a code that is %s old with %i', async (age, status) => {
		const submission = await requestCode(server);
		await advanceCodeAge(age);

		const response = await verifyCode(submission);

		expect(response.status).toBe(status);
	});

	it("refuses another address's code", async () => {
		const { code } = await requestCode(server);

		const { body } = await verifyCode({ email: createEmailAddress(), code });

		expect(body.error.code).toBe('invalid_code');
	});

	it('stores only hashes of the address and the code', async () => {
		await requestCode(server);

		const { rows } = await server.pool.query('SELECT * FROM email_codes LIMIT 1');

		expect(rows[0]).toEqual({
			email_hash: expect.stringMatching(/^[0-9a-f]{64}$/),
			code_hash: expect.stringMatching(/^[0-9a-f]{64}$/),
			failed_attempt_count: expect.any(Number),
			expires_at: expect.any(Date),
		});
	});

	it('deletes only the codes that have expired', async () => {
		await requestCode(server);
		await advanceCodeAge('10 minutes');
		await requestCode(server);

		await runJobs(server, 'deleteExpiredEmailCodes');

		const { rowCount } = await server.pool.query('SELECT FROM email_codes');
		expect(rowCount).toBe(1);
	});

	it('keeps the address out of the log', async () => {
		const submission = await requestCode(server);

		await verifyCode(submission);

		expect(server.logLines.join()).not.toContain(submission.email);
	});

	it.each(['', 'sam', 'a@sorrel.test, b@sorrel.test', 'a@sorrel.test\r\nBcc: b@sorrel.test'])(
		'refuses the address %j',
		async (email) => {
			const { body } = await postRequest(email);

			expect(body.error).toEqual({
				code: 'invalid_request',
				message: 'request/body/email must be an email address',
			});
		},
	);
});

describe.each([
	[
		'EMAIL_CODES_PER_ADDRESS_HOUR',
		['a@sorrel.test', ' A@sorrel.test', 'b@sorrel.test'],
		[204, 429, 204],
	],
	['EMAIL_CODES_PER_CLIENT_HOUR', ['a@sorrel.test', 'b@sorrel.test'], [204, 429]],
])('with %s=1', (variableName, emails, expectedStatuses) => {
	const server = setUpTestServer({ environment: { [variableName]: '1' } });

	it('refuses the request over the limit', async () => {
		const statuses = [];

		for (const email of emails) {
			const response = await server.request.post('/auth/email/request').send({ email });
			statuses.push(response.status);
		}

		expect(statuses).toEqual(expectedStatuses);
	});
});
