import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer.js';
import {
	buildDayLog,
	buildDayLogs,
	downloadRecords,
	RECORD_ID,
	RECORDS_BY_PATH,
	uploadRecords,
} from './fixtures.js';

const server = setUpTestServer();
let user;

beforeEach(async () => {
	user = await server.createUser({ storageMode: 'remote' });
});

it.each([
	['day-logs', 'date', '2026-02-30'],
	['day-logs', 'date', '0000-01-01'],
	['day-logs', 'bbtC', 40],
	['day-logs', 'flow', 'torrential'],
	['day-logs', 'isPeriod', null],
	['day-logs', 'notes', 'a'.repeat(1001)],
	['day-logs', 'notes', 'a\0b'],
	['day-logs', 'notes', '\ud83d'],
	['day-logs', 'updatedAt', 'yesterday'],
	['day-logs', 'userId', RECORD_ID],
	['day-logs', 'isDeleted', true],
	['settings', 'avgCycleLen', 20],
	['birth-controls', 'reminderTime', '24:00'],
	['doses', 'birthControlId', 'pill'],
	['timers', 'endedAt', '2026-02-30T00:00:00.000Z'],
	['reminders', 'leadDays', 1e10],
	['assistant-messages', 'details', { text: 'a'.repeat(2000) }],
])('names the invalid field of %s: %s (%#)', async (path, field, value) => {
	const response = await uploadRecords(user, [{ ...RECORDS_BY_PATH[path], [field]: value }], path);

	expect(response.status).toBe(400);
	expect(response.body.error.message).toContain(`records/0/${field}`);
});

it('refuses a key that is repeated in another letter case', async () => {
	const timer = RECORDS_BY_PATH.timers;

	const response = await uploadRecords(
		user,
		[timer, { ...timer, id: RECORD_ID.toUpperCase() }],
		'timers',
	);

	expect(response.status).toBe(400);
	expect(response.body.error.message).toContain('records/1 repeats the id');
});

it('names the limit of 500 records', async () => {
	const response = await uploadRecords(user, buildDayLogs(501));

	expect(response.status).toBe(400);
	expect(response.body.error.message).toContain('more than 500 items');
});

it('names the limit of the body size', async () => {
	const response = await uploadRecords(user, [buildDayLog({ notes: 'a'.repeat(3_200_000) })]);

	expect(response.status).toBe(413);
	expect(response.body.error.message).toContain('3145728 bytes');
});

it.each(['/sync/day-logs', '/me/storage-mode'])('refuses PUT %s without a body', async (path) => {
	const response = await user.request.put(path).type('json');

	expect(response.status).toBe(400);
});

it.each(['-1', '1.5', 'abc', '1e30'])('refuses the cursor %s', async (cursor) => {
	const response = await user.request.get('/sync/day-logs').query({ cursor });

	expect(response.status).toBe(400);
	expect(response.body.error.message).toContain('cursor');
});

it("refuses a future updatedAt with the server's time", async () => {
	const startTime = Date.now();

	const response = await uploadRecords(user, [buildDayLog({ updatedAt: '2999-01-01T00:00:00Z' })]);

	expect([response.status, response.body.error.code]).toEqual([422, 'clock_skew']);
	expect(Date.parse(response.body.error.details.serverTime)).toBeGreaterThanOrEqual(startTime);
});

it('writes nothing from a refused batch', async () => {
	await uploadRecords(user, [...buildDayLogs(2), buildDayLog({ bbtC: 40 })]);

	expect(await downloadRecords(user)).toEqual([]);
});

it('never answers 500 to an arbitrary value in any field', async () => {
	const targets = Object.entries(RECORDS_BY_PATH).flatMap(([path, record]) =>
		Object.keys(record).map((field) => ({ path, record, field })),
	);
	const values = fc.oneof(
		fc.jsonValue({ stringUnit: 'binary' }),
		fc.integer(),
		fc.constant(undefined),
	);

	await fc.assert(
		fc.asyncProperty(
			fc.constantFrom(...targets),
			values,
			async ({ path, record, field }, value) => {
				const response = await uploadRecords(user, [{ ...record, [field]: value }], path);

				expect(response.status).toBeLessThan(500);
			},
		),
		{ seed: 1, numRuns: 400 },
	);
});
