import { expect, test } from '@playwright/test';

import { API_URL } from './support/addresses';
import { clickButtons, completeOnboarding } from './support/app';

test('a Local history survives a reload without any API request', async ({ page }) => {
	const apiRequests = [];
	page.on('request', (request) => {
		if (request.url().startsWith(API_URL)) apiRequests.push(request.url());
	});
	await page.clock.setFixedTime(new Date('2026-05-20T19:00Z'));
	await completeOnboarding(page);

	await clickButtons(page, 'Add my last period', 'Friday, May 1', /May 5/, 'Save');
	await page.waitForFunction(() => localStorage.getItem('sorrel/dayLogs/2026'));
	await page.reload();

	await expect(
		page.getByRole('button', { name: 'Friday, May 29, Predicted period' }),
	).toBeVisible();
	expect(apiRequests).toEqual([]);
});
