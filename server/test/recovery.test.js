import { expect, it, onTestFinished, vi } from 'vitest';

import { runTransaction } from '../src/database/transaction.js';
import { enqueueJob } from '../src/jobs/queue.js';
import { enqueueRefund } from '../src/payments/service.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { createPurchase, fetchOrder } from './support/shop.js';

const POLL_OPTIONS = { timeout: 20_000 };

const server = setUpTestServer({ environment: { PAYMENT_TIMEOUT_MS: '60000' } });

function recordRefunds() {
	const checkoutIds = [];
	vi.spyOn(server.paymentGateway, 'refundPayment').mockImplementation(async ({ checkoutId }) => {
		checkoutIds.push(checkoutId);
	});
	return checkoutIds;
}

/** Queues a refund that `workerId` took `lockAge` ago. Its checkout id is also `workerId`. */
async function enqueueLockedRefund(client, workerId, lockAge) {
	await enqueueRefund(client, workerId);
	await client.query(
		`UPDATE graphile_worker._private_jobs SET locked_by = $1, locked_at = now() - $2::interval
		WHERE payload ->> 'checkoutId' = $1`,
		[workerId, lockAge],
	);
}

/** Runs a job whose completion the database refuses to record. */
async function failJobCompletion() {
	await server.pool.query(`
		CREATE FUNCTION refuse_statement() RETURNS trigger LANGUAGE plpgsql
			AS $$ BEGIN RAISE 'Unavailable'; END $$;
		CREATE TRIGGER refuse_completion BEFORE DELETE ON graphile_worker._private_jobs
			EXECUTE FUNCTION refuse_statement()`);
	server.logLines.length = 0;
	await enqueueJob(server.pool, 'deleteExpiredEmailCodes', {});
	await vi.waitUntil(() => server.logLines.join().includes('Job worker error'), POLL_OPTIONS);
	await server.pool.query('DROP FUNCTION refuse_statement CASCADE');
}

it('takes over the job of a dead worker, but not that of a busy one', async () => {
	const refundedCheckoutIds = recordRefunds();

	await runTransaction(server.pool, async (client) => {
		await enqueueLockedRefund(client, 'busy', '1 second');
		await enqueueLockedRefund(client, 'dead', '2 minutes');
	});

	await expect.poll(() => refundedCheckoutIds, POLL_OPTIONS).toEqual(['dead']);
});

it('runs jobs again after it failed to record a completion', async () => {
	const refundedCheckoutIds = recordRefunds();
	await failJobCompletion();

	await enqueueRefund(server.pool, 'later');

	await expect.poll(() => refundedCheckoutIds, POLL_OPTIONS).toContain('later');
});

it('runs a timeout ahead of the jobs that wait for a stalled gateway', async () => {
	const purchase = await createPurchase(server, 'pending');
	const stalledResponse = new Promise((resolve) => onTestFinished(() => resolve()));
	vi.spyOn(server.paymentGateway, 'refundPayment').mockReturnValue(stalledResponse);

	await runTransaction(server.pool, async (client) => {
		for (let index = 0; index < 20; index += 1) await enqueueRefund(client, `checkout-${index}`);
		await enqueueJob(client, 'expireOrder', { orderId: purchase.order.id });
	});

	await expect
		.poll(() => fetchOrder(purchase), POLL_OPTIONS)
		.toMatchObject({ status: 'cancelled' });
});

it("frees the pool slot of the socket adapter's lost connection", async () => {
	const removedProcessIds = [];
	server.pool.on('remove', (client) => removedProcessIds.push(client.processID));

	const { rows } = await server.pool.query(
		`SELECT pid, pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN "socket.io%'`,
	);

	await expect.poll(() => removedProcessIds, POLL_OPTIONS).toContain(rows[0].pid);
});
