import { expect, test } from '@playwright/test';

import { clickButtons, completeOnboarding, openTab } from './support/app';

test('an overdue alert opens the timer', async ({ page }) => {
	await page.clock.install();
	await completeOnboarding(page);
	await openTab(page, 'Care');
	await clickButtons(page, /Product timer/, 'Start timer', 'Back');

	await page.clock.fastForward('08:31:00');
	await clickButtons(page, 'Your timer is past its limit.');

	await expect(page.getByText('A sudden fever')).toBeVisible();
});
