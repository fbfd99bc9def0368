import { randomUUID } from 'node:crypto';

/** @returns {string} An address that no other test uses. */
export function createEmailAddress() {
	return `${randomUUID()}@sorrel.test`;
}

/**
 * @param {object} server A test server with the fake mailer.
 * @param {string} [email]
 * @returns {Promise<{ email: string, code: string }>} The address and the code that was mailed to it.
 */
export async function requestCode(server, email = createEmailAddress()) {
	await server.request.post('/auth/email/request').send({ email }).expect(204);
	const { text } = server.mailer.messages.findLast((message) => message.to === email);
	return { email, code: text.match(/\d{6}/)[0] };
}

/**
 * @param {string} code
 * @returns {string} A well-formed code other than `code`.
 */
export function getWrongCode(code) {
	return code === '000000' ? '000001' : '000000';
}
