import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer.js';
import {
	buildDayLog,
	buildDayLogs,
	downloadRecords,
	EARLIER,
	LATER,
	RECORD_ID,
	RECORDS_BY_PATH,
	uploadRecords,
} from './fixtures.js';

const server = setUpTestServer();
let user;

beforeEach(async () => {
	user = await server.createUser({ storageMode: 'remote' });
});

describe.each(Object.entries(RECORDS_BY_PATH))('/sync/%s', (path, record) => {
	const laterRecord = { ...record, updatedAt: LATER };

	it('returns a record as it was uploaded', async () => {
		await uploadRecords(user, [record], path);

		expect(await downloadRecords(user, path)).toEqual([record]);
	});

	it('answers an earlier write with the stored record', async () => {
		await uploadRecords(user, [laterRecord], path);

		const response = await uploadRecords(user, [record], path);

		expect(response.body).toEqual({ conflicts: [laterRecord] });
	});

	it("keeps two users' records with the same key apart", async () => {
		const otherUser = await server.createUser({ storageMode: 'remote' });
		await uploadRecords(user, [record], path);

		await uploadRecords(otherUser, [laterRecord], path);

		expect(await downloadRecords(user, path)).toEqual([record]);
		expect(await downloadRecords(otherUser, path)).toEqual([laterRecord]);
	});

	it('refuses an upload to a Local account', async () => {
		const response = await uploadRecords(await server.createUser(), [record], path);

		expect([response.status, response.body.error.code]).toEqual([409, 'storage_mode_local']);
	});
});

describe('conflicts', () => {
	it.each([
		['a later write wins', ['manual', EARLIER], ['manual', LATER], 'incoming'],
		['a tie keeps the stored log', ['manual', EARLIER], ['manual', EARLIER], 'stored'],
		['a later import loses to a manual log', ['manual', EARLIER], ['import', LATER], 'stored'],
		['an earlier manual log beats an import', ['import', LATER], ['manual', EARLIER], 'incoming'],
		['a later import beats an import', ['import', EARLIER], ['import', LATER], 'incoming'],
	])('%s', async (title, stored, incoming, expectedNotes) => {
		const buildWrite = ([source, updatedAt], notes) => buildDayLog({ source, updatedAt, notes });
		await uploadRecords(user, [buildWrite(stored, 'stored')]);

		await uploadRecords(user, [buildWrite(incoming, 'incoming')]);

		expect(await downloadRecords(user)).toMatchObject([{ notes: expectedNotes }]);
	});

	it('reports only the writes of a batch that lost', async () => {
		const dayLogs = buildDayLogs(3);
		await uploadRecords(user, [{ ...dayLogs[1], updatedAt: LATER }]);

		const response = await uploadRecords(user, dayLogs);

		expect(response.body.conflicts).toMatchObject([{ date: '1920-01-02', updatedAt: LATER }]);
	});
});

describe('tombstones', () => {
	it.each([
		['day-logs', { date: '2026-03-01' }],
		['birth-controls', { id: RECORD_ID }],
		['doses', { birthControlId: RECORD_ID, dueDate: '2026-03-01' }],
		['timers', { id: RECORD_ID }],
		['reminders', { id: 'period' }],
		['assistant-messages', { id: RECORD_ID }],
	])('replace a record of %s', async (path, key) => {
		const tombstone = { ...key, isDeleted: true, updatedAt: LATER };
		await uploadRecords(user, [RECORDS_BY_PATH[path]], path);

		await uploadRecords(user, [tombstone], path);

		expect(await downloadRecords(user, path)).toEqual([tombstone]);
	});

	it('leave no health data in the row', async () => {
		await uploadRecords(user, [buildDayLog()]);

		await uploadRecords(user, [{ date: '2026-03-01', isDeleted: true, updatedAt: LATER }]);

		const { rows } = await server.pool.query('SELECT * FROM day_logs WHERE user_id = $1', [
			user.id,
		]);
		const filledColumns = Object.keys(rows[0]).filter((column) => rows[0][column] !== null);
		expect(filledColumns).toEqual(['user_id', 'date', 'is_deleted', 'updated_at', 'version']);
	});

	it('lose to a later import', async () => {
		await uploadRecords(user, [{ date: '2026-03-01', isDeleted: true, updatedAt: EARLIER }]);

		await uploadRecords(user, [buildDayLog({ source: 'import', updatedAt: LATER })]);

		expect(await downloadRecords(user)).toMatchObject([{ source: 'import' }]);
	});
});

describe('cursors', () => {
	async function downloadPage(cursor) {
		return (await user.request.get('/sync/day-logs').query({ cursor })).body;
	}

	it('page by 500 records', async () => {
		const dayLogs = buildDayLogs(501);
		await uploadRecords(user, dayLogs.slice(0, 500));
		await uploadRecords(user, dayLogs.slice(500));

		const firstPage = await downloadPage(0);
		const secondPage = await downloadPage(firstPage.cursor);

		expect(firstPage).toEqual({ records: dayLogs.slice(0, 500), cursor: 500, hasMore: true });
		expect(secondPage).toEqual({ records: dayLogs.slice(500), cursor: 501, hasMore: false });
	});

	it('skip no record while concurrent writers commit', async () => {
		const pendingLogs = buildDayLogs(120);
		const downloadedDates = new Set();
		let cursor = 0;
		async function writeAndRead() {
			while (pendingLogs.length > 0) {
				await uploadRecords(user, pendingLogs.splice(0, 2));
				const page = await downloadPage(cursor);
				for (const { date } of page.records) downloadedDates.add(date);
				cursor = Math.max(cursor, page.cursor);
			}
		}

		await Promise.all(Array.from({ length: 8 }, writeAndRead));

		expect(downloadedDates.size).toBe(120);
	});

	it('are bounded by the versions in the status', async () => {
		await uploadRecords(user, buildDayLogs(2));
		await uploadRecords(user, [RECORDS_BY_PATH.timers], 'timers');

		const response = await user.request.get('/sync/status');

		expect(response.body).toMatchObject({
			version: 3,
			collectionVersions: { dayLogs: 2, timers: 3, doses: 0 },
		});
	});
});
