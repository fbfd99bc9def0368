import { randomUUID } from 'node:crypto';

import { expect, test as baseTest } from '@playwright/test';

import { clickButtons, completeOnboarding, openTab } from './support/app';
import { signInWithEmail, submitEmailCode } from './support/signIn';

const test = baseTest.extend({
	async secondPage({ browser }, runTest) {
		const context = await browser.newContext();
		await runTest(await context.newPage());
		await context.close();
	},
});

async function logPeriodDay(page, note) {
	await clickButtons(page, 'Log today');
	await page.getByRole('switch', { name: 'Period' }).check();
	await page.getByLabel('Notes').fill(note);
	await clickButtons(page, 'Save');
}

async function expectPeriodDay(page, note) {
	await expect(page.getByLabel('Cycle day 1')).toBeVisible();
	await clickButtons(page, 'Log today');
	await expect(page.getByLabel('Notes')).toHaveValue(note);
}

function waitForUpload(page) {
	return page.waitForResponse(
		(response) =>
			response.url().endsWith('/sync/day-logs') && response.request().method() === 'PUT',
	);
}

async function addEmail(page, email) {
	await openTab(page, 'More');
	await clickButtons(page, 'Account', 'Add an email');
	await submitEmailCode(page, email);
}

/** Leaves `page` on the Account screen, and resolves with the new address. */
async function upgradeAccount(page) {
	const email = `${randomUUID()}@sorrel.test`;
	await addEmail(page, email);
	await page.getByRole('button', { name: 'Sign out' }).waitFor();
	return email;
}

async function createRemoteLog(page, note) {
	await completeOnboarding(page, { storageMode: 'Remote' });
	await Promise.all([waitForUpload(page), logPeriodDay(page, note)]);
}

test('an upgraded account shows its logs on a second device', async ({ page, secondPage }) => {
	await createRemoteLog(page, 'From the first phone');
	const email = await upgradeAccount(page);

	await signInWithEmail(secondPage, email);

	await expectPeriodDay(secondPage, 'From the first phone');
});

test("combining accounts uploads the anonymous phone's logs", async ({ page, secondPage }) => {
	await completeOnboarding(page, { storageMode: 'Remote' });
	const email = await upgradeAccount(page);
	await completeOnboarding(secondPage);
	await logPeriodDay(secondPage, 'From the second phone');

	await addEmail(secondPage, email);
	await Promise.all([waitForUpload(secondPage), clickButtons(secondPage, 'Combine accounts')]);

	await page.goto('/');
	await expectPeriodDay(page, 'From the second phone');
});

test('signing in after a sign-out restores Remote logs', async ({ page }) => {
	await createRemoteLog(page, 'Before the sign-out');
	const email = await upgradeAccount(page);

	await Promise.all([
		page.waitForResponse('**/auth/sign-out'),
		clickButtons(page, 'Sign out', 'Yes, sign out'),
	]);
	await signInWithEmail(page, email);

	await expectPeriodDay(page, 'Before the sign-out');
});

test('deleting all data returns to Welcome with an empty calendar', async ({ page }) => {
	await createRemoteLog(page, 'To be deleted');

	await openTab(page, 'More');
	await clickButtons(page, 'Privacy', 'Delete all data', 'Delete everything');

	await expect(page.getByText('Your data was deleted from our server')).toBeVisible();
	await completeOnboarding(page, { storageMode: 'Remote' });
	await expect(page.getByText('Log your last period to get predictions')).toBeVisible();
});

test('an offline deletion reaches the server on reconnection', async ({ page, context }) => {
	await createRemoteLog(page, 'To be deleted');
	await openTab(page, 'More');
	await context.setOffline(true);
	await clickButtons(page, 'Privacy', 'Delete all data', 'Delete everything');
	await expect(page.getByText('Still deleting from our server')).toBeVisible();

	await context.setOffline(false);

	await expect(page.getByText('Your data was deleted from our server')).toBeVisible();
});

test('deleting the account returns its other device to Welcome', async ({ page, secondPage }) => {
	await createRemoteLog(page, 'To be deleted');
	await signInWithEmail(secondPage, await upgradeAccount(page));

	await clickButtons(page, 'Delete all data', 'Delete everything');
	await page.getByText('Your data was deleted from our server').waitFor();
	await secondPage.reload();

	await expect(secondPage.getByText('You were signed out')).toBeVisible();
});

test('the app lock asks for its PIN after a restart', async ({ page }) => {
	const pinDigits = [...'135790'];
	await completeOnboarding(page);
	await openTab(page, 'More');
	await clickButtons(page, 'App lock');
	await page.getByRole('switch', { name: 'Lock with a PIN' }).click();
	await clickButtons(page, ...pinDigits, ...pinDigits, 'Back');

	await page.goto('/');
	await clickButtons(page, ...pinDigits);

	await expect(page.getByRole('button', { name: 'Log today' })).toBeVisible();
});
