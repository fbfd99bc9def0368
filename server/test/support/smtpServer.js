import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * @typedef {object} SmtpServer
 * @property {number} port
 * @property {{ from: object, to: string, subject: string, text: string }[]} messages
 * @property {() => Promise<void>} stop
 * @property {() => Promise<void>} restart After `stop`, listens on the same port.
 */

/**
 * @param {import('smtp-server').SMTPServerOptions} [options]
 * @returns {Promise<SmtpServer>} It listens on a free loopback port.
 */
export async function startSmtpServer(options) {
	const messages = [];
	let smtpServer;

	async function listenOnPort(port) {
		smtpServer = new SMTPServer({
			disabledCommands: ['STARTTLS'],
			disableReverseLookup: true,
			greetingDelay: 0,
			async onData(stream, session, callback) {
				const { from, to, subject, text } = await simpleParser(stream);
				messages.push({ from: from.value[0], to: to.text, subject, text });
				callback();
			},
			...options,
		});
		await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
	}

	await listenOnPort(0);
	const { port } = smtpServer.server.address();
	return {
		port,
		messages,
		stop: () => new Promise((resolve) => smtpServer.close(resolve)),
		restart: () => listenOnPort(port),
	};
}
