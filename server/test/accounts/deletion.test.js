import { once } from 'node:events';

import { describe, expect, it } from 'vitest';

import { createWaitingConsult } from '../support/consults.js';
import { createEmailAddress, requestCode } from '../support/emailCodes.js';
import { createPopulatedUser } from '../support/populatedUser.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { countRefunds, createPurchase } from '../support/shop.js';
import { connectSocket } from '../support/sockets.js';

// Any other table, including a future one, must be filled by `createPopulatedUser`.
const TABLES_WITHOUT_OWNER = [
	'audit_events',
	'email_codes',
	'fake_gateway.checkouts',
	'pgmigrations',
	'pharmacies',
	'products',
	'rate_limits',
	'socket_io_attachments',
];

/** Counts, for each table in the catalogue, the rows whose text matches `pattern`. */
async function countRowsByTable({ pool }, pattern = '') {
	const { rows: tables } = await pool.query(
		`SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
		WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`,
	);
	return Promise.all(
		tables.map(async ({ name }) => {
			const { rowCount } = await pool.query(
				`SELECT FROM ${name} AS table_row WHERE table_row::text ~ $1`,
				[pattern],
			);
			return { name, rowCount };
		}),
	);
}

async function countOwnedRowsByTable(server) {
	const tables = await countRowsByTable(server);
	return tables.filter(
		({ name }) => !TABLES_WITHOUT_OWNER.includes(name) && !name.startsWith('graphile_worker.'),
	);
}

async function deleteAccounts(...users) {
	for (const user of users) await user.request.delete('/me').expect(204);
}

const server = setUpTestServer();

describe('createPopulatedUser', () => {
	it('fills every table that holds user data', async () => {
		await createPopulatedUser(server);

		const tables = await countOwnedRowsByTable(server);

		expect(tables.filter(({ rowCount }) => rowCount === 0)).toEqual([]);
	});
});

describe('DELETE /me', () => {
	it('leaves the id and the address in no table', async () => {
		const email = createEmailAddress();
		const { user } = await createPopulatedUser(server, email);
		await requestCode(server, email);

		await deleteAccounts(user);

		const tables = await countRowsByTable(server, `${user.id}|${email}`);
		expect(tables.filter(({ rowCount }) => rowCount > 0)).toEqual([]);
	});

	it("removes all of the accounts' rows and nobody else's", async () => {
		await createPopulatedUser(server);
		const expectedTables = await countOwnedRowsByTable(server);
		const { user, doctor, followedUser } = await createPopulatedUser(server);

		await deleteAccounts(user, doctor, followedUser);

		expect(await countOwnedRowsByTable(server)).toEqual(expectedTables);
	});

	it('answers a repeated request with 401', async () => {
		const user = await server.createUser();
		await deleteAccounts(user);

		const { body } = await user.request.delete('/me');

		expect(body.error.code).toBe('unauthorized');
	});

	it('refunds an unshipped order', async () => {
		const { user, payment } = await createPurchase(server, 'paid');

		await deleteAccounts(user);

		expect(await countRefunds(server, payment)).toBe(1);
	});

	it('refunds a waiting consult', async () => {
		const { patient, paymentId } = await createWaitingConsult(server);

		await deleteAccounts(patient);

		expect(await countRefunds(server, { id: paymentId })).toBe(1);
	});

	it("closes the user's sockets", async () => {
		const user = await server.createUser();
		const disconnection = once(await connectSocket(server.url, user), 'disconnect');

		await deleteAccounts(user);

		expect(await disconnection).toContain('io server disconnect');
	});
});

describe('GET /me/deletion-preview', () => {
	it.each([
		['paid', 1],
		['shipped', 0],
	])('counts a %s order as %i', async (status, unshippedOrderCount) => {
		const { user } = await createPurchase(server, status);

		const { body } = await user.request.get('/me/deletion-preview');

		expect(body).toEqual({ unshippedOrderCount });
	});
});
