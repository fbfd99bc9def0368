import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
	createActiveConsult,
	createUnpaidConsult,
	createWaitingConsult,
	postDoctorAction,
} from '../support/consults.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { joinConsult, recordEvents } from '../support/sockets.js';

const server = setUpTestServer();

async function openChat(createConsult = createActiveConsult) {
	const consult = await createConsult(server);
	const { patient, consultId } = consult;
	const socket = await joinConsult(server.url, patient, consultId);
	return {
		...consult,
		socket,
		sendMessage: (text, id = randomUUID()) =>
			socket.emitWithAck('message:send', { consultId, id, text }),
		async fetchMessages(query) {
			const { body } = await patient.request.get(`/consults/${consultId}/messages`).query(query);
			return body;
		},
	};
}

it("delivers the doctor's message with the doctor's name", async () => {
	const { socket, doctor, consultId } = await openChat();
	const messages = recordEvents(socket, 'message:new');
	const doctorSocket = await joinConsult(server.url, doctor, consultId);

	doctorSocket.emit('message:send', { consultId, id: randomUUID(), text: 'Hello' });

	await expect
		.poll(() => messages)
		.toMatchObject([{ sequence: 1, senderRole: 'doctor', doctorName: 'Dr. Ito', text: 'Hello' }]);
});

it('stores a message before acknowledging it', async () => {
	const chat = await openChat();

	const { message } = await chat.sendMessage('It burns');

	expect(await chat.fetchMessages()).toEqual([message]);
});

it('stores a repeated client id once, with no gap in the sequence', async () => {
	const chat = await openChat();
	const id = randomUUID();

	await Promise.all([chat.sendMessage('First', id), chat.sendMessage('First', id)]);
	await chat.sendMessage('Second');

	expect(await chat.fetchMessages()).toMatchObject([
		{ sequence: 1, text: 'First' },
		{ sequence: 2, text: 'Second' },
	]);
});

it('numbers concurrent messages consecutively', async () => {
	const chat = await openChat();

	await Promise.all(['a', 'b', 'c', 'd', 'e'].map((text) => chat.sendMessage(text)));

	expect((await chat.fetchMessages()).map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4, 5]);
});

it('returns only the messages after a sequence', async () => {
	const chat = await openChat();
	await chat.sendMessage('First');
	await chat.sendMessage('Second');

	expect(await chat.fetchMessages({ after: 1 })).toMatchObject([{ text: 'Second' }]);
});

it('keeps the chat of a closed consult readable', async () => {
	const chat = await openChat();
	await chat.sendMessage('Thanks');

	await postDoctorAction(chat, 'close', { summary: 'Rest.' });

	expect(await chat.fetchMessages()).toMatchObject([{ text: 'Thanks' }]);
});

it.each([
	['unpaid', createUnpaidConsult],
	['waiting', createWaitingConsult],
])('refuses a message in a consult that is %s', async (description, createConsult) => {
	const chat = await openChat(createConsult);

	const { error } = await chat.sendMessage('Hello');

	expect(error.code).toBe('invalid_status');
});

it.each([
	['blank text', ' \n'],
	['1,001 characters', 'a'.repeat(1001)],
	['a NUL character', 'a\0b'],
	['a lone surrogate', '\ud800'],
	['a number', 7],
])('refuses %s', async (description, text) => {
	const chat = await openChat();

	const { error } = await chat.sendMessage(text);

	expect(error.code).toBe('invalid_request');
});

it('refuses a message beyond 1,000 per consult', async () => {
	const chat = await openChat();
	await server.pool.query('UPDATE consults SET message_count = 1000 WHERE id = $1', [
		chat.consultId,
	]);

	const { error } = await chat.sendMessage('Hello');

	expect(error.code).toBe('limit_reached');
});
