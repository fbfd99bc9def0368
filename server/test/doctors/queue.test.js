import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
	createActiveConsult,
	createDoctor,
	createUnpaidConsult,
	createWaitingConsult,
	fetchConsult,
	postDoctorAction,
} from '../support/consults.js';
import { runJobs } from '../support/jobs.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { connectSocket, recordEvents } from '../support/sockets.js';

const server = setUpTestServer();

async function sendMessage(user, consultId) {
	const socket = await connectSocket(server.url, user);
	await socket.emitWithAck('message:send', { consultId, id: randomUUID(), text: 'Hello' });
}

describe('the queue', () => {
	it("lists paid consults in the doctor's states, oldest first", async () => {
		await createWaitingConsult(server, { state: 'TX' });
		await createWaitingConsult(server, { state: 'NY' });
		await createUnpaidConsult(server, { state: 'TX' });
		await createWaitingConsult(server, { state: 'CA' });
		const doctor = await createDoctor(server, ['CA', 'TX']);

		const { body } = await doctor.request.get('/doctor/queue');

		expect(body.map(({ state }) => state)).toEqual(['TX', 'CA']);
	});

	it('emits queue:changed for a new consult', async () => {
		await runJobs(server);
		const socket = await connectSocket(server.url, await createDoctor(server));
		const events = recordEvents(socket, 'queue:changed');

		await createWaitingConsult(server);
		await runJobs(server);

		await expect.poll(() => events).toHaveLength(1);
	});
});

describe('a claim', () => {
	it('succeeds for one of two racing doctors', { repeats: 4 }, async () => {
		const consult = await createWaitingConsult(server);
		const doctors = [consult.doctor, await createDoctor(server)];

		const responses = await Promise.all(
			doctors.map((doctor) => postDoctorAction({ ...consult, doctor }, 'claim')),
		);

		expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
	});

	it("is refused outside the doctor's states", async () => {
		const { consultId } = await createWaitingConsult(server);
		const doctor = await createDoctor(server, ['HI']);

		const response = await postDoctorAction({ doctor, consultId }, 'claim');

		expect(response.status).toBe(404);
	});

	it('is refused before payment', async () => {
		const response = await postDoctorAction(await createUnpaidConsult(server), 'claim');

		expect(response.status).toBe(409);
	});

	it("shows the doctor's name and certification to the patient", async () => {
		const consult = await createActiveConsult(server);

		expect(await fetchConsult(consult)).toMatchObject({
			status: 'active',
			doctor: { name: 'Dr. Ito', certification: 'Family Medicine' },
		});
	});

	it('sends an email user a mail with no health content', async () => {
		await createActiveConsult(server, { email: 'riley@sorrel.test' });

		await runJobs(server);

		expect(server.mailer.messages).toEqual([
			{
				to: 'riley@sorrel.test',
				subject: 'You have an update in Sorrel',
				text: 'Something new is ready for you. Open Sorrel to see it.',
			},
		]);
	});
});

describe('the first-reply timeout', () => {
	it('returns an unanswered consult to the queue as overdue', async () => {
		const consult = await createActiveConsult(server);
		await sendMessage(consult.patient, consult.consultId);

		await runJobs(server, 'releaseUnansweredConsult');

		expect(await fetchConsult(consult)).toMatchObject({
			status: 'waiting',
			doctor: null,
			isWaitOverdue: true,
		});
	});

	it('leaves an answered consult active', async () => {
		const consult = await createActiveConsult(server);
		await sendMessage(consult.doctor, consult.consultId);

		await runJobs(server, 'releaseUnansweredConsult');

		expect(await fetchConsult(consult)).toMatchObject({ status: 'active' });
	});
});

describe('an assigned consult', () => {
	it.each([
		[['patient', 'doctor'], false],
		[['doctor', 'patient'], true],
		[[], true],
	])('after messages from %j has isAwaitingReply %s', async (senders, expected) => {
		const consult = await createActiveConsult(server);
		for (const sender of senders) await sendMessage(consult[sender], consult.consultId);

		const { body } = await consult.doctor.request.get('/doctor/consults');

		expect(body).toMatchObject([{ isAwaitingReply: expected }]);
	});

	it('keeps its queue position when released', async () => {
		const older = await createActiveConsult(server, { state: 'ME' });
		const newer = await createWaitingConsult(server, { state: 'ME' });

		await postDoctorAction(older, 'release');

		const { body } = await newer.doctor.request.get('/doctor/queue');
		expect(body.map(({ id }) => id)).toEqual([older.consultId, newer.consultId]);
	});

	it('closes with a summary that the patient can read', async () => {
		const consult = await createActiveConsult(server);

		await postDoctorAction(consult, 'close', { summary: 'Drink water.' });

		expect(await fetchConsult(consult)).toMatchObject({
			status: 'closed',
			summary: 'Drink water.',
		});
	});

	it('cannot be closed by another doctor', async () => {
		const { consultId } = await createActiveConsult(server);
		const doctor = await createDoctor(server);

		const response = await postDoctorAction({ doctor, consultId }, 'close', { summary: 'Rest.' });

		expect(response.status).toBe(404);
	});

	it('records each action as an audit event', async () => {
		const consult = await createActiveConsult(server);

		await postDoctorAction(consult, 'release');
		await postDoctorAction(consult, 'claim');
		await postDoctorAction(consult, 'close', { summary: 'Rest.' });

		const { rows } = await server.pool.query(
			'SELECT action FROM audit_events WHERE actor_id = $1 AND subject_id = $2 ORDER BY id',
			[consult.doctor.id, consult.consultId],
		);
		expect(rows.map(({ action }) => action)).toEqual([
			'consult.claim',
			'consult.release',
			'consult.claim',
			'consult.close',
		]);
	});
});
