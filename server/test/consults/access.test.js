import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
	createActiveConsult,
	createDoctor,
	createWaitingConsult,
	postDoctorAction,
} from '../support/consults.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { connectSocket, joinConsult, recordEvents } from '../support/sockets.js';

const server = setUpTestServer();

/** Sends a message as the patient, and returns the messages that `socket` received. */
async function observePatientMessage(socket, { patient, consultId }) {
	const messages = recordEvents(socket, 'message:new');
	const patientSocket = await joinConsult(server.url, patient, consultId);
	const deliveredMessages = recordEvents(patientSocket, 'message:new');
	await patientSocket.emitWithAck('message:send', { consultId, id: randomUUID(), text: 'Private' });
	await expect.poll(() => deliveredMessages).toHaveLength(1);
	// A socket delivers in order, so this acknowledgement follows any event that was sent to it.
	await socket.emitWithAck('consult:join', { consultId });
	return messages;
}

describe.each([
	['another user', () => server.createUser()],
	['an unassigned doctor', () => createDoctor(server)],
	['an admin', () => server.createUser({ role: 'admin' })],
])('%s', (description, createUser) => {
	it.each([
		['get', ''],
		['get', '/messages'],
		['post', '/refund'],
		['post', '/wait'],
		['delete', ''],
	])('gets 404 from %s /consults/{consultId}%s', async (method, suffix) => {
		const { consultId } = await createActiveConsult(server);
		const user = await createUser();

		const response = await user.request[method](`/consults/${consultId}${suffix}`);

		expect(response.status).toBe(404);
	});

	it('cannot join the room', async () => {
		const { consultId } = await createActiveConsult(server);
		const socket = await connectSocket(server.url, await createUser());

		const { error } = await socket.emitWithAck('consult:join', { consultId });

		expect(error.code).toBe('not_found');
	});

	it('receives no message after a refused join', async () => {
		const consult = await createActiveConsult(server);
		const socket = await joinConsult(server.url, await createUser(), consult.consultId);

		expect(await observePatientMessage(socket, consult)).toEqual([]);
	});

	it('cannot send a message', async () => {
		const { consultId } = await createActiveConsult(server);
		const socket = await connectSocket(server.url, await createUser());

		const message = { consultId, id: randomUUID(), text: 'Hello' };
		const { error } = await socket.emitWithAck('message:send', message);

		expect(error.code).toBe('not_found');
	});
});

describe('a doctor who released the consult', () => {
	it('cannot read it', async () => {
		const consult = await createActiveConsult(server);
		await postDoctorAction(consult, 'release');

		const response = await consult.doctor.request.get(`/consults/${consult.consultId}`);

		expect(response.status).toBe(404);
	});

	it('receives no later message on a socket that joined earlier', async () => {
		const consult = await createActiveConsult(server);
		const socket = await joinConsult(server.url, consult.doctor, consult.consultId);

		await postDoctorAction(consult, 'release');
		await postDoctorAction({ ...consult, doctor: await createDoctor(server) }, 'claim');

		expect(await observePatientMessage(socket, consult)).toEqual([]);
	});

	it('receives messages after claiming it again', async () => {
		const consult = await createActiveConsult(server);
		const socket = await joinConsult(server.url, consult.doctor, consult.consultId);

		await postDoctorAction(consult, 'release');
		await postDoctorAction(consult, 'claim');

		expect(await observePatientMessage(socket, consult)).toHaveLength(1);
	});
});

it('refuses a socket with an unknown token', async () => {
	await expect(connectSocket(server.url, { token: 'unknown' })).rejects.toThrow('unauthorized');
});

it.each(['/doctor/queue', '/admin/consults'])('refuses %s to a patient', async (path) => {
	const { patient } = await createWaitingConsult(server);

	const response = await patient.request.get(path);

	expect(response.status).toBe(403);
});

it("includes the intake and the chat in the patient's export", async () => {
	const { patient, consultId } = await createActiveConsult(server);
	const socket = await connectSocket(server.url, patient);
	await socket.emitWithAck('message:send', { consultId, id: randomUUID(), text: 'Hello' });

	const { body } = await patient.request.get('/me/export');

	expect(body.consults).toMatchObject([
		{ intake: { name: 'Riley Chen' }, messages: [{ text: 'Hello' }] },
	]);
});
