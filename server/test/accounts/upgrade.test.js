import { describe, expect, it } from 'vitest';

import { createEmailAddress, getWrongCode, requestCode } from '../support/emailCodes.js';
import { createPopulatedUser } from '../support/populatedUser.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { buildOrderRequest, createPurchase, getStock } from '../support/shop.js';

const server = setUpTestServer();

async function createAccountWithCode(fields) {
	const submission = await requestCode(server);
	const account = await server.createUser({ email: submission.email, ...fields });
	return { account, submission };
}

describe('POST /auth/upgrade', () => {
	const postUpgrade = (user, submission) => user.request.post('/auth/upgrade').send(submission);

	it('lets the address sign in to the same id', async () => {
		const user = await server.createUser();
		const email = createEmailAddress();

		await postUpgrade(user, await requestCode(server, email));

		const submission = await requestCode(server, email);
		const { body } = await server.request.post('/auth/email/verify').send(submission);
		expect(body.user.id).toBe(user.id);
	});

	it('accepts a repeated request', async () => {
		const user = await server.createUser();
		const submission = await requestCode(server);
		await postUpgrade(user, submission);

		const response = await postUpgrade(user, submission);

		expect(response.status).toBe(200);
	});

	it("reports a taken address with its account's storage mode", async () => {
		const { submission } = await createAccountWithCode({ storageMode: 'remote' });

		const { body } = await postUpgrade(await server.createUser(), submission);

		expect(body.error).toMatchObject({ code: 'email_taken', details: { storageMode: 'remote' } });
	});

	it('keeps the code of a taken address valid for a merge', async () => {
		const user = await server.createUser();
		const { account, submission } = await createAccountWithCode();
		await postUpgrade(user, submission);

		const { body } = await user.request.post('/auth/merge').send(submission);

		expect(body.user.id).toBe(account.id);
	});

	it("refuses a staff member's address", async () => {
		const { submission } = await createAccountWithCode({ role: 'admin' });

		const { body } = await postUpgrade(await server.createUser(), submission);

		expect(body.error.code).toBe('forbidden');
	});
});

describe('POST /auth/merge', () => {
	const postMerge = (user, submission) =>
		user.request.post('/auth/merge').send(submission).expect(200);

	it('moves consults, orders and followed calendars', async () => {
		const { user } = await createPopulatedUser(server);
		const { account, submission } = await createAccountWithCode();

		await postMerge(user, submission);

		const { body } = await account.request.get('/me/export');
		expect(body).toMatchObject({
			consults: [{ status: 'active' }],
			orders: [{ status: 'paid' }],
			shares: [{ role: 'viewer', status: 'active' }],
		});
	});

	it('moves the payments, so that they can still be refunded', async () => {
		const { user } = await createPopulatedUser(server);
		const { account, submission } = await createAccountWithCode();

		await postMerge(user, submission);

		const { rowCount } = await server.pool.query('SELECT FROM payments WHERE user_id = $1', [
			account.id,
		]);
		expect(rowCount).toBe(2);
	});

	it('deletes the anonymous account', async () => {
		const user = await server.createUser();
		const { submission } = await createAccountWithCode();

		await postMerge(user, submission);

		const { rowCount } = await server.pool.query('SELECT FROM users WHERE id = $1', [user.id]);
		expect(rowCount).toBe(0);
	});

	it('keeps one reservation when both accounts have an unpaid order', async () => {
		const { user, product } = await createPurchase(server, 'pending');
		const { account, submission } = await createAccountWithCode();
		await account.request
			.post('/orders')
			.send(buildOrderRequest([product], 1))
			.expect(201);

		await postMerge(user, submission);

		expect(await getStock(server, product)).toBe(9);
	});
});

describe.each(['/auth/upgrade', '/auth/merge'])('POST %s', (path) => {
	it('does not reveal a taken address to a wrong code', async () => {
		const user = await server.createUser();
		const { submission } = await createAccountWithCode();

		const { body } = await user.request
			.post(path)
			.send({ ...submission, code: getWrongCode(submission.code) });

		expect(body.error.code).toBe('invalid_code');
	});

	it('refuses an account that has an address', async () => {
		const user = await server.createUser({ email: createEmailAddress() });
		const submission = await requestCode(server);

		const { body } = await user.request.post(path).send(submission);

		expect(body.error.code).toBe('invalid_status');
	});
});
