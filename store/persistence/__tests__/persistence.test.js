import { createStore } from '@/store/createStore';
import { saveDayLogs } from '@/store/dayLogActions';
import { putDayLogs, selectDayLog } from '@/store/dayLogsSlice';
import { stampRecord } from '@/store/records';
import { createTestServices } from '@/test/createTestServices';
import { buildDailyLogs } from '@/test/history';

const ROW_KEY = 'sorrel/dayLogs/2025';
const NOTE = { date: '2025-03-01', notes: 'A private note' };

async function createStoreWithNote() {
	const runtime = await createStore(createTestServices());
	runtime.store.dispatch(saveDayLogs([NOTE]));
	await runtime.persistence.flush();
	return runtime;
}

async function readNoteAfterRestart(services) {
	const { store } = await createStore(services);
	return selectDayLog(store.getState(), NOTE.date)?.notes;
}

function snapshotStorage({ keyValueStore, secureStore }) {
	return [...keyValueStore.entries, ...secureStore.entries];
}

async function writeNewerRow({ cipher, keyValueStore, secureStore }) {
	const key = await secureStore.getItem('encryptionKey');
	await keyValueStore.setItem(ROW_KEY, await cipher.encryptText('{"version":99,"value":{}}', key));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-15T12:00') }));

it('restores a log after a restart', async () => {
	const { services } = await createStoreWithNote();

	expect(await readNoteAfterRestart(services)).toBe('A private note');
});

it('stores no plaintext', async () => {
	const { services } = await createStoreWithNote();

	const row = Buffer.from(services.keyValueStore.entries.get(ROW_KEY), 'base64').toString();

	expect(row).not.toContain('private');
});

it.each([
	[
		'a failed read',
		({ keyValueStore }) =>
			jest.spyOn(keyValueStore, 'getItem').mockRejectedValue(new Error('I/O error')),
	],
	['a corrupt row', ({ keyValueStore }) => keyValueStore.setItem(ROW_KEY, 'corrupt')],
	['a missing key', ({ secureStore }) => secureStore.removeItem('encryptionKey')],
	['a newer format', writeNewerRow],
])('leaves storage untouched after %s', async (_, injectFault) => {
	const { services } = await createStoreWithNote();
	await injectFault(services);
	const snapshot = snapshotStorage(services);

	await expect(createStore(services)).rejects.toBeDefined();
	await jest.advanceTimersByTimeAsync(60_000);

	expect(snapshotStorage(services)).toEqual(snapshot);
});

it('leaves storage untouched during a slow read', async () => {
	const { services } = await createStoreWithNote();
	const snapshot = snapshotStorage(services);
	jest.spyOn(services.keyValueStore, 'getItem').mockReturnValue(new Promise(() => {}));

	createStore(services);
	await jest.advanceTimersByTimeAsync(60_000);

	expect(snapshotStorage(services)).toEqual(snapshot);
});

it('rejects a flush while writes fail', async () => {
	const { store, persistence, services } = await createStoreWithNote();
	jest.spyOn(console, 'error').mockImplementationOnce(() => {});
	jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

	store.dispatch(saveDayLogs([{ ...NOTE, notes: 'Edited' }]));

	await expect(persistence.flush()).rejects.toThrow('Disk full');
});

it('removes a token left by an earlier install', async () => {
	const services = createTestServices();
	await services.secureStore.setItem('accessToken', 'old');

	await createStore(services);

	expect(await services.secureStore.getItem('accessToken')).toBeNull();
});

it('does not write erased logs back on the next change', async () => {
	const { store, persistence, services } = await createStoreWithNote();

	await persistence.erase();
	store.dispatch(saveDayLogs([{ date: '2026-01-01', mood: 'calm' }]));
	await persistence.flush();

	expect(await readNoteAfterRestart(services)).toBeUndefined();
});

describe('with 40 years of daily logs', () => {
	let runtime;

	beforeEach(async () => {
		runtime = await createStore(createTestServices());
		runtime.store.dispatch(putDayLogs(buildDailyLogs(40, '2026-06-15').map(stampRecord)));
		await runtime.persistence.flush();
	});

	it('keeps every row under 1 MB', () => {
		const rowSizes = [...runtime.services.keyValueStore.entries.values()].map((row) => row.length);

		expect(Math.max(...rowSizes)).toBeLessThan(1_000_000);
	});

	it('rewrites one year when a day is saved', async () => {
		const setItem = jest.spyOn(runtime.services.keyValueStore, 'setItem');

		runtime.store.dispatch(saveDayLogs([NOTE]));
		await runtime.persistence.flush();

		expect(setItem.mock.calls.map(([key]) => key)).toEqual([ROW_KEY]);
	});
});
