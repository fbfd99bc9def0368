/**
 * @param {(message: object) => void} [onMessage]
 * @returns {import('../../src/mail/smtpMailer.js').Mailer & { messages: object[] }}
 */
export function createFakeMailer(onMessage) {
	const messages = [];
	return {
		messages,
		async sendMail(message) {
			messages.push(message);
			onMessage?.(message);
		},
	};
}
