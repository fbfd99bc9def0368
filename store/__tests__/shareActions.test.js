import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { SECURE_KEYS } from '@/constants/secureKeys';
import { createTestServices } from '@/test/createTestServices';
import { buildDayLogs } from '@/test/history';
import { buildOwnedShare } from '@/test/shares';

import { createStore } from '../createStore';
import { deleteDayLog, saveDayLogs } from '../dayLogActions';
import { putDayLogs } from '../dayLogsSlice';
import { updateProfile } from '../profileSlice';
import { resetState } from '../rootReducer';
import { refreshShares, revokeShare, sendShareChanges } from '../shareActions';
import { selectOwnedShares, setOwnedShares } from '../sharesSlice';
import { syncRecords } from '../sync/syncRecords';
import { updateSyncState } from '../syncSlice';

const SHARE = buildOwnedShare();
const LIST_RESPONSE = [200, { shares: [SHARE] }];

/** A Local owner with one share whose dates have not been sent. */
async function setUpOwner(localOverrides) {
	const http = new MockAdapter(axios);
	http.onGet('/sync/shares').reply(...LIST_RESPONSE);
	http.onPut().reply(204);
	http.onDelete().reply(204);
	const services = createTestServices();
	const { store } = await createStore(services);
	await services.secureStore.setItem(SECURE_KEYS.accessToken, 'token');
	store.dispatch(updateProfile({ isOnboarded: true, userId: 'owner' }));
	store.dispatch(putDayLogs(buildDayLogs({ startDates: ['2026-06-01'] })));
	store.dispatch(setOwnedShares([{ ...SHARE, isPublisher: true, ...localOverrides }]));
	return { store, http };
}

async function setUpPublishedOwner() {
	const { store, http } = await setUpOwner();
	await store.dispatch(sendShareChanges());
	http.resetHistory();
	return { store, http };
}

const logToday = (fields) =>
	saveDayLogs(buildDayLogs({ logs: [{ date: '2026-06-15', ...fields }] }));
const listSentCalendars = (http) => http.history.put.map(({ data }) => JSON.parse(data).calendar);

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-15T12:00'), advanceTimers: true }));

describe('publishing', () => {
	it('sends a new period day', async () => {
		const { store, http } = await setUpPublishedOwner();
		store.dispatch(logToday({ isPeriod: true }));

		await store.dispatch(sendShareChanges());

		expect(listSentCalendars(http)[0].period.dates).toContain('2026-06-15');
	});

	it('sends no request for a change outside the shared parts', async () => {
		const { store, http } = await setUpPublishedOwner();
		store.dispatch(logToday({ mood: 'sad', pregnancyTest: 'positive' }));

		await store.dispatch(sendShareChanges());

		expect(http.history).toHaveLength(0);
	});

	it('omits a part that another phone has removed', async () => {
		const { store, http } = await setUpOwner({ parts: ['period', 'fertile'] });

		await store.dispatch(sendShareChanges());

		expect(listSentCalendars(http).map(Object.keys)).toEqual([['period']]);
	});

	it('sends no dates for a share that another phone has revoked', async () => {
		const { store, http } = await setUpOwner();
		http.onGet('/sync/shares').reply(200, { shares: [] });

		await store.dispatch(sendShareChanges());

		expect(listSentCalendars(http)).toEqual([]);
	});

	it('withdraws a deleted day that was sent without a response', async () => {
		const { store, http } = await setUpPublishedOwner();
		store.dispatch(logToday({ isPeriod: true }));
		http.onPut().networkError();
		await expect(store.dispatch(sendShareChanges())).rejects.toMatchObject({ code: 'offline' });
		http.onPut().reply(204);

		store.dispatch(deleteDayLog('2026-06-15'));
		await store.dispatch(sendShareChanges());

		expect(listSentCalendars(http)[1].period.dates).not.toContain('2026-06-15');
	});

	it("sends nothing from a Local phone that does not hold the share's history", async () => {
		const { store, http } = await setUpOwner({ isPublisher: false });

		await store.dispatch(sendShareChanges());

		expect(http.history).toHaveLength(0);
	});

	it('sends nothing after the session has ended', async () => {
		const { store, http } = await setUpOwner();
		store.dispatch(updateProfile({ isOnboarded: false }));

		await store.dispatch(sendShareChanges());

		expect(http.history).toHaveLength(0);
	});

	it('stops if the state is reset during a request', async () => {
		const { store, http } = await setUpOwner();
		http.onGet('/sync/shares').reply(() => {
			store.dispatch(resetState());
			return LIST_RESPONSE;
		});

		await store.dispatch(sendShareChanges());

		expect(listSentCalendars(http)).toEqual([]);
		expect(selectOwnedShares(store.getState())).toEqual([]);
	});
});

describe('a Remote phone', () => {
	const markSynced = updateSyncState({ lastSyncedAt: '2026-06-15T19:00:00.000Z' });
	const startRun = syncRecords.pending('run-1');
	const failRun = syncRecords.rejected(new Error('Timeout'), 'run-1');

	it.each([
		['after a sync', [markSynced], 1],
		['before its first sync', [], 0],
		['during a sync', [markSynced, startRun], 0],
		['after a failed sync', [markSynced, startRun, failRun], 0],
	])('publishes only current history: %s', async (name, actions, expectedCount) => {
		const { store, http } = await setUpOwner({ isPublisher: false });
		for (const action of [updateProfile({ storageMode: 'remote' }), ...actions])
			store.dispatch(action);

		await store.dispatch(sendShareChanges());

		expect(listSentCalendars(http)).toHaveLength(expectedCount);
	});
});

describe('revocation', () => {
	it('keeps the share listed until the server confirms', async () => {
		const { store, http } = await setUpOwner();
		http.onDelete().reply(500);

		await expect(store.dispatch(revokeShare(SHARE.id))).rejects.toMatchObject({ status: 500 });

		expect(selectOwnedShares(store.getState())).toMatchObject([{ isRevoking: true }]);
	});

	it('is retried in place of sending new dates', async () => {
		const { store, http } = await setUpOwner({ isRevoking: true });

		await store.dispatch(sendShareChanges());

		expect(http.history.map(({ method }) => method)).toEqual(['get', 'delete']);
	});

	it('is not undone by an older list that arrives later', async () => {
		const { store, http } = await setUpOwner();
		http.onGet('/sync/shares').reply(async () => {
			await store.dispatch(revokeShare(SHARE.id));
			return LIST_RESPONSE;
		});

		await store.dispatch(refreshShares());

		expect(selectOwnedShares(store.getState())).toEqual([]);
	});
});
