import {
	addPhone,
	createPhone,
	createSyncedPhones,
	dropRequest,
	dropResponse,
	interceptOnce,
	restartPhone,
} from '@/test/sync/phone';
import { setUpApiServer } from '@/test/sync/setUpApiServer';

import { switchStorageMode } from '../switchStorageMode';

const apiUrl = setUpApiServer(5);
let phone;
let otherPhone;

beforeEach(async () => {
	[phone, otherPhone] = await createSyncedPhones(apiUrl, 2);
	otherPhone.saveNotes('2026-01-01', 'on the server');
	await otherPhone.sync();
});

afterEach(() => jest.restoreAllMocks());

async function fetchStatus() {
	return (await phone.client.get('/sync/status')).data;
}

async function listServerNotes() {
	const newPhone = await addPhone(phone);
	await newPhone.sync().unwrap();
	return newPhone.listNotes();
}

describe('the switch to Local', () => {
	it("stores the server's records, then deletes them there", async () => {
		await phone.dispatch(switchStorageMode('local'));

		expect((await restartPhone(phone)).listNotes()).toEqual(['on the server']);
		expect(await fetchStatus()).toMatchObject({
			storageMode: 'local',
			collectionVersions: { dayLogs: 0 },
		});
	});

	it('keeps a queued edit without uploading it', async () => {
		phone.saveNotes('2026-01-01', 'private');

		await phone.dispatch(switchStorageMode('local'));

		expect(phone.listNotes()).toEqual(['private']);
		expect(phone.routes).not.toContain('PUT /sync/day-logs');
	});

	it('sends no request if there is no account yet', async () => {
		const newPhone = await createPhone(apiUrl);

		await newPhone.dispatch(switchStorageMode('local'));

		expect(newPhone.getState().profile.storageMode).toBe('local');
		expect(newPhone.routes).toEqual([]);
	});

	it('keeps a log that another phone uploads between the download and the deletion', async () => {
		phone.transport = interceptOnce('PUT /me/storage-mode', async (send) => {
			otherPhone.saveNotes('2026-01-02', 'just in time');
			await otherPhone.sync();
			return send();
		});

		await phone.dispatch(switchStorageMode('local'));

		expect(phone.listNotes()).toEqual(['on the server', 'just in time']);
	});

	it('refuses an upload that another phone began before the deletion', async () => {
		otherPhone.saveNotes('2026-01-02', 'too late');
		otherPhone.transport = interceptOnce('PUT /sync/day-logs', async (send) => {
			await phone.dispatch(switchStorageMode('local'));
			return send();
		});

		await otherPhone.sync();

		expect((await fetchStatus()).collectionVersions.dayLogs).toBe(0);
		expect(otherPhone.listNotes()).toEqual(['on the server', 'too late']);
	});

	it.each([
		['has synced', async () => otherPhone],
		['has signed in but not synced', () => addPhone(phone)],
	])('is followed, with a notice, by a phone that %s', async (title, getFollower) => {
		const follower = await getFollower();
		await phone.dispatch(switchStorageMode('local'));

		await follower.sync();

		expect(follower.getState()).toMatchObject({
			profile: { storageMode: 'local' },
			sync: { hasLocalNotice: true },
		});
		expect((await fetchStatus()).storageMode).toBe('local');
	});

	it.each([
		['fails', () => Promise.reject(new Error('Disk full'))],
		['is silently lost', async () => {}],
	])("keeps the server's copy if the write to storage %s", async (title, setItem) => {
		// redux-persist also logs a failed write.
		jest.spyOn(console, 'error').mockImplementation(() => {});
		await phone.persistence.flush();
		phone.services.keyValueStore.setItem = setItem;

		const result = phone.dispatch(switchStorageMode('local'));

		await expect(result).rejects.toMatchObject({ code: 'storage_failed' });
		expect(await listServerNotes()).toEqual(['on the server']);
	});

	it.each([
		['GET /sync/status', dropRequest, 'remote'],
		['GET /sync/day-logs', dropResponse, 'remote'],
		['PUT /me/storage-mode', dropRequest, 'remote'],
		['PUT /me/storage-mode', dropResponse, 'local'],
	])('recovers from a failure of %s by %p in %s mode', async (route, transport, expectedMode) => {
		phone.transport = interceptOnce(route, transport);
		await expect(phone.dispatch(switchStorageMode('local'))).rejects.toMatchObject({
			code: 'offline',
		});

		phone = await restartPhone(phone);
		await phone.sync();

		expect(phone.getState().profile.storageMode).toBe(expectedMode);
		expect(phone.listNotes()).toEqual(['on the server']);
	});
});

describe('the switch back to Remote', () => {
	beforeEach(async () => {
		await phone.dispatch(switchStorageMode('local'));
		phone.saveNotes('2026-01-02', 'while Local');
	});

	it('uploads every record, including those that were synced before', async () => {
		await phone.dispatch(switchStorageMode('remote'));

		expect(await listServerNotes()).toEqual(['on the server', 'while Local']);
	});

	it('resumes an interrupted upload after a restart', async () => {
		phone.transport = interceptOnce('PUT /sync/day-logs', dropRequest);
		await expect(phone.dispatch(switchStorageMode('remote'))).rejects.toMatchObject({
			code: 'offline',
		});

		await (await restartPhone(phone)).sync();

		expect(await listServerNotes()).toEqual(['on the server', 'while Local']);
	});

	it('reaches a phone that missed both switches', async () => {
		await phone.dispatch(switchStorageMode('remote'));

		await otherPhone.sync();

		expect(otherPhone.listNotes()).toEqual(['on the server', 'while Local']);
	});
});
