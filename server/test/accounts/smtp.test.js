import { afterAll, describe, expect, it } from 'vitest';

import { createSmtpMailer } from '../../src/mail/smtpMailer.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { startSmtpServer } from '../support/smtpServer.js';

const REFUSED_EMAIL = 'refused@sorrel.test';

const smtpServer = await startSmtpServer({
	onAuth({ username, password }, session, callback) {
		if (username === 'sorrel' && password === 'p@ss') callback(null, { user: username });
		else callback(new Error('Invalid credentials'));
	},
	onRcptTo({ address }, session, callback) {
		callback(address === REFUSED_EMAIL ? new Error(`No mailbox for ${address}`) : null);
	},
});
const { messages } = smtpServer;
afterAll(smtpServer.stop);

describe('with the SMTP mailer', () => {
	const server = setUpTestServer({
		mailer: createSmtpMailer({
			SMTP_URL: `smtp://sorrel:p%40ss@127.0.0.1:${smtpServer.port}`,
			MAIL_FROM: 'Sorrel <hello@sorrel.test>',
		}),
	});
	const postRequest = (email) => server.request.post('/auth/email/request').send({ email });

	it('addresses the message from MAIL_FROM to the user', async () => {
		await postRequest('sam@sorrel.test');

		expect(messages.at(-1)).toMatchObject({
			from: { name: 'Sorrel', address: 'hello@sorrel.test' },
			to: 'sam@sorrel.test',
			subject: 'Your Sorrel code',
		});
	});

	it('delivers a code that signs the user in', async () => {
		const email = 'alex@sorrel.test';
		await postRequest(email);
		const [code] = messages.at(-1).text.match(/\d{6}/);

		const { body } = await server.request.post('/auth/email/verify').send({ email, code });

		expect(body.user.email).toBe('alex@sorrel.test');
	});

	it('reports a refused recipient', async () => {
		const { body } = await postRequest(REFUSED_EMAIL);

		expect(body.error.code).toBe('mail_failed');
	});

	it('logs the refusal without the address', async () => {
		await postRequest(REFUSED_EMAIL);

		expect(server.logLines.join()).toContain('Mail delivery failed');
		expect(server.logLines.join()).not.toContain(REFUSED_EMAIL);
	});
});
