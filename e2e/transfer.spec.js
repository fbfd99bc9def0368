import path from 'node:path';

import { expect, test } from '@playwright/test';

import { clickButtons, completeOnboarding, openTab } from './support/app';

// Its periods start on March 2, April 3 and May 5, so the cycle length is 32 days.
const SPREADSHEET_PATH = path.join(__dirname, '../test/fixtures/spreadsheet-periods.csv');
const LAST_PREDICTED_DAY = 'Monday, June 8, Predicted period';
const NOW = new Date('2026-06-01T19:00Z');

async function pickFile(page, sourceName, filePath) {
	const fileChooser = page.waitForEvent('filechooser');
	await clickButtons(page, sourceName);
	await (await fileChooser).setFiles(filePath);
}

async function importSpreadsheet(page) {
	await page.clock.setFixedTime(NOW);
	await completeOnboarding(page);
	await openTab(page, 'More');
	await clickButtons(page, /Import and export/, /Import or restore/);
	await pickFile(page, /A file from another app/, SPREADSHEET_PATH);
	await clickButtons(page, 'Import 8 days');
	await page.getByRole('button', { name: /Export a backup/ }).waitFor();
}

test('an imported file changes the prediction', async ({ page }) => {
	await importSpreadsheet(page);

	await clickButtons(page, 'Back');
	await openTab(page, 'Home');

	await expect(page.getByRole('button', { name: LAST_PREDICTED_DAY })).toBeVisible();
});

test('a backup moves a Local history to a new phone', async ({ page, browser }, testInfo) => {
	await importSpreadsheet(page);
	const backupPath = testInfo.outputPath('backup.json');
	const download = page.waitForEvent('download');
	await clickButtons(page, /Export a backup/);
	await (await download).saveAs(backupPath);

	const newPhone = await browser.newPage();
	await newPhone.clock.setFixedTime(NOW);
	await newPhone.goto('/');
	await clickButtons(newPhone, 'Continue anonymously', 'Stay anonymous', 'Continue');
	await clickButtons(newPhone, 'I understand', 'Continue', 'Import or restore');
	await pickFile(newPhone, /A Sorrel backup/, backupPath);
	await clickButtons(newPhone, 'Restore');

	await expect(newPhone.getByRole('button', { name: LAST_PREDICTED_DAY })).toBeVisible();
	await newPhone.close();
});
