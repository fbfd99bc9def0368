import { describe, expect, it } from 'vitest';

import { runJobs } from '../support/jobs.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { completePayment, countRefunds, createPurchase, fetchOrder } from '../support/shop.js';

const server = setUpTestServer();

const settlePayment = ({ user, payment }) => user.request.post(`/payments/${payment.id}/settle`);
const approveCheckout = ({ payment }) =>
	server.paymentGateway.completeCheckout(payment.id, 'approved');

describe('POST /payments/{paymentId}/settle', () => {
	it.each([
		['approved', 'paid'],
		['declined', 'pending'],
	])('reports a checkout that was %s, and leaves the order %s', async (outcome, orderStatus) => {
		const purchase = await createPurchase(server, 'pending');

		const { body } = await completePayment(server, purchase, outcome);

		expect(body.status).toBe(outcome);
		expect((await fetchOrder(purchase)).status).toBe(orderStatus);
	});

	it('does not approve an unfinished checkout', async () => {
		const { body } = await settlePayment(await createPurchase(server, 'pending'));

		expect(body.status).toBe('pending');
	});

	it('applies an approval once for concurrent requests', async () => {
		const purchase = await createPurchase(server, 'pending');
		await approveCheckout(purchase);

		const responses = await Promise.all(Array.from({ length: 8 }, () => settlePayment(purchase)));

		expect(responses.map(({ body }) => body.status)).toEqual(Array(8).fill('approved'));
		expect(await countRefunds(server, purchase.payment)).toBe(0);
	});

	it("does not find another user's payment", async () => {
		const { payment } = await createPurchase(server, 'pending');

		const response = await settlePayment({ user: await server.createUser(), payment });

		expect(response.status).toBe(404);
	});
});

describe('the settlement job', () => {
	it('polls until a user who never returns has paid', async () => {
		const purchase = await createPurchase(server, 'pending');
		await runJobs(server, 'settleCheckout');
		await approveCheckout(purchase);

		await runJobs(server, 'settleCheckout');

		expect((await fetchOrder(purchase)).status).toBe('paid');
	});

	it('stops polling expired checkouts', async () => {
		await createPurchase(server, 'pending');
		await server.pool.query('UPDATE fake_gateway.checkouts SET expires_at = now()');

		await runJobs(server, 'settleCheckout');

		const { rowCount } = await server.pool.query(
			`SELECT FROM graphile_worker.jobs WHERE task_identifier = 'settleCheckout'`,
		);
		expect(rowCount).toBe(0);
	});
});

it('refunds once an approval that arrives after the order expired', async () => {
	const purchase = await createPurchase(server, 'pending');
	await runJobs(server, 'expireOrder');
	await approveCheckout(purchase);

	await Promise.all([
		settlePayment(purchase),
		settlePayment(purchase),
		runJobs(server, 'settleCheckout'),
	]);

	expect(await fetchOrder(purchase)).toMatchObject({ status: 'cancelled', isRefunded: true });
	expect(await countRefunds(server, purchase.payment)).toBe(1);
});

describe('account deletion', () => {
	it('refunds a later approval once', async () => {
		const purchase = await createPurchase(server, 'pending');
		await purchase.user.request.delete('/me').expect(204);
		await approveCheckout(purchase);

		await runJobs(server, 'settleCheckout');
		await runJobs(server, 'settleCheckout');

		expect(await countRefunds(server, purchase.payment)).toBe(1);
	});

	it('refunds a concurrent approval once', async () => {
		const purchase = await createPurchase(server, 'pending');
		await approveCheckout(purchase);

		await Promise.all([settlePayment(purchase), purchase.user.request.delete('/me').expect(204)]);
		await runJobs(server, 'settleCheckout');

		expect(await countRefunds(server, purchase.payment)).toBe(1);
	});

	it('leaves no job that would refund a delivered order', async () => {
		const { user, payment } = await createPurchase(server, 'delivered');
		await user.request.delete('/me').expect(204);

		await runJobs(server, 'settleCheckout');

		expect(await countRefunds(server, payment)).toBe(0);
	});
});
