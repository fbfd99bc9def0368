import { createTransport } from 'nodemailer';

// A stalled server must fail within the app's 10-second request timeout.
const SMTP_TIMEOUT_MS = 8000;

/**
 * @typedef {object} Mailer
 * @property {(message: { to: string, subject: string, text: string }) => Promise<unknown>} sendMail
 */

/**
 * @param {Pick<import('../config.js').Config, 'SMTP_URL' | 'MAIL_FROM'>} config
 * @returns {Mailer}
 */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM }) {
	const url = new URL(SMTP_URL);
	for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
		url.searchParams.set(option, SMTP_TIMEOUT_MS);
	}
	return createTransport(url.href, { from: MAIL_FROM });
}
