import { describe, expect, it } from 'vitest';

import {
	buildConsultRequest,
	completePayment,
	createDoctor,
	createUnpaidConsult,
	createWaitingConsult,
	fetchConsult,
} from '../support/consults.js';
import { runJobs } from '../support/jobs.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

describe('POST /consult-offer', () => {
	it('gives the price without an account', async () => {
		const { body } = await server.request.post('/consult-offer').send({});

		expect(body).toMatchObject({ priceCents: 1500, isPaymentAvailable: true });
	});

	it('reports a state in which no doctor is licensed', async () => {
		const { body } = await server.request.post('/consult-offer').send({ state: 'WY' });

		expect(body).toMatchObject({ isStateCovered: false, isDoctorOnline: false });
	});

	it.each([
		['1 second', true],
		['2 minutes', false],
	])('with a queue read %s ago, reports isDoctorOnline as %s', async (interval, expected) => {
		const doctor = await createDoctor(server, ['VT']);
		await doctor.request.get('/doctor/queue');
		await server.pool.query('UPDATE doctors SET last_seen_at = last_seen_at - $1::interval', [
			interval,
		]);

		const { body } = await server.request.post('/consult-offer').send({ state: 'VT' });

		expect(body).toMatchObject({ isStateCovered: true, isDoctorOnline: expected });
	});
});

describe('POST /consults', () => {
	it('opens one checkout for concurrent identical requests', async () => {
		await createDoctor(server);
		const patient = await server.createUser();
		const request = buildConsultRequest();

		const responses = await Promise.all(
			[1, 2, 3].map(() => patient.request.post('/consults').send(request)),
		);

		expect(new Set(responses.map(({ body }) => body.payment.id)).size).toBe(1);
	});

	it('returns the approved payment when repeated after paying', async () => {
		const { patient, request, paymentId } = await createWaitingConsult(server);

		const { body } = await patient.request.post('/consults').send(request);

		expect(body.payment).toMatchObject({ id: paymentId, status: 'approved' });
	});

	it('keeps the intake of a paid consult', async () => {
		const { patient, request } = await createWaitingConsult(server);
		const intake = { ...request.intake, allergies: 'Sulfa' };

		const { body } = await patient.request.post('/consults').send({ ...request, intake });

		expect(body.consult.intake.allergies).toBe('None');
	});

	it('stores a corrected intake before payment', async () => {
		const { patient, request } = await createUnpaidConsult(server);
		const intake = { ...request.intake, allergies: 'Sulfa' };

		const { body } = await patient.request.post('/consults').send({ ...request, intake });

		expect(body.consult.intake.allergies).toBe('Sulfa');
	});

	it('refuses a second consult while one is open', async () => {
		const { patient, consultId } = await createWaitingConsult(server);

		const { body } = await patient.request.post('/consults').send(buildConsultRequest());

		expect(body.error).toMatchObject({ code: 'consult_open', details: { consultId } });
	});

	it("refuses the id of another user's consult", async () => {
		const { request } = await createUnpaidConsult(server);
		const otherUser = await server.createUser();

		const response = await otherUser.request.post('/consults').send(request);

		expect(response.status).toBe(404);
	});

	it.each([
		['another price', { ...buildConsultRequest(), expectedPriceCents: 1 }, 'price_changed'],
		['an uncovered state', buildConsultRequest({ state: 'WY' }), 'state_not_covered'],
		['a missing consent', buildConsultRequest({ hasConsented: false }), 'invalid_request'],
		['a blank name', buildConsultRequest({ name: '  ' }), 'invalid_request'],
		['a future birth date', buildConsultRequest({ birthDate: '2999-01-01' }), 'invalid_request'],
		['a cycle history', buildConsultRequest({ dayLogs: [] }), 'invalid_request'],
	])('refuses %s and stores nothing', async (description, request, expectedCode) => {
		await createDoctor(server);
		const patient = await server.createUser();

		const { body } = await patient.request.post('/consults').send(request);

		expect(body.error.code).toBe(expectedCode);
		await patient.request.get('/consults').expect([]);
	});
});

describe('a declined payment', () => {
	it('leaves the consult pending', async () => {
		const consult = await createUnpaidConsult(server);

		await completePayment(server, consult, 'declined');

		expect(await fetchConsult(consult)).toMatchObject({ status: 'pending_payment' });
	});

	it('can be retried with the same request', async () => {
		const consult = await createUnpaidConsult(server);
		await completePayment(server, consult, 'declined');

		const { body } = await consult.patient.request.post('/consults').send(consult.request);
		await completePayment(server, { ...consult, paymentId: body.payment.id }, 'approved');

		expect(await fetchConsult(consult)).toMatchObject({ status: 'waiting' });
	});
});

describe('an unpaid consult', () => {
	it('is queued by a payment approved after the app was killed', async () => {
		const consult = await createUnpaidConsult(server);
		await server.paymentGateway.completeCheckout(consult.paymentId, 'approved');

		await runJobs(server, 'settleCheckout');

		expect(await fetchConsult(consult)).toMatchObject({ status: 'waiting' });
	});

	it('refunds a payment approved after a new consult replaced it', async () => {
		const consult = await createUnpaidConsult(server);
		await consult.patient.request.post('/consults').send(buildConsultRequest());

		await completePayment(server, consult, 'approved');
		await runJobs(server);

		expect(await server.paymentGateway.getCheckout(consult.paymentId)).toMatchObject({
			refundCount: 1,
		});
	});

	it('can be discarded', async () => {
		const { patient, consultId } = await createUnpaidConsult(server);

		await patient.request.delete(`/consults/${consultId}`);

		await patient.request.get('/consults').expect([]);
	});

	it('is deleted when it expires', async () => {
		const { patient } = await createUnpaidConsult(server);

		await runJobs(server, 'expireUnpaidConsult');

		await patient.request.get('/consults').expect([]);
	});
});

describe('a paid consult', () => {
	it('does not expire', async () => {
		const consult = await createWaitingConsult(server);

		await runJobs(server, 'expireUnpaidConsult');

		expect(await fetchConsult(consult)).toMatchObject({ status: 'waiting' });
	});

	it('cannot be discarded', async () => {
		const { patient, consultId } = await createWaitingConsult(server);

		const response = await patient.request.delete(`/consults/${consultId}`);

		expect(response.status).toBe(409);
	});
});
