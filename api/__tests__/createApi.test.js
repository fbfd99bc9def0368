import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { createMemoryStore } from '@/test/fakes/memoryStore';

import { fetchCurrentUser } from '../accounts';
import { createApi } from '../createApi';

function setUpApi() {
	const http = new MockAdapter(axios);
	http.onPost('/auth/anonymous').reply(201, { userId: 'user-1', token: 'token-1' });
	const options = {
		secureStore: createMemoryStore(),
		canCreateAccount: jest.fn(() => true),
		onAccountCreated: jest.fn(),
		onSessionExpired: jest.fn(),
	};
	return { http, ...options, ...createApi({ baseUrl: 'http://127.0.0.1:9', ...options }) };
}

it('creates one account for concurrent first requests', async () => {
	const { http, client } = setUpApi();
	http.onGet('/me').reply(200, {});

	await Promise.all([fetchCurrentUser(client), fetchCurrentUser(client)]);

	expect(http.history.post).toHaveLength(1);
});

it('sends the token as a bearer header', async () => {
	const { http, client } = setUpApi();
	http.onGet('/me').reply(200, {});

	await fetchCurrentUser(client);

	expect(http.history.get[0].headers.Authorization).toBe('Bearer token-1');
});

it('reports a timeout as offline', async () => {
	const { http, client } = setUpApi();
	http.onGet('/me').timeout();

	await expect(fetchCurrentUser(client)).rejects.toMatchObject({ code: 'offline' });
});

it('ends the session on a 401', async () => {
	const { http, client, onSessionExpired } = setUpApi();
	http.onGet('/me').reply(401);

	await expect(fetchCurrentUser(client)).rejects.toMatchObject({ status: 401 });

	expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it('sets a timeout of 10 seconds', async () => {
	const { http, client } = setUpApi();
	http.onGet('/me').reply(200, {});

	await fetchCurrentUser(client);

	expect(http.history.map(({ timeout }) => timeout)).toEqual([10_000, 10_000]);
});

it('discards a response that arrives after requests were suspended', async () => {
	const { http, client, suspendRequests } = setUpApi();
	http.onGet('/me').reply(async () => {
		await suspendRequests(async () => {});
		return [200, {}];
	});

	await expect(fetchCurrentUser(client)).rejects.toMatchObject({ code: 'offline' });
});

it('creates no account while requests are suspended', async () => {
	const { http, client, suspendRequests } = setUpApi();

	await Promise.allSettled([suspendRequests(() => fetchCurrentUser(client))]);

	expect(http.history).toHaveLength(0);
});
