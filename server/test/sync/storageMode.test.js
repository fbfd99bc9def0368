import { beforeEach, describe, expect, it, vi } from 'vitest';

import { issueToken } from '../../src/accounts/service.js';
import { runTransaction } from '../../src/database/transaction.js';
import { COLLECTIONS } from '../../src/sync/collections.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { buildDayLog, downloadRecords, RECORDS_BY_PATH, uploadRecords } from './fixtures.js';

const server = setUpTestServer();
let user;

beforeEach(async () => {
	user = await server.createUser({ storageMode: 'remote' });
});

async function putStorageMode(body, token = user.token) {
	return server.request.put('/me/storage-mode').auth(token, { type: 'bearer' }).send(body);
}

function switchToLocal(expectedVersion) {
	return putStorageMode({ storageMode: 'local', expectedVersion });
}

async function getStatus() {
	return (await user.request.get('/sync/status')).body;
}

async function countRows() {
	const selects = Object.values(COLLECTIONS).map(
		({ table }) => `SELECT 1 FROM ${table} WHERE user_id = $1`,
	);
	return (await server.pool.query(selects.join(' UNION ALL '), [user.id])).rowCount;
}

async function countBlockedQueries() {
	const { rowCount } = await server.pool.query(
		`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
	);
	return rowCount;
}

/** Starts every request, and lets them take the user's row lock in the order of `senders`. */
async function raceRequests(senders) {
	const responses = [];
	await runTransaction(server.pool, async (client) => {
		await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [user.id]);
		for (const sendRequest of senders) {
			responses.push(sendRequest());
			await vi.waitUntil(async () => (await countBlockedQueries()) === responses.length, 20_000);
		}
	});
	return Promise.all(responses);
}

describe('the switch to Local', () => {
	it('deletes the rows of every collection', async () => {
		for (const [path, record] of Object.entries(RECORDS_BY_PATH)) {
			await uploadRecords(user, [record], path);
		}

		const response = await switchToLocal(7);

		expect(response.status).toBe(204);
		expect(await countRows()).toBe(0);
	});

	it("keeps another user's rows", async () => {
		const otherUser = await server.createUser({ storageMode: 'remote' });
		await uploadRecords(otherUser, [buildDayLog()]);

		await switchToLocal(0);

		expect(await downloadRecords(otherUser)).toHaveLength(1);
	});

	it('changes the dataset id', async () => {
		const { datasetId } = await getStatus();

		await switchToLocal(0);

		expect((await getStatus()).datasetId).not.toBe(datasetId);
	});

	it('can be repeated after a lost response', async () => {
		await switchToLocal(0);

		expect((await switchToLocal(0)).status).toBe(204);
	});

	it('requires expectedVersion', async () => {
		const response = await switchToLocal(undefined);

		expect(response.status).toBe(400);
		expect(response.body.error.message).toContain('expectedVersion');
	});

	it('deletes nothing when a concurrent upload commits first', async () => {
		const [, switchResponse] = await raceRequests([
			() => uploadRecords(user, [buildDayLog()]),
			() => switchToLocal(0),
		]);

		expect(switchResponse.body.error.code).toBe('version_conflict');
		expect(await countRows()).toBe(1);
	});

	it('refuses a concurrent upload that was authenticated before it committed', async () => {
		const [, uploadResponse] = await raceRequests([
			() => switchToLocal(0),
			() => uploadRecords(user, [buildDayLog()]),
		]);

		expect(uploadResponse.body.error.code).toBe('storage_mode_local');
		expect(await countRows()).toBe(0);
	});
});

describe('the switch to Remote', () => {
	const automaticChange = { storageMode: 'remote', isAutomatic: true };

	it('is automatic for a new account', async () => {
		user = await server.createUser();

		await putStorageMode(automaticChange);

		expect((await getStatus()).storageMode).toBe('remote');
	});

	it('is not automatic for a token that predates a switch to Local', async () => {
		await switchToLocal(0);

		const response = await putStorageMode(automaticChange);

		expect(response.body.error.code).toBe('storage_mode_local');
		expect((await getStatus()).storageMode).toBe('local');
	});

	it('is automatic for a token that was issued after a switch to Local', async () => {
		await switchToLocal(0);

		await putStorageMode(automaticChange, await issueToken(server.pool, user.id));

		expect((await getStatus()).storageMode).toBe('remote');
	});

	it('follows a switch to Local when the user requests it', async () => {
		await switchToLocal(0);

		await putStorageMode({ storageMode: 'remote' });

		expect((await getStatus()).storageMode).toBe('remote');
	});
});
