import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import {
	buildConsultRequest,
	createActiveConsult,
	createDoctor,
	fetchConsult,
} from '../support/consults.js';
import { runJobs } from '../support/jobs.js';
import { PRODUCTION_ENTRY, startServerProcess } from '../support/serverProcess.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { joinConsult, recordEvents } from '../support/sockets.js';

const POLL_OPTIONS = { timeout: 10_000 };

const server = setUpTestServer();

/** Starts the production entry, which has no gateway, on the test server's database. */
async function startSecondProcess() {
	const { DATABASE_URL } = server.config;
	const secondProcess = await startServerProcess(PRODUCTION_ENTRY, { DATABASE_URL });
	onTestFinished(() => secondProcess.stop());
	const createAgent = ({ token }) =>
		supertest.agent(secondProcess.url).auth(token, { type: 'bearer' });
	return { ...secondProcess, createAgent };
}

it('delivers a message to a socket on another process', async () => {
	const { patient, doctor, consultId } = await createActiveConsult(server);
	const secondProcess = await startSecondProcess();
	const messages = recordEvents(await joinConsult(server.url, doctor, consultId), 'message:new');
	const patientSocket = await joinConsult(secondProcess.url, patient, consultId);
	// JSON escapes each of these to 6 bytes, which makes the largest possible event.
	const text = '\u0001'.repeat(1000);

	patientSocket.emit('message:send', { consultId, id: randomUUID(), text });

	await expect.poll(() => messages, POLL_OPTIONS).toMatchObject([{ text }]);
});

it('loses and repeats no message when a process is killed mid-chat', async () => {
	const { patient, doctor, consultId } = await createActiveConsult(server);
	await runJobs(server);
	const secondProcess = await startSecondProcess();
	const firstSocket = await joinConsult(secondProcess.url, patient, consultId);
	const messageIds = Array.from({ length: 300 }, () => randomUUID());
	const unacknowledgedIds = new Set(messageIds);
	async function sendMessage(socket, id) {
		const { message } = await socket.emitWithAck('message:send', { consultId, id, text: 'Hi' });
		unacknowledgedIds.delete(message.id);
	}

	const firstAttempts = messageIds.map((id) => sendMessage(firstSocket, id));
	await Promise.any(firstAttempts);
	await Promise.allSettled([...firstAttempts, secondProcess.stop('SIGKILL')]);
	const secondSocket = await joinConsult(server.url, patient, consultId);
	await Promise.all([...unacknowledgedIds].map((id) => sendMessage(secondSocket, id)));

	const { body } = await doctor.request.get(`/consults/${consultId}/messages?after=0`);
	expect(body.map(({ id }) => id).sort()).toEqual(messageIds.sort());
});

it('keeps the wait timeout when the process that scheduled it restarts', async () => {
	const consult = await createActiveConsult(server);
	const secondProcess = await startSecondProcess();
	const doctorAgent = secondProcess.createAgent(consult.doctor);
	await doctorAgent.post(`/doctor/consults/${consult.consultId}/release`).expect(204);
	await runJobs(server);

	await secondProcess.stop('SIGKILL');
	await startSecondProcess();
	await runJobs(server, 'flagOverdueConsult');

	expect(await fetchConsult(consult)).toMatchObject({ isWaitOverdue: true });
});

describe('the production entry without a gateway', () => {
	it('refuses to take a payment', async () => {
		await createDoctor(server);
		const secondProcess = await startSecondProcess();
		const patientAgent = secondProcess.createAgent(await server.createUser());

		const { status, body } = await patientAgent.post('/consults').send(buildConsultRequest());

		expect([status, body.error.code]).toEqual([503, 'payments_unavailable']);
	});

	it('reports that in the offer', async () => {
		const { url } = await startSecondProcess();

		const { body } = await supertest(url).post('/consult-offer').send({});

		expect(body.isPaymentAvailable).toBe(false);
	});
});
