import { screen } from 'expo-router/testing-library';

import { ImportError } from '@/lib/import/ImportError';
import { updateProfile } from '@/store/profileSlice';
import { createTestServices } from '@/test/createTestServices';
import { createPickedFile } from '@/test/fakes/files';
import { createFakeHealthStore } from '@/test/fakes/healthStore';
import { buildDayLogs } from '@/test/history';
import { readFixture } from '@/test/importFixtures';
import { advanceTime, pressButton, pressRole, renderApp, setSwitch } from '@/test/renderApp';

const HEALTH_ENTRIES = [{ date: '2026-05-20', endDate: '2026-05-22', fields: { isPeriod: true } }];
const READ_DELAY_MS = 10_000;

async function pickFile({ services }, file, sourceName = /A file from another app/) {
	services.files.pickFile.mockResolvedValueOnce(file);
	await pressButton(sourceName);
}

async function previewCsv(text, options) {
	const app = await renderApp({ url: '/import', ...options });
	const file = createPickedFile('periods.csv', text);
	await pickFile(app, file);
	return { ...app, file };
}

async function openImportFromSetup(services) {
	const app = await renderApp({ isOnboarded: false, services });
	for (const name of [
		'Continue anonymously',
		'Stay anonymous',
		'Continue',
		'I understand',
		'Continue',
		'Import or restore',
	]) {
		await pressButton(name);
	}
	return app;
}

describe('import', () => {
	it('stores nothing before the preview is confirmed', async () => {
		const { readState } = await previewCsv('date,flow\n2026-06-01,heavy');

		expect(screen.getByRole('button', { name: 'Import 1 day' })).toBeOnTheScreen();
		expect((await readState()).dayLogs).toEqual({});
	});

	it('says what is skipped and why', async () => {
		const dayLogs = buildDayLogs({ startDates: ['2026-06-01'] });

		await previewCsv('date,flow\n2026-05-03,heavy\n2026-06-01,heavy\nsoon,light', { dayLogs });

		expect(screen.getByText('Days you logged yourself')).toBeOnTheScreen();
		expect(screen.getByText('soon (row 4)')).toBeOnTheScreen();
	});

	it('imports an ambiguous date in the order that the user picks', async () => {
		const { readState } = await previewCsv('Period start\n03/04/2026');

		await pressButton(/Apr 3, 2026/);
		await pressButton('Import 1 day');

		expect(Object.keys((await readState()).dayLogs[2026])).toEqual(['2026-04-03']);
	});

	it("removes the picker's copy of an unreadable file", async () => {
		const { file } = await previewCsv('name,price');

		expect(screen.getByRole('alert')).toHaveTextContent(/No column in this file is named Date/);
		expect(file.removeCopy).toHaveBeenCalled();
	});

	it('stays on the sources after a cancelled read', async () => {
		const app = await renderApp({ url: '/import' });
		const file = createPickedFile('periods.csv', 'date,flow\n2026-06-01,heavy');
		async function* readChunks(chunkSize) {
			await new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS));
			yield* file.readChunks(chunkSize);
		}
		await pickFile(app, { ...file, readChunks });

		await pressButton('Cancel');
		await advanceTime(READ_DELAY_MS);

		expect(screen.getByText(/Bring your history with you/)).toBeOnTheScreen();
	});

	it('can be confirmed again after a failed write', async () => {
		const { services, readState } = await previewCsv('date,flow\n2026-06-01,heavy');
		// redux-persist logs the failed write.
		const consoleError = jest.spyOn(console, 'error').mockImplementation();
		const setItem = jest
			.spyOn(services.keyValueStore, 'setItem')
			.mockRejectedValue(new Error('Disk full'));
		await pressButton('Import 1 day');
		setItem.mockRestore();
		consoleError.mockRestore();

		await pressButton('Import 1 day');

		expect(Object.keys((await readState()).dayLogs[2026])).toEqual(['2026-06-01']);
	});

	it('explains a refused health permission', async () => {
		const { services } = await renderApp({ url: '/import' });
		jest.spyOn(services.healthStore, 'readPages').mockImplementation(() => {
			throw new ImportError('health_denied');
		});

		await pressButton(/Sorrel only reads it/);

		expect(screen.getByRole('alert')).toHaveTextContent(/wasn't allowed to read Apple Health/);
	});
});

describe('Setup', () => {
	it('shows the days imported from the health store', async () => {
		await openImportFromSetup({
			...createTestServices(),
			healthStore: createFakeHealthStore(HEALTH_ENTRIES),
		});

		await pressButton(/Sorrel only reads it/);
		await pressButton('Import 3 days');

		expect(screen.getByRole('button', { name: /May 21, Period/ })).toBeOnTheScreen();
	});

	it('ends on Home with the settings of a restored backup', async () => {
		const app = await openImportFromSetup();
		await pickFile(
			app,
			createPickedFile('backup.json', readFixture('sorrel-backup-v1.json')),
			/A Sorrel backup/,
		);

		await pressButton('Restore');

		expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
		expect((await app.readState()).settings).toMatchObject({
			avgCycleLen: 33,
			temperatureUnit: 'fahrenheit',
		});
	});
});

describe('export', () => {
	it('shares the day logs as CSV', async () => {
		const { services } = await renderApp({
			url: '/import-export',
			dayLogs: buildDayLogs({ startDates: ['2026-06-01'] }),
		});

		await pressButton(/Export a spreadsheet/);

		expect(services.files.shareText).toHaveBeenCalledWith({
			name: 'sorrel-logs-2026-06-15.csv',
			type: 'csv',
			text: expect.stringContaining('2026-06-05,yes'),
		});
	});

	it('says what a backup lacks when the server is unreachable', async () => {
		await renderApp({
			url: '/import-export',
			actions: [updateProfile({ userId: 'user-1' })],
			mockHttp: (http) => http.onAny().networkError(),
		});

		await pressButton(/Export a backup/);

		expect(screen.getByText(/couldn't reach the server for your account/)).toBeOnTheScreen();
	});
});

describe('report', () => {
	async function openReport() {
		const logs = [
			{ date: '2026-02-01', notes: 'Older note' },
			{ date: '2026-06-01', notes: 'Recent note' },
		];
		const app = await renderApp({
			url: '/insights',
			dayLogs: buildDayLogs({ startDates: ['2026-06-01'], logs }),
		});
		await pressButton(/Report for your doctor/);
		return app.services.files;
	}

	it('leaves out notes by default', async () => {
		const { sharePdf } = await openReport();

		await pressButton('Create PDF');

		expect(sharePdf.mock.lastCall[0].html).not.toContain('Recent note');
	});

	it('holds the chosen parts of the chosen range', async () => {
		const { sharePdf } = await openReport();

		await pressRole('radio', 'Last 3 months');
		await setSwitch('My notes', true);
		await pressButton('Create PDF');

		expect(sharePdf.mock.lastCall[0].html.match(/\w+ note\b/g)).toEqual(['Recent note']);
	});

	it('shows a failure to make the PDF', async () => {
		const { sharePdf } = await openReport();
		sharePdf.mockRejectedValueOnce(new Error('Disk full'));

		await pressButton('Create PDF');

		expect(screen.getByRole('alert')).toHaveTextContent(/The PDF couldn't be made/);
	});
});
