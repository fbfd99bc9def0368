import { API_URL } from './addresses';
import { clickButtons } from './app';

/** @typedef {import('@playwright/test').Page} Page */

/**
 * Fills in the open email form, then submits the code from the fake mailer's inbox.
 *
 * @param {Page} page
 * @param {string} email In lower case. A new code replaces the last, so parallel tests need
 *   different addresses, or a test lock named after the address.
 */
export async function submitEmailCode(page, email) {
	await page.getByLabel('Email address').fill(email);
	await clickButtons(page, 'Send code');
	const codeField = page.getByLabel('6-digit code');
	await codeField.waitFor();
	const response = await page.request.get(`${API_URL}/dev/mail`, { params: { to: email } });
	const messages = await response.json();
	await codeField.fill(messages.at(-1).text.match(/\d{6}/)[0]);
	await clickButtons(page, 'Confirm code');
}

/**
 * Signs in from Welcome. Staff land on their first screen, a Remote account on Home, and any other
 * account on the storage choice.
 *
 * @param {Page} page
 * @param {string} email
 */
export async function signInWithEmail(page, email) {
	await page.goto('/');
	await clickButtons(page, 'Sign in with email');
	await submitEmailCode(page, email);
	await page.getByLabel('6-digit code').waitFor({ state: 'hidden' });
}
