import { expect, test } from '@playwright/test';

import { clickButtons, completeOnboarding, openTab } from './support/app';

test('a new pack starts from the middle of another', async ({ page }) => {
	await completeOnboarding(page);
	await openTab(page, 'Care');
	await clickButtons(page, /^Birth control/, 'Add a method');
	await page.getByRole('radio', { name: '21/7' }).click();
	await page.getByRole('radio', { name: 'Pill 24' }).click();
	await clickButtons(page, 'Save');

	await page.getByLabel('Options for Pill').click();
	await page.getByRole('menuitem', { name: 'Start a new pack' }).click();
	await clickButtons(page, 'Start today');

	await expect(page.getByRole('img', { name: 'Today is pill 1 of 28' })).toBeVisible();
});
