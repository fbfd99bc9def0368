import { act, screen } from 'expo-router/testing-library';

import { createDayLog } from '@/lib/dayLogs';
import { updateProfile } from '@/store/profileSlice';
import { setDataset } from '@/store/syncSlice';
import { createTestServices } from '@/test/createTestServices';
import { advanceTime, pressButton, pressRole, renderApp } from '@/test/renderApp';

const DATASET_ID = 'dataset-1';

function mockStatus(http, storageMode) {
	http.onGet('/sync/status').reply(() => {
		const serverTime = new Date().toISOString();
		return [
			200,
			{ storageMode, datasetId: DATASET_ID, version: 0, collectionVersions: {}, serverTime },
		];
	});
}

/** Launches with one queued log. `mockHttp` overrides a server that accepts every request. */
function renderWithLog({ storageMode = 'remote', mockHttp, ...options } = {}) {
	return renderApp({
		url: '/storage-settings',
		dayLogs: [createDayLog({ date: '2026-06-01', isPeriod: true })],
		actions: [updateProfile({ storageMode }), setDataset(DATASET_ID)],
		mockHttp(http) {
			http.onPost('/auth/anonymous').reply(201, { userId: 'user-1', token: 'token-1' });
			http.onPut('/me/storage-mode').reply(204);
			http.onPut('/sync/day-logs').reply(200, { conflicts: [] });
			http.onPut('/sync/settings').reply(200, { conflicts: [] });
			mockStatus(http, 'remote');
			mockHttp?.(http);
		},
		...options,
	});
}

describe('automatic sync', () => {
	it('uploads the queue at launch', async () => {
		await renderWithLog();

		expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
	});

	it('uploads an edit after a second', async () => {
		const { http } = await renderWithLog({ url: '/cycle-settings' });

		await pressButton(/Increase.*cycle length/i);
		await advanceTime(1000);

		expect(http.history.put.at(-1).url).toBe('/sync/settings');
	});

	it('reports a timeout as being offline', async () => {
		await renderWithLog({ mockHttp: (http) => http.onGet('/sync/status').timeout() });

		expect(screen.getByText("You're offline")).toBeOnTheScreen();
		expect(screen.getByText('1 change to upload')).toBeOnTheScreen();
	});

	it('resumes when the connection returns', async () => {
		const services = createTestServices();
		services.network.setOnline(false);
		const { http } = await renderWithLog({
			services,
			mockHttp: (adapter) => adapter.onGet('/sync/status').networkError(),
		});
		mockStatus(http, 'remote');

		await act(async () => services.network.setOnline(true));
		await advanceTime();

		expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
	});
});

describe('Home', () => {
	it('reports a failure only after two retries', async () => {
		await renderWithLog({ url: '/', mockHttp: (http) => http.onGet('/sync/status').reply(500) });
		await advanceTime(2000);
		expect(screen.queryByText("Can't sync right now")).toBeNull();

		await advanceTime(4000);

		expect(screen.getByText("Can't sync right now")).toBeOnTheScreen();
	});

	it('leads to the reason for a refused log', async () => {
		const error = { code: 'invalid_request', message: 'request/body/records/0/notes is too long' };
		await renderWithLog({
			url: '/',
			mockHttp: (http) => http.onPut('/sync/day-logs').reply(400, { error }),
		});

		await pressButton('See sync details');

		expect(screen.getByRole('button', { name: /Log for Jun 1, 2026/ })).toHaveTextContent(
			/Our server didn't accept the notes\./,
		);
	});

	it('says that another phone switched the account to Local', async () => {
		await renderWithLog({ url: '/', mockHttp: (http) => mockStatus(http, 'local') });

		expect(screen.getByText('Your storage is now Local')).toBeOnTheScreen();
	});
});

describe('the storage switch', () => {
	it('sends nothing if the upload is not confirmed', async () => {
		const { http } = await renderWithLog({ storageMode: 'local' });

		await pressRole('radio', /Remote:/);
		await pressButton('Cancel');

		expect(http.history).toHaveLength(0);
	});

	it('shows how many records are left to upload', async () => {
		await renderWithLog({
			storageMode: 'local',
			mockHttp: (http) => http.onPut('/sync/day-logs').reply(() => new Promise(() => {})),
		});

		await pressRole('radio', /Remote:/);
		await pressButton('Upload and switch');

		expect(screen.getByText('1 left')).toBeOnTheScreen();
	});

	it('stays Remote and says why if the server is unreachable', async () => {
		await renderWithLog({ mockHttp: (http) => http.onPut('/me/storage-mode').networkError() });

		await pressRole('radio', /Local:/);
		await pressButton('Switch to Local');

		expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
		expect(screen.getByRole('radio', { name: /Remote:/ })).toBeChecked();
	});
});
