import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { PENDING_DELETIONS_KEY, SECURE_KEYS } from '@/constants/secureKeys';
import { buildSignInResult, seedSession } from '@/test/accounts';
import { createTestServices } from '@/test/createTestServices';

import { createStore } from '../createStore';
import { putDayLogs } from '../dayLogsSlice';
import { erasePhone, sendPendingDeletions } from '../deletionActions';
import { authenticateWithCode, startSession } from '../sessionActions';

async function setUpPhone({ hasAccount = true } = {}) {
	const http = new MockAdapter(axios);
	const { store, services, persistence } = await createStore(createTestServices());
	if (hasAccount) await store.dispatch(seedSession());
	store.dispatch(putDayLogs([{ date: '2026-06-01', isPeriod: true }]));
	await persistence.flush();
	return { http, services, ...store };
}

function listRequests(http) {
	return http.history.map(({ method, url, headers }) => [method, url, headers.Authorization]);
}

it('erases the stored records without a connection', async () => {
	const { dispatch, http, services } = await setUpPhone();
	http.onAny().networkError();

	await dispatch(erasePhone('account'));

	const { store } = await createStore(services);
	expect(store.getState().dayLogs).toEqual({});
});

it.each(Object.values(SECURE_KEYS))('discards the %s', async (key) => {
	const { dispatch, services } = await setUpPhone();
	const secret = await services.secureStore.getItem(key);

	await dispatch(erasePhone('account'));

	expect(await services.secureStore.getItem(key)).not.toBe(secret);
});

it('sends no request when there is no account', async () => {
	const { dispatch, http } = await setUpPhone({ hasAccount: false });

	await dispatch(erasePhone('account'));
	await dispatch(sendPendingDeletions());

	expect(listRequests(http)).toEqual([]);
});

it.each([
	['account', ['delete', '/me', 'Bearer token-1']],
	['session', ['post', '/auth/sign-out', 'Bearer token-1']],
])('deletes the %s on the server after a restart', async (scope, expectedRequest) => {
	const { dispatch, http, services } = await setUpPhone();
	await dispatch(erasePhone(scope));
	http.onAny().reply(204);

	const { store } = await createStore(services);
	await store.dispatch(sendPendingDeletions());

	expect(listRequests(http)).toEqual([expectedRequest]);
});

it.each([
	[204, undefined, null],
	[401, { error: { code: 'unauthorized' } }, null],
	[401, 'A proxy requires a login', 'account'],
	[500, { error: { code: 'internal_error' } }, 'account'],
])('after a %i with %j, has the pending scope %s', async (status, body, expectedScope) => {
	const { dispatch, getState, http } = await setUpPhone();
	await dispatch(erasePhone('account'));
	http.onDelete('/me').reply(status, body);

	await Promise.allSettled([dispatch(sendPendingDeletions())]);

	expect(getState().profile.pendingDeletionScope).toBe(expectedScope);
});

it('removes the token once the server confirms', async () => {
	const { dispatch, http, services } = await setUpPhone();
	await dispatch(erasePhone('account'));
	http.onDelete('/me').reply(204);

	await dispatch(sendPendingDeletions());

	expect(await services.secureStore.getItem(PENDING_DELETIONS_KEY)).toBeNull();
});

it('keeps an earlier pending deletion when another is added', async () => {
	const { dispatch, http } = await setUpPhone();
	await dispatch(erasePhone('account'));
	await dispatch(startSession(buildSignInResult()));
	await dispatch(erasePhone('account'));
	http.onDelete('/me').reply(204);

	await dispatch(sendPendingDeletions());

	expect(listRequests(http)).toEqual([
		['delete', '/me', 'Bearer token-1'],
		['delete', '/me', 'Bearer token-2'],
	]);
});

it('sends a pending deletion before signing in', async () => {
	const { dispatch, http } = await setUpPhone();
	await dispatch(erasePhone('account'));
	http.onAny().reply(200, buildSignInResult());

	await dispatch(authenticateWithCode({ email: 'sam@sorrel.test', code: '123456' }));

	expect(http.history.map(({ url }) => url)).toEqual(['/me', '/auth/email/verify']);
});
