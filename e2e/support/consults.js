import { clickButtons, completeOnboarding, openTab } from './app';

/**
 * Goes from Welcome to the review step of a UTI consult, with the first pharmacy of the directory.
 *
 * @param {import('@playwright/test').Page} page
 * @param {string} stateName
 */
export async function fillUtiIntake(page, stateName) {
	const selectOption = (role, name) => page.getByRole(role, { name }).click();

	await completeOnboarding(page);
	await openTab(page, 'Care');
	await clickButtons(page, 'Talk to a doctor');
	await selectOption('radio', 'UTI');
	await clickButtons(page, 'Continue');

	await selectOption('checkbox', 'None of these');
	await clickButtons(page, 'Continue');

	await selectOption('checkbox', 'Burning when I pee');
	await selectOption('radio', 'Up to 2 days');
	await selectOption('checkbox', 'Antibiotics');
	await selectOption('radio', 'Not pregnant');
	await selectOption('radio', /^No$/);
	await clickButtons(page, 'Continue');

	await page.getByLabel('Full legal name').fill('Riley Chen');
	await page.getByLabel('Birth date').fill('04092001');
	await page.getByLabel("State you're in").fill(stateName);
	await page.getByLabel('Allergies to medicines').fill('Sulfa');
	await page.getByLabel('Medicines you take').fill('None');
	await selectOption('switch', 'I agree to a visit by chat');
	await clickButtons(page, 'Continue');

	await page.getByRole('radio', { name: /\d{5}/ }).first().click();
}

/**
 * @param {import('@playwright/test').Page} page
 * @param {string} text
 */
export async function sendChatMessage(page, text) {
	await page.getByRole('textbox', { name: 'Message' }).fill(text);
	await clickButtons(page, 'Send');
}
