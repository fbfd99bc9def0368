import { randomUUID } from 'node:crypto';

import { createActiveConsult, postPrescription } from './consults.js';
import { listOperations, sendOperation } from './contract.js';
import { acceptInvite, buildShareFields, createPendingShare } from './shares.js';
import { buildOrderRequest, completePayment, createProduct } from './shop.js';
import { joinConsult } from './sockets.js';

const SYNC_UPLOAD_PATTERN = /^PUT \/sync\/[\w-]+$/;

async function uploadTrackerRecords(server, user) {
	await server.pool.query("UPDATE users SET storage_mode = 'remote' WHERE id = $1", [user.id]);
	const operations = await listOperations();
	for (const operation of operations.filter(({ name }) => SYNC_UPLOAD_PATTERN.test(name))) {
		await sendOperation(user.request, operation).expect(200);
	}
}

async function sendChatMessage(server, { patient, consultId }) {
	const socket = await joinConsult(server.url, patient, consultId);
	await socket.emitWithAck('message:send', { consultId, id: randomUUID(), text: 'Hello' });
	socket.close();
}

async function buyProduct(server, user) {
	const orderRequest = buildOrderRequest([await createProduct(server)]);
	const { body } = await user.request.post('/orders').send(orderRequest).expect(201);
	await completePayment(server, { user, payment: body.payment }, 'approved');
}

/**
 * Creates a user who has used every feature that stores data on the server.
 *
 * @param {object} server A test server.
 * @param {string} [email]
 * @returns {Promise<{ user: object, doctor: object, followedUser: object }>}
 */
export async function createPopulatedUser(server, email) {
	const consult = await createActiveConsult(server, { email });
	const { patient: user, doctor } = consult;
	await sendChatMessage(server, consult);
	await postPrescription(consult).expect(201);
	await uploadTrackerRecords(server, user);
	await buyProduct(server, user);
	await user.request.post('/sync/shares').send(buildShareFields()).expect(201);
	const { owner: followedUser, inviteCode } = await createPendingShare(server);
	await acceptInvite(user, inviteCode).expect(201);
	return { user, doctor, followedUser };
}
