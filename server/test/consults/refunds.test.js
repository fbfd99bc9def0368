import { describe, expect, it } from 'vitest';

import {
	completePayment,
	createActiveConsult,
	createUnpaidConsult,
	createWaitingConsult,
	fetchConsult,
	postDoctorAction,
} from '../support/consults.js';
import { runJobs } from '../support/jobs.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { joinConsult, recordEvents } from '../support/sockets.js';

const server = setUpTestServer();

async function getRefundCount({ paymentId }) {
	await runJobs(server);
	const { refundCount } = await server.paymentGateway.getCheckout(paymentId);
	return refundCount;
}

function postRefund({ patient, consultId }) {
	return patient.request.post(`/consults/${consultId}/refund`);
}

describe('the wait timeout', () => {
	it('is due 15 minutes after the payment', async () => {
		const { consultId } = await createWaitingConsult(server);

		const { rows } = await server.pool.query(
			`SELECT extract(epoch FROM run_at - paid_at) AS seconds
			FROM graphile_worker.jobs JOIN consults ON key = 'consultTimeout:' || consults.id
			WHERE consults.id = $1`,
			[consultId],
		);

		expect(rows).toEqual([{ seconds: 900 }]);
	});

	it('emits consult:status', async () => {
		const { patient, consultId } = await createWaitingConsult(server);
		const socket = await joinConsult(server.url, patient, consultId);
		const events = recordEvents(socket, 'consult:status');

		await runJobs(server, 'flagOverdueConsult');

		await expect
			.poll(() => events)
			.toContainEqual({ consultId, status: 'waiting', isWaitOverdue: true });
	});

	it('restarts when the patient keeps waiting', async () => {
		const consult = await createWaitingConsult(server);
		await runJobs(server, 'flagOverdueConsult');

		await consult.patient.request.post(`/consults/${consult.consultId}/wait`);

		expect(await fetchConsult(consult)).toMatchObject({ status: 'waiting', isWaitOverdue: false });
	});
});

describe("a patient's refund", () => {
	it('is paid once for repeated requests', async () => {
		const consult = await createWaitingConsult(server);

		await Promise.all([postRefund(consult).expect(204), postRefund(consult).expect(204)]);

		expect(await getRefundCount(consult)).toBe(1);
	});

	it('is refused after a doctor has joined', async () => {
		const consult = await createActiveConsult(server);

		await postRefund(consult).expect(409);

		expect(await getRefundCount(consult)).toBe(0);
	});

	it('cannot succeed together with a concurrent claim', { repeats: 9 }, async () => {
		const consult = await createWaitingConsult(server);

		const responses = await Promise.all([postDoctorAction(consult, 'claim'), postRefund(consult)]);

		expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
	});
});

describe('deleting an account', () => {
	it.each([
		['a waiting consult', createWaitingConsult],
		['a claimed consult with no reply', createActiveConsult],
	])('refunds %s', async (description, createConsult) => {
		const consult = await createConsult(server);

		await consult.patient.request.delete('/me').expect(204);

		expect(await getRefundCount(consult)).toBe(1);
	});

	it('refunds a payment that settles concurrently', { repeats: 9 }, async () => {
		const consult = await createUnpaidConsult(server);
		await server.paymentGateway.completeCheckout(consult.paymentId, 'approved');

		await Promise.all([
			consult.patient.request.post(`/payments/${consult.paymentId}/settle`),
			consult.patient.request.delete('/me').expect(204),
		]);
		await runJobs(server, 'settleCheckout');

		expect(await getRefundCount(consult)).toBe(1);
	});

	it('does not refund a closed consult', async () => {
		const consult = await createActiveConsult(server);
		await postDoctorAction(consult, 'close', { summary: 'Rest.' });

		await consult.patient.request.delete('/me').expect(204);

		expect(await getRefundCount(consult)).toBe(0);
	});

	it('closes its sockets', async () => {
		const { patient, consultId } = await createWaitingConsult(server);
		const socket = await joinConsult(server.url, patient, consultId);

		await patient.request.delete('/me');

		await expect.poll(() => socket.connected).toBe(false);
	});
});

describe('an admin', () => {
	const createAdmin = () => server.createUser({ role: 'admin' });

	it("finds only billing fields by the patient's reference", async () => {
		const { id, reference } = await fetchConsult(await createActiveConsult(server));
		const admin = await createAdmin();

		const { body } = await admin.request.get('/admin/consults').query({ reference });

		expect(body.consults).toEqual([
			{ id, reference, status: 'active', priceCents: 1500, paidAt: expect.any(String) },
		]);
	});

	it('matches the start of a reference in any letter case', async () => {
		const { id, reference } = await fetchConsult(await createWaitingConsult(server));
		const admin = await createAdmin();

		const { body } = await admin.request
			.get('/admin/consults')
			.query({ reference: reference.slice(0, 7).toLowerCase() });

		expect(body.consults).toMatchObject([{ id }]);
	});

	it('pages through paid consults, newest first', async () => {
		const older = await createWaitingConsult(server);
		await completePayment(server, await createUnpaidConsult(server), 'declined');
		const newer = await createWaitingConsult(server);
		const { request } = await createAdmin();

		const { body: firstPage } = await request.get('/admin/consults?limit=1');
		const { body: secondPage } = await request.get(
			`/admin/consults?limit=1&cursor=${firstPage.nextCursor}`,
		);

		expect([...firstPage.consults, ...secondPage.consults].map(({ id }) => id)).toEqual([
			newer.consultId,
			older.consultId,
		]);
	});

	it('refunds a closed consult once', async () => {
		const consult = await createActiveConsult(server);
		await postDoctorAction(consult, 'close', { summary: 'Rest.' });
		const admin = await createAdmin();

		await admin.request.post(`/admin/consults/${consult.consultId}/refund`).expect(204);
		await admin.request.post(`/admin/consults/${consult.consultId}/refund`).expect(204);

		expect(await getRefundCount(consult)).toBe(1);
	});

	it('leaves an audit event for a refund', async () => {
		const { consultId } = await createWaitingConsult(server);
		const admin = await createAdmin();

		await admin.request.post(`/admin/consults/${consultId}/refund`);

		const { rows } = await server.pool.query(
			'SELECT action, subject_id FROM audit_events WHERE actor_id = $1',
			[admin.id],
		);
		expect(rows).toEqual([{ action: 'consult.refund', subject_id: consultId }]);
	});

	it('cannot refund an unpaid consult', async () => {
		const { consultId } = await createUnpaidConsult(server);
		const admin = await createAdmin();

		const response = await admin.request.post(`/admin/consults/${consultId}/refund`);

		expect(response.status).toBe(409);
	});
});
