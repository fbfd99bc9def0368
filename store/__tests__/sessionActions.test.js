import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { fetchCurrentUser } from '@/api/accounts';
import { buildSignInResult, seedSession } from '@/test/accounts';
import { createTestServices } from '@/test/createTestServices';

import { createStore } from '../createStore';
import { putDayLogs, selectDayLogs } from '../dayLogsSlice';
import {
	authenticateWithCode,
	keepRecordsAnonymously,
	selectHasForeignRecords,
	startSession,
} from '../sessionActions';
import { updateSettings } from '../settingsSlice';
import { setCursor } from '../syncSlice';

const SYNCED_LOG = {
	date: '2026-06-01',
	isPeriod: true,
	updatedAt: '2026-06-01T12:00:00.000Z',
	isDirty: false,
};

async function setUpStore() {
	const http = new MockAdapter(axios);
	const { store, api } = await createStore(createTestServices());
	return { http, api, ...store };
}

async function setUpExpiredSession(profile) {
	const app = await setUpStore();
	await app.dispatch(seedSession(profile));
	app.dispatch(putDayLogs([SYNCED_LOG]));
	app.dispatch(setCursor({ collectionName: 'dayLogs', cursor: 7 }));
	app.http.onGet('/me').reply(401);
	await Promise.allSettled([fetchCurrentUser(app.api.client)]);
	return app;
}

describe('after a 401', () => {
	it('keeps the records', async () => {
		const { getState } = await setUpExpiredSession();

		expect(selectDayLogs(getState())).toEqual([SYNCED_LOG]);
	});

	it('drops the staff role', async () => {
		const { getState } = await setUpExpiredSession({ role: 'doctor', isOnboarded: false });

		expect(getState().profile.role).toBe('user');
	});

	it('creates no account for a later request', async () => {
		const { api, http } = await setUpExpiredSession();

		await expect(fetchCurrentUser(api.client)).rejects.toMatchObject({ code: 'unauthorized' });

		expect(http.history.post).toHaveLength(0);
	});

	it.each([
		['user-1', false],
		['user-2', true],
	])('treats the records as foreign to %s: %s', async (userId, expected) => {
		const { getState } = await setUpExpiredSession();

		expect(selectHasForeignRecords(getState(), userId)).toBe(expected);
	});

	it.each([
		['user-1', { dayLogs: 7 }],
		['user-2', {}],
	])('gives %s the cursors %j', async (id, expectedCursors) => {
		const { dispatch, getState } = await setUpExpiredSession();

		await dispatch(startSession(buildSignInResult({ id })));

		expect(getState().sync.cursors).toEqual(expectedCursors);
	});

	it('queues the records for a different account', async () => {
		const { dispatch, getState } = await setUpExpiredSession();

		await dispatch(startSession(buildSignInResult()));

		expect(selectDayLogs(getState())).toEqual([{ ...SYNCED_LOG, isDirty: true }]);
	});

	it('keeps a Local phone Local when its account has become Remote', async () => {
		const { dispatch, getState } = await setUpExpiredSession({ storageMode: 'local' });

		await dispatch(startSession(buildSignInResult({ id: 'user-1', storageMode: 'remote' })));

		expect(getState().profile.storageMode).toBe('local');
	});

	it('continues anonymously in Local mode', async () => {
		const { dispatch, getState } = await setUpExpiredSession({ storageMode: 'remote' });

		dispatch(keepRecordsAnonymously());

		expect(getState().profile).toMatchObject({
			isOnboarded: true,
			storageMode: 'local',
			userId: null,
		});
	});
});

describe('signing in to a Remote account', () => {
	const signInResult = buildSignInResult({ storageMode: 'remote' });

	it('does not queue the default settings', async () => {
		const { dispatch, getState } = await setUpStore();

		await dispatch(startSession(signInResult));

		expect(getState().settings.isDirty).toBe(false);
	});

	it("makes this phone's Setup answers older than the account's settings", async () => {
		const { dispatch, getState } = await setUpStore();
		dispatch(updateSettings({ avgCycleLen: 28 }));

		await dispatch(startSession(signInResult));

		expect(getState().settings.updatedAt).toBe('1970-01-01T00:00:00.000Z');
	});
});

it("merges the phone's anonymous account on sign-in", async () => {
	const { dispatch, http } = await setUpStore();
	await dispatch(seedSession({ isOnboarded: false }));
	http.onPost().reply(200, buildSignInResult());

	await dispatch(authenticateWithCode({ email: 'sam@sorrel.test', code: '123456' }));

	expect(http.history.map(({ url }) => url)).toEqual(['/auth/merge']);
});
