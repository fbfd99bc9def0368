import { expect, test as baseTest } from '@playwright/test';

import { API_URL } from './support/addresses';
import { clickButtons, completeOnboarding, openTab } from './support/app';

const NOW = new Date('2026-05-20T19:00Z');

async function chooseShareOption(page, name) {
	await clickButtons(page, 'Options for Sam');
	await page.getByRole('menuitem', { name }).click();
}

async function logAndPublishPeriod(page) {
	await clickButtons(page, 'Back');
	await openTab(page, 'Home');
	await Promise.all([page.waitForResponse(/\/calendar$/), clickButtons(page, 'Period started')]);
}

async function acceptInvite(page) {
	await page.getByLabel('Who invited you?').fill('Alex');
	await clickButtons(page, 'Accept invite');
	await page.getByText(/^Last updated/).waitFor();
}

const test = baseTest.extend({
	storageMode: ['Local', { option: true }],

	ownerRequestBodies: async ({ page }, provide) => {
		const bodies = [];
		page.on('request', (request) => {
			if (request.url().startsWith(API_URL) && request.postData())
				bodies.push(request.postDataJSON());
		});
		await provide(bodies);
	},

	/** A user with one logged period, who has invited Sam to see only period days. */
	owner: async ({ page, storageMode }, provide) => {
		await page.clock.setSystemTime(NOW);
		await completeOnboarding(page, { storageMode });
		await clickButtons(page, 'Add my last period', 'Friday, May 1', /May 5/, 'Save');
		await openTab(page, 'More');
		await clickButtons(page, 'Sharing', 'Invite someone');
		await page.getByLabel('Who is this for?').fill('Sam');
		await clickButtons(page, 'Create');
		await page.getByText('Not accepted yet').waitFor();
		await provide(page);
	},

	secondPhone: async ({ browser }, provide) => {
		const context = await browser.newContext();
		await context.clock.setSystemTime(NOW);
		await provide(await context.newPage());
		await context.close();
	},

	/** A fresh install that has accepted the owner's code. */
	viewer: async ({ owner, secondPhone }, provide) => {
		const inviteCode = await owner.getByText(/^(\w{4}-){3}\w{4}$/).textContent();
		await secondPhone.goto('/');
		await clickButtons(secondPhone, 'I have an invite code');
		await secondPhone.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
		await acceptInvite(secondPhone);
		await provide(secondPhone);
	},
});

test('a viewer of period days sees no fertile window, and nothing after a revoke', async ({
	owner,
	viewer,
}) => {
	await expect(viewer.getByLabel('Friday, May 1, Period')).toBeVisible();
	await expect(viewer.getByLabel('Friday, May 29, Predicted period')).toBeVisible();
	await expect(viewer.getByLabel(/Fertile window|Ovulation|PMS/)).toHaveCount(0);

	await chooseShareOption(owner, 'Stop sharing');
	await clickButtons(owner, 'Stop sharing');
	await owner.getByText('Share only what you choose').waitFor();
	await clickButtons(viewer, 'Refresh');

	await expect(viewer.getByRole('heading', { name: 'Access ended' })).toBeVisible();
	await expect(viewer.getByLabel(/May 1/)).toHaveCount(0);
});

test("a Local owner's requests hold only the chosen part", async ({
	ownerRequestBodies,
	owner,
}) => {
	await logAndPublishPeriod(owner);

	const calendar = { period: { dates: expect.any(Array), predictedDates: expect.any(Array) } };
	expect(ownerRequestBodies).toEqual([
		{ label: 'Sam', parts: ['period'], calendar },
		{ version: 1, calendar },
	]);
});

test('an edit changes the parts that the viewer sees', async ({ owner, viewer }) => {
	await chooseShareOption(owner, 'Edit');
	await owner.getByRole('switch', { name: 'Fertile window' }).click();
	await owner.getByRole('switch', { name: 'Period days' }).click();
	await clickButtons(owner, 'Save');
	await owner.getByRole('heading', { name: 'Sam' }).waitFor();
	await clickButtons(viewer, 'Refresh');

	await expect(viewer.getByLabel('Friday, May 15, Fertile window, Ovulation')).toBeVisible();
	await expect(viewer.getByLabel(/period/i)).toHaveCount(0);
});

test('an invite link leads a fresh install to the calendar', async ({ owner, secondPhone }) => {
	owner.on('dialog', (dialog) => dialog.dismiss());
	const [shareSheet] = await Promise.all([
		owner.waitForEvent('dialog'),
		clickButtons(owner, 'Send link'),
	]);

	await secondPhone.goto(shareSheet.defaultValue().match(/http\S+/)[0]);
	await acceptInvite(secondPhone);

	await expect(secondPhone.getByLabel('Friday, May 1, Period')).toBeVisible();
});

test.describe('with Remote storage', () => {
	test.use({ storageMode: 'Remote' });

	test('a newly logged period reaches the viewer', async ({ owner, viewer }) => {
		await logAndPublishPeriod(owner);
		await clickButtons(viewer, 'Refresh');

		await expect(viewer.getByLabel('Wednesday, May 20, Today, Period')).toBeVisible();
	});
});
