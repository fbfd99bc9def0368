import { test } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { clickButtons, completeOnboarding, openTab } from './support/app';
import { completeCheckout } from './support/checkout';
import { fillUtiIntake, sendChatMessage } from './support/consults';
import { signInWithEmail } from './support/signIn';

test("a new user's screens are accessible", async ({ page }) => {
	await page.goto('/');
	await expectAccessible(page, 'Free, with no ads');

	await clickButtons(page, 'Continue anonymously');
	await expectAccessible(page, 'No email means no recovery');

	await clickButtons(page, 'Stay anonymous', 'Continue', 'I understand');
	await expectAccessible(page, "What's your cycle like?");
});

test("a tracker user's screens are accessible", async ({ page }) => {
	await signInWithEmail(page, 'demo@sorrel.test');
	await expectAccessible(page, 'Next period');

	await clickButtons(page, 'Log today');
	await expectAccessible(page, 'Another symptom');

	await clickButtons(page, 'Close');
	await openTab(page, 'Insights');
	await expectAccessible(page, 'Symptom patterns');

	await openTab(page, 'Shop');
	await expectAccessible(page, 'Menstrual cup, small');

	await openTab(page, 'Care');
	await clickButtons(page, /^Assistant/, 'What helps cramps?');
	await expectAccessible(page, 'Ask a real doctor');
});

test("an owner's and a viewer's sharing screens are accessible", async ({ page, browser }) => {
	await completeOnboarding(page);
	await openTab(page, 'More');
	await clickButtons(page, 'Sharing', 'Invite someone');
	await page.getByLabel('Who is this for?').fill('Sam');
	await clickButtons(page, 'Create');
	const inviteCode = await page.getByText(/^(\w{4}-){3}\w{4}$/).textContent();
	await clickButtons(page, 'Options for Sam');
	await expectAccessible(page, 'Stop sharing');

	const viewerPage = await browser.newPage();
	await viewerPage.goto(`/invite?code=${inviteCode}`);
	await viewerPage.getByLabel('Who invited you?').fill('Alex');
	await clickButtons(viewerPage, 'Accept invite');
	await expectAccessible(viewerPage, 'Last updated');
	await viewerPage.close();
});

test(
	"a patient's and a doctor's screens are accessible",
	{ lock: 'doctor@sorrel.test' },
	async ({ page, browser }) => {
		const doctorPage = await browser.newPage();
		await Promise.all([
			signInWithEmail(doctorPage, 'doctor@sorrel.test'),
			fillUtiIntake(page, 'Maine'),
		]);
		await expectAccessible(page, '$15.00 for the visit');

		await clickButtons(page, 'Pay $15.00 and start');
		await completeCheckout(page, 'Approve');
		await expectAccessible(doctorPage, 'Maine');

		await clickButtons(doctorPage, 'Claim UTI visit in Maine');
		await sendChatMessage(doctorPage, 'Any fever?');
		await expectAccessible(page, 'Any fever?');
		await expectAccessible(doctorPage, 'Any fever?');
		await doctorPage.close();
	},
);

test("an admin's screens are accessible", { lock: 'admin@sorrel.test' }, async ({ page }) => {
	await signInWithEmail(page, 'admin@sorrel.test');
	await expectAccessible(page, /No orders here|Order #/);

	await openTab(page, 'Products');
	await expectAccessible(page, 'Menstrual cup, small');

	await clickButtons(page, 'Add a product', 'Save');
	await expectAccessible(page, 'Not saved yet');
});
