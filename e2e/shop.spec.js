import { expect, test as baseTest } from '@playwright/test';

import { clickButtons, completeOnboarding, openTab } from './support/app';
import { completeCheckout } from './support/checkout';
import { signInWithEmail } from './support/signIn';

const ADDRESS_FIELDS = {
	'Full name': 'Sam Rivera',
	'Street address': '12 Elm St',
	City: 'Columbus',
	State: 'Ohio',
	'ZIP code': '43004',
};

const test = baseTest.extend({
	/** An anonymous Local user at checkout, with one cup and a complete address. */
	async buyerPage({ page }, provideFixture) {
		await completeOnboarding(page);
		await openTab(page, 'Shop');
		await clickButtons(page, /^Menstrual cup, small/, 'Add to cart', 'View cart', 'Check out');
		for (const [label, text] of Object.entries(ADDRESS_FIELDS)) {
			await page.getByLabel(label, { exact: true }).fill(text);
		}
		await provideFixture(page);
	},

	async adminPage({ browser }, provideFixture) {
		const context = await browser.newContext();
		const page = await context.newPage();
		await signInWithEmail(page, 'admin@sorrel.test');
		await provideFixture(page);
		await context.close();
	},
});

async function submitPayment(page, buttonName) {
	await clickButtons(page, 'Pay $24.00');
	await completeCheckout(page, buttonName);
}

test('a purchase appears in the order history', async ({ buyerPage }) => {
	await submitPayment(buyerPage, 'Approve');
	await buyerPage.getByText('Thanks for your order').waitFor();

	await clickButtons(buyerPage, 'Back', 'Your orders');

	await expect(buyerPage.getByRole('button', { name: /Order #\d+.*Paid.*\$24\.00/ })).toBeVisible();
});

test('a declined payment can be retried', async ({ buyerPage }) => {
	await submitPayment(buyerPage, 'Decline');
	await expect(buyerPage.getByRole('alert')).toContainText('Your payment was declined');

	await submitPayment(buyerPage, 'Approve');

	await expect(buyerPage.getByText('Thanks for your order')).toBeVisible();
});

test(
	"the buyer sees an admin's shipment and refund",
	{ lock: 'admin@sorrel.test' },
	async ({ buyerPage, adminPage }) => {
		await submitPayment(buyerPage, 'Approve');
		const title = await buyerPage.getByRole('heading', { name: /^Order #/ }).textContent();
		await adminPage.getByLabel('Search by order number').fill(title.replace('Order #', ''));

		await clickButtons(adminPage, new RegExp(title), 'Mark as shipped');
		await adminPage.getByLabel('Tracking number').fill('940010000001');
		await clickButtons(adminPage, 'Save', 'Refund order', 'Refund $24.00');
		await adminPage.getByText('Refund started').waitFor();
		await buyerPage.reload();

		await expect(buyerPage.getByText('940010000001')).toBeVisible();
		await expect(buyerPage.getByText('$24.00 is going back to your card')).toBeVisible();
	},
);
