import { expect, test as baseTest } from '@playwright/test';

import { clickButtons } from './support/app';
import { completeCheckout } from './support/checkout';
import { fillUtiIntake, sendChatMessage } from './support/consults';
import { signInWithEmail } from './support/signIn';

const test = baseTest.extend({
	async staffPage({ browser }, providePage) {
		const context = await browser.newContext();
		await providePage(await context.newPage());
		await context.close();
	},
});

async function payForConsult(page, checkoutButton) {
	await clickButtons(page, 'Pay $15.00 and start');
	await completeCheckout(page, checkoutButton);
}

test('a declined payment opens no chat, and can be retried without retyping', async ({ page }) => {
	await fillUtiIntake(page, 'Texas');

	await payForConsult(page, 'Decline');
	await expect(page.getByText('Your payment was declined')).toBeVisible();

	await page.goto('/consults');
	await page.getByRole('button', { name: 'Not paid' }).click();
	await expect(page.getByText("This visit isn't paid yet")).toBeVisible();
	await expect(page.getByRole('textbox', { name: 'Message' })).toHaveCount(0);

	await payForConsult(page, 'Approve');
	await expect(page.getByText('Waiting for a doctor')).toBeVisible();
});

test(
	'a patient with a UTI gets a prescription',
	{ lock: 'doctor@sorrel.test' },
	async ({ page, staffPage: doctorPage }) => {
		await Promise.all([
			signInWithEmail(doctorPage, 'doctor@sorrel.test'),
			fillUtiIntake(page, 'Ohio'),
		]);
		await payForConsult(page, 'Approve');

		await clickButtons(doctorPage, 'Claim UTI visit in Ohio');
		await expect(page.getByText('American Board of Family Medicine')).toBeVisible();
		await sendChatMessage(doctorPage, 'Any fever?');
		await expect(page.getByText('Any fever?')).toBeVisible();
		await sendChatMessage(page, 'No fever');
		await expect(doctorPage.getByText('No fever')).toBeVisible();

		await clickButtons(doctorPage, 'Prescribe');
		await doctorPage.getByRole('radio', { name: 'Nitrofurantoin' }).click();
		await doctorPage.getByLabel('Dose and directions').fill('1 capsule twice a day for 5 days');
		await doctorPage.getByLabel('Quantity').fill('10 capsules');
		await clickButtons(doctorPage, 'Save');
		await expect(page.getByText('Not sent yet')).toBeVisible();

		await clickButtons(doctorPage, 'Phone it in', 'Mark as sent', 'Yes, I phoned it in');
		await expect(page.getByText('for same-day pickup')).toBeVisible();

		await clickButtons(doctorPage, 'End visit');
		await doctorPage.getByLabel('Summary for the patient').fill('Finish all 10 capsules.');
		await clickButtons(doctorPage, 'Finish');
		await expect(page.getByText('Finish all 10 capsules.')).toBeVisible();
	},
);
