import { describe, expect, it, vi } from 'vitest';

import { runJobs } from '../support/jobs.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
	buildOrderRequest,
	completePayment,
	countRefunds,
	createProduct,
	createPurchase,
	fetchOrder,
} from '../support/shop.js';

describe('a failing gateway', () => {
	const server = setUpTestServer();

	/** Makes the next call take effect at the gateway, and then reject. */
	function dropNextResponse(functionName) {
		const callOriginal = server.paymentGateway[functionName];
		return vi.spyOn(server.paymentGateway, functionName).mockImplementationOnce(async (request) => {
			await callOriginal(request);
			throw new Error('Connection reset');
		});
	}

	async function cancelAndRetryRefund({ user, order }) {
		await user.request.post(`/orders/${order.id}/cancel`).expect(200);
		await runJobs(server);
		await runJobs(server, 'refundCheckout');
	}

	it('refunds once after it rejected the first attempt', async () => {
		const purchase = await createPurchase(server, 'paid');
		const refundPayment = vi
			.spyOn(server.paymentGateway, 'refundPayment')
			.mockRejectedValueOnce(new Error('Unavailable'));

		await cancelAndRetryRefund(purchase);

		expect(refundPayment).toHaveBeenCalledTimes(2);
		expect(await countRefunds(server, purchase.payment)).toBe(1);
	});

	it('refunds once after the response to the first attempt was lost', async () => {
		const purchase = await createPurchase(server, 'paid');
		const refundPayment = dropNextResponse('refundPayment');

		await cancelAndRetryRefund(purchase);

		expect(refundPayment).toHaveBeenCalledTimes(2);
		expect(await countRefunds(server, purchase.payment)).toBe(1);
	});

	it('receives the same idempotency key when a checkout is retried', async () => {
		const user = await server.createUser();
		const orderRequest = buildOrderRequest([await createProduct(server)]);
		const createCheckout = dropNextResponse('createCheckout');
		await user.request.post('/orders').send(orderRequest).expect(502);

		const { body } = await user.request.post('/orders').send(orderRequest);

		const idempotencyKeys = createCheckout.mock.calls.map(([checkout]) => checkout.idempotencyKey);
		expect(idempotencyKeys).toEqual([body.payment.id, body.payment.id]);
	});

	it('has its approval applied by the job after a status request failed', async () => {
		const purchase = await createPurchase(server, 'pending');
		dropNextResponse('getCheckoutStatus');
		const response = await completePayment(server, purchase, 'approved');

		await runJobs(server, 'settleCheckout');

		expect(response.status).toBe(502);
		expect((await fetchOrder(purchase)).status).toBe('paid');
	});
});

describe('a stalled gateway', () => {
	const server = setUpTestServer({
		environment: { PAYMENT_TIMEOUT_MS: '1' },
		paymentGateway: { createCheckout: () => new Promise(() => {}) },
	});

	it('times out', async () => {
		const user = await server.createUser();
		const orderRequest = buildOrderRequest([await createProduct(server)]);

		const { body } = await user.request.post('/orders').send(orderRequest);

		expect(body.error.code).toBe('payment_gateway_failed');
	});
});
