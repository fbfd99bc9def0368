import { millisecondsInDay } from 'date-fns/constants';

import { createDayLog } from '@/lib/dayLogs';
import { deleteDayLog } from '@/store/dayLogActions';
import { putDayLogs } from '@/store/dayLogsSlice';
import { updateProfile } from '@/store/profileSlice';
import { stampRecord } from '@/store/records';
import { selectQueuedCount, selectRefusals } from '@/store/selectors/sync';
import { updateSettings } from '@/store/settingsSlice';
import { buildDailyLogs } from '@/test/history';
import {
	addPhone,
	createPhone,
	createSyncedPhones,
	dropRequest,
	interceptOnce,
	restartPhone,
} from '@/test/sync/phone';
import { setUpApiServer } from '@/test/sync/setUpApiServer';

import { resetSyncState } from '../resetSyncState';

const apiUrl = setUpApiServer(4);
const DATE = '2026-01-01';
let phone;
let otherPhone;

beforeEach(async () => {
	[phone, otherPhone] = await createSyncedPhones(apiUrl, 2);
});

async function syncInOrder(...phones) {
	for (const currentPhone of phones) await currentPhone.sync().unwrap();
}

it('sends no request in Local mode', async () => {
	const localPhone = await createPhone(apiUrl, { storageMode: 'local' });
	localPhone.saveNotes(DATE, 'private');

	await localPhone.sync();

	expect(localPhone.routes).toEqual([]);
});

it('sends one request when nothing changed', async () => {
	phone.routes = [];

	await phone.sync();

	expect(phone.routes).toEqual(['GET /sync/status']);
});

it('copies a history of several batches to another phone', async () => {
	phone.dispatch(putDayLogs(buildDailyLogs(3, DATE).map(stampRecord)));

	await syncInOrder(phone, otherPhone);

	expect(otherPhone.listNotes()).toHaveLength(1095);
});

it("keeps synced settings over a new phone's defaults", async () => {
	phone.dispatch(updateSettings({ avgCycleLen: 33 }));
	const newPhone = await addPhone(phone);
	newPhone.dispatch(resetSyncState());

	await syncInOrder(phone, newPhone, otherPhone);

	expect(newPhone.routes).not.toContain('PUT /sync/settings');
	expect(otherPhone.getState().settings.avgCycleLen).toBe(33);
});

it("keeps the server's newer log over a restored one", async () => {
	phone.saveNotes(DATE, 'current');
	await syncInOrder(phone, phone);
	const restoredLog = createDayLog({ date: DATE, notes: 'restored' });
	phone.dispatch(
		putDayLogs([{ ...restoredLog, updatedAt: `${DATE}T00:00:00.000Z`, isDirty: true }]),
	);

	await phone.sync();

	expect(phone.listNotes()).toEqual(['current']);
});

describe('the queue', () => {
	it('survives a failure and a restart', async () => {
		phone.saveNotes(DATE, 'offline');
		phone.transport = dropRequest;
		await phone.sync();

		await syncInOrder(await restartPhone(phone), otherPhone);

		expect(otherPhone.listNotes()).toEqual(['offline']);
	});

	it('keeps an edit made during an upload', async () => {
		phone.saveNotes(DATE, 'first');
		phone.transport = interceptOnce('PUT /sync/day-logs', (send) => {
			phone.saveNotes(DATE, 'second');
			return send();
		});

		await syncInOrder(phone, phone, otherPhone);

		expect(otherPhone.listNotes()).toEqual(['second']);
	});
});

describe('a refused record', () => {
	beforeEach(async () => {
		phone.saveNotes('2026-01-01', 'before');
		phone.saveNotes('2026-01-02', 'NUL \0');
		phone.saveNotes('2026-01-03', 'after');
		await syncInOrder(phone, otherPhone);
	});

	it('does not block the rest of its batch', () => {
		expect(otherPhone.listNotes()).toEqual(['before', 'after']);
	});

	it('stays on the phone, with the refused field', () => {
		expect(selectRefusals(phone.getState())).toMatchObject([
			{ record: { date: '2026-01-02', notes: 'NUL \0', isDirty: true }, field: 'notes' },
		]);
	});

	it('is uploaded after an edit', async () => {
		phone.saveNotes('2026-01-02', 'corrected');

		await syncInOrder(phone, otherPhone);

		expect(otherPhone.listNotes()).toEqual(['before', 'corrected', 'after']);
	});
});

describe('a wrong clock', () => {
	function shiftClock(offsetMs) {
		jest.useFakeTimers({ now: Date.now() + offsetMs, advanceTimers: true });
	}

	afterEach(() => jest.useRealTimers());

	it.each([
		['behind', -millisecondsInDay],
		['ahead', millisecondsInDay],
	])('lets an edit replace the record that it edited when %s', async (title, offsetMs) => {
		otherPhone.saveNotes(DATE, 'original');
		await syncInOrder(otherPhone, phone);
		shiftClock(offsetMs);
		phone.saveNotes(DATE, 'edited');

		await syncInOrder(phone, otherPhone);

		expect(otherPhone.listNotes()).toEqual(['edited']);
	});

	it('is corrected, so that a later edit beats one that it has not seen', async () => {
		otherPhone.saveNotes(DATE, 'earlier');
		shiftClock(-millisecondsInDay);
		await phone.sync();
		phone.saveNotes(DATE, 'later');

		await syncInOrder(otherPhone, phone, otherPhone);

		expect(otherPhone.listNotes()).toEqual(['later']);
	});
});

describe.each([
	['the phone is erased', () => phone.persistence.erase()],
	['the account changes', () => phone.dispatch(updateProfile({ userId: 'another-user' }))],
	['the mode becomes Local', () => phone.dispatch(updateProfile({ storageMode: 'local' }))],
	['the sync state is reset', () => phone.dispatch(resetSyncState())],
])('a download in progress when %s', (title, interruptSync) => {
	beforeEach(async () => {
		otherPhone.saveNotes(DATE, 'previous account');
		await otherPhone.sync();
		phone.dispatch(updateSettings({ avgCycleLen: 33 }));
		phone.transport = interceptOnce('GET /sync/day-logs', (send) => send().finally(interruptSync));
		await phone.sync();
	});

	it('is not stored', () => {
		expect(phone.listNotes()).toEqual([]);
	});

	it('is the last request', () => {
		expect(phone.routes.at(-1)).toBe('GET /sync/day-logs');
	});
});

describe('resetSyncState', () => {
	it('queues the records that were already synced', async () => {
		phone.saveNotes(DATE, 'synced');
		await phone.sync();

		phone.dispatch(resetSyncState());

		expect(selectQueuedCount(phone.getState())).toBe(1);
	});

	it("keeps an earlier deletion from removing the new account's log", async () => {
		otherPhone.saveNotes(DATE, 'new account');
		await otherPhone.sync();
		phone.dispatch(deleteDayLog(DATE));

		phone.dispatch(resetSyncState());
		await phone.sync();

		expect(phone.listNotes()).toEqual(['new account']);
	});
});
