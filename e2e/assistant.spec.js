import { expect, test } from '@playwright/test';

import { clickButtons, completeOnboarding, openTab } from './support/app';

async function openFromCare(page, name) {
	await openTab(page, 'Care');
	await clickButtons(page, name);
}

async function sendMessage(page, text) {
	await page.getByLabel('Message', { exact: true }).fill(text);
	await clickButtons(page, 'Send');
}

async function chooseOptions(page, ...names) {
	for (const name of names) await page.getByRole('radio', { name, exact: true }).click();
}

test('the assistant answers with the dates of the logged cycle', async ({ page }) => {
	await page.clock.setFixedTime(new Date('2026-05-20T19:00Z'));
	await completeOnboarding(page);
	await clickButtons(page, 'Add my last period', 'Friday, May 1', /May 5/, 'Save');
	await openFromCare(page, /^Assistant/);

	await clickButtons(page, 'When is my next period?');

	await expect(page.getByText('expected in 9 days, on May 29')).toBeVisible();
});

test('signs in two messages lead to urgent care', async ({ page }) => {
	await completeOnboarding(page);
	await openFromCare(page, /^Assistant/);

	await sendMessage(page, 'left my tampon in overnight');
	await sendMessage(page, 'now my temp is 102');

	await expect(page.getByRole('heading', { name: 'Seek urgent care' })).toBeInViewport();
	await expect(page.getByRole('button', { name: 'Call 911' })).toBeInViewport();
});

test('clearing the history empties the chat', async ({ page }) => {
	await completeOnboarding(page);
	await openFromCare(page, /^Assistant/);
	await sendMessage(page, 'What is PMS?');

	await page.getByLabel('Assistant options').click();
	await page.getByRole('menuitem', { name: 'Clear history' }).click();
	await clickButtons(page, 'Clear');

	await expect(page.getByRole('heading', { name: "What's on your mind?" })).toBeVisible();
});

test('an assessment names what to raise with a doctor', async ({ page }) => {
	await completeOnboarding(page);
	await openFromCare(page, /^Health assessment/);

	await clickButtons(page, 'Continue');
	await chooseOptions(page, 'Heavy', 'I can manage', 'No');
	await clickButtons(page, 'Continue');
	await page.getByRole('checkbox', { name: 'Feeling tired for weeks' }).click();
	await clickButtons(page, 'Continue');
	await chooseOptions(page, '18 to 39', 'Mostly steady', 'Well enough');
	await clickButtons(page, 'See my summary');

	await expect(page.getByRole('heading', { name: 'Raise with a doctor' })).toBeVisible();
	await expect(page.getByText('Heavy periods can lower your iron')).toBeVisible();
});

test('offline, the assistant cannot send and logging still saves', async ({ page, context }) => {
	await page.clock.setFixedTime(new Date('2026-05-20T19:00Z'));
	await completeOnboarding(page);
	await context.setOffline(true);

	await openFromCare(page, /^Assistant/);
	await page.getByLabel('Message', { exact: true }).fill('What helps cramps?');
	await expect(page.getByText("You're offline")).toBeVisible();
	await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();

	await clickButtons(page, 'Back', 'Discard');
	await openTab(page, 'Home');
	await clickButtons(page, 'Add my last period', 'Friday, May 1', /May 5/, 'Save');
	await expect(page.getByLabel('Cycle day 20')).toBeVisible();
	await page.waitForFunction(() => localStorage.getItem('sorrel/dayLogs/2026'));
});
