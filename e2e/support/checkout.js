/**
 * Answers the fake gateway's checkout page, and waits until its frame has closed.
 *
 * @param {import('@playwright/test').Page} page
 * @param {'Approve' | 'Decline'} buttonName
 */
export async function completeCheckout(page, buttonName) {
	const frame = page.locator('iframe[title="Checkout"]');
	await frame.contentFrame().getByRole('button', { name: buttonName }).click();
	await frame.waitFor({ state: 'detached' });
}
