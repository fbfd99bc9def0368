import MockAdapter from 'axios-mock-adapter';

import { createDayLog } from '@/lib/dayLogs';
import { parseBackupFile } from '@/lib/import/parseBackupFile';
import { createTestServices } from '@/test/createTestServices';
import { createFileInput, readFixture } from '@/test/importFixtures';

import { createStore } from '../../createStore';
import { deleteDayLog, saveDayLogs } from '../../dayLogActions';
import { selectDayLog, selectDayLogs } from '../../dayLogsSlice';
import { updateProfile } from '../../profileSlice';
import { updateSettings } from '../../settingsSlice';
import { COLLECTIONS, listCollectionRecords } from '../../sync/collections';
import { shareBackup } from '../exportActions';
import { importDayLogs } from '../importActions';
import { restoreBackup } from '../restoreActions';

const VERSION_1_FILE = JSON.parse(readFixture('sorrel-backup-v1.json'));

function parseBackup(json) {
	return parseBackupFile(createFileInput('backup.json', JSON.stringify(json)));
}

async function installApp() {
	const runtime = await createStore(createTestServices());
	// Without its request interceptor, the client needs no account.
	runtime.api.client.interceptors.request.clear();
	return { ...runtime, http: new MockAdapter(runtime.api.client) };
}

async function restoreFile({ store }, json, options) {
	await store.dispatch(restoreBackup(await parseBackup(json), options));
}

async function exportFile({ store, services }) {
	await store.dispatch(shareBackup());
	return JSON.parse(services.files.shareText.mock.lastCall[0].text);
}

let app;

beforeEach(async () => {
	jest.useFakeTimers({ now: new Date('2026-06-15T19:00Z'), advanceTimers: true });
	app = await installApp();
});

afterEach(() => jest.useRealTimers());

describe('restore', () => {
	it('brings back every record and setting of a version 1 file', async () => {
		await restoreFile(app, VERSION_1_FILE);

		expect(await exportFile(app)).toEqual({ ...VERSION_1_FILE, exportedAt: expect.any(String) });
	});

	it('gives equal records after logging every field, exporting and reinstalling', async () => {
		const { updatedAt, ...everyField } = VERSION_1_FILE.dayLogs[1];
		app.store.dispatch(saveDayLogs([everyField]));
		const reinstalledApp = await installApp();

		await restoreFile(reinstalledApp, await exportFile(app));

		expect(selectDayLogs(reinstalledApp.store.getState())).toEqual([
			selectDayLog(app.store.getState(), '2026-06-01'),
		]);
	});

	it.each(COLLECTIONS)('marks restored $name for sync', async (collection) => {
		await restoreFile(app, VERSION_1_FILE);

		expect(listCollectionRecords(app.store.getState(), collection)[0].isDirty).toBe(true);
	});

	it('changes nothing the second time', async () => {
		await restoreFile(app, VERSION_1_FILE);
		const state = app.store.getState();

		await restoreFile(app, VERSION_1_FILE);

		expect(app.store.getState()).toEqual(state);
	});

	it('keeps a newer record', async () => {
		app.store.dispatch(saveDayLogs([{ date: '2026-06-01', mood: 'calm' }]));

		await restoreFile(app, VERSION_1_FILE);

		expect(selectDayLog(app.store.getState(), '2026-06-01').mood).toBe('calm');
	});

	it('replaces a newer import with a manual log', async () => {
		const importedLog = createDayLog({ date: '2026-06-01', isPeriod: true, source: 'import' });
		await app.store.dispatch(importDayLogs([importedLog]));

		await restoreFile(app, VERSION_1_FILE);

		expect(selectDayLog(app.store.getState(), '2026-06-01').mood).toBe('moodSwings');
	});

	it('keeps a newer deletion', async () => {
		app.store.dispatch(deleteDayLog('2026-06-01'));

		await restoreFile(app, VERSION_1_FILE);

		expect(selectDayLog(app.store.getState(), '2026-06-01')).toBeNull();
	});

	it('replaces an older record', async () => {
		jest.setSystemTime(new Date('2026-06-01T18:00Z'));
		app.store.dispatch(saveDayLogs([{ date: '2026-06-01', mood: 'calm' }]));

		await restoreFile(app, VERSION_1_FILE);

		expect(selectDayLog(app.store.getState(), '2026-06-01').mood).toBe('moodSwings');
	});

	it('does not replace an older manual day with an imported one', async () => {
		jest.setSystemTime(new Date('2026-01-02T18:00Z'));
		app.store.dispatch(saveDayLogs([{ date: '2025-12-31', mood: 'calm' }]));

		await restoreFile(app, VERSION_1_FILE);

		expect(selectDayLog(app.store.getState(), '2025-12-31').mood).toBe('calm');
	});

	it.each([
		['keeps newer settings by default', undefined, 25],
		['replaces newer settings on request', { shouldReplaceSettings: true }, 33],
	])('%s', async (_, options, expected) => {
		app.store.dispatch(updateSettings({ avgCycleLen: 25 }));

		await restoreFile(app, VERSION_1_FILE, options);

		expect(app.store.getState().settings.avgCycleLen).toBe(expected);
	});

	it('does not finish onboarding before the disclaimer', async () => {
		await restoreFile(app, VERSION_1_FILE);

		expect(app.store.getState().profile.isOnboarded).toBe(false);
	});
});

describe('validation', () => {
	it.each([
		['dayLogs', 'bbtC', 40],
		['dayLogs', 'date', '2026-02-30'],
		['birthControls', 'timeZone', 'Mars/Olympus'],
		['doses', 'status', 'skipped'],
		['timers', 'limitHours', 48],
		['reminders', 'id', '__proto__'],
		['assistantMessages', 'updatedAt', 'yesterday'],
	])('skips a record of %s with an invalid %s', async (name, fieldName, value) => {
		const [validRecord] = VERSION_1_FILE[name];
		const records = [{ ...validRecord, [fieldName]: value }, validRecord];

		expect(await parseBackup({ ...VERSION_1_FILE, [name]: records })).toMatchObject({
			collections: { [name]: [validRecord] },
			skippedRows: [{ reason: 'invalidRecord', value: `${name}[0].${fieldName}` }],
		});
	});

	it('skips a future day', async () => {
		const dayLogs = [{ ...VERSION_1_FILE.dayLogs[0], date: '2026-06-16' }];

		expect(await parseBackup({ ...VERSION_1_FILE, dayLogs })).toMatchObject({
			collections: { dayLogs: [] },
			skippedRows: [{ reason: 'futureDate', value: '2026-06-16' }],
		});
	});

	it.each([
		['not_backup', { format: 'other' }],
		['newer_backup', { version: 2 }],
		['damaged_file', { dayLogs: null }],
	])('rejects with %s for %j', async (code, changes) => {
		await expect(parseBackup({ ...VERSION_1_FILE, ...changes })).rejects.toMatchObject({ code });
	});
});

describe('export', () => {
	it('sends no request for a user without an account', async () => {
		await exportFile(app);

		expect(app.http.history).toHaveLength(0);
	});

	it('includes what only the server holds', async () => {
		app.store.dispatch(updateProfile({ userId: 'user-1' }));
		app.http.onGet('/me/export').reply(200, { orders: [{ totalCents: 1299 }] });

		expect(await exportFile(app)).toMatchObject({
			account: { orders: [{ totalCents: 1299 }] },
			isAccountMissing: false,
		});
	});

	it("holds the phone's records when the server is unreachable", async () => {
		app.store.dispatch(updateProfile({ userId: 'user-1' }));
		app.store.dispatch(saveDayLogs([{ date: '2026-06-01', mood: 'calm' }]));
		app.http.onGet('/me/export').networkError();

		expect(await exportFile(app)).toMatchObject({
			dayLogs: [{ mood: 'calm' }],
			account: null,
			isAccountMissing: true,
		});
	});

	it('leaves out deleted days', async () => {
		app.store.dispatch(deleteDayLog('2026-06-01'));

		expect((await exportFile(app)).dayLogs).toEqual([]);
	});
});
