import { expect, test } from '@playwright/test';

import { API_URL } from './support/addresses';
import { clickButtons, completeOnboarding, openTab } from './support/app';

async function openStorageWithPeriod(page, storageMode) {
	await page.clock.install({ time: new Date('2026-05-20T19:00Z') });
	await completeOnboarding(page, { storageMode });
	await clickButtons(page, 'Add my last period', 'Friday, May 1', /May 5/, 'Save');
	await openTab(page, 'More');
	await clickButtons(page, /Storage/);
}

async function fetchServerLogs(page) {
	const token = await page.evaluate(() => localStorage.getItem('secure/accessToken'));
	const headers = { Authorization: `Bearer ${token}` };
	const response = await page.request.get(`${API_URL}/sync/day-logs`, { headers });
	return response.json();
}

test('switching to Remote uploads the history', async ({ page }) => {
	await openStorageWithPeriod(page, 'Local');

	await page.getByRole('radio', { name: 'Remote:' }).click();
	await clickButtons(page, 'Upload and switch');

	await expect(page.getByText('Everything is synced')).toBeVisible();
	expect((await fetchServerLogs(page)).records).toHaveLength(5);
});

test('switching to Local keeps the history on the phone only', async ({ page }) => {
	await openStorageWithPeriod(page, 'Remote');
	await page.getByText('Everything is synced').waitFor();

	await page.getByRole('radio', { name: 'Local:' }).click();
	await clickButtons(page, 'Switch to Local');
	await page.getByText('Our copy was deleted').waitFor();
	await page.goto('/');

	await expect(
		page.getByRole('button', { name: 'Friday, May 29, Predicted period' }),
	).toBeVisible();
	expect((await fetchServerLogs(page)).error.code).toBe('storage_mode_local');
});
