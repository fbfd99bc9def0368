/** @typedef {import('@playwright/test').Page} Page */

/**
 * @param {Page} page
 * @param {...(string | RegExp)} names Buttons to click, in order.
 */
export async function clickButtons(page, ...names) {
	for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

/**
 * @param {Page} page
 * @param {string} name
 */
export async function openTab(page, name) {
	await page.getByRole('tab', { name }).click();
}

/**
 * Goes from Welcome to Home as an anonymous user with no history.
 *
 * @param {Page} page
 * @param {{ storageMode?: 'Local' | 'Remote' }} [options]
 */
export async function completeOnboarding(page, { storageMode = 'Local' } = {}) {
	await page.goto('/');
	await clickButtons(page, 'Continue anonymously', 'Stay anonymous');
	await page.getByRole('radio', { name: `${storageMode}:` }).click();
	await clickButtons(
		page,
		'Continue',
		'I understand',
		'Continue',
		"I don't know",
		'Start tracking',
	);
	await page.getByRole('button', { name: 'Log today' }).waitFor();
}
