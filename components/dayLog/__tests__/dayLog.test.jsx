import { screen } from 'expo-router/testing-library';

import { selectDayLogs } from '@/store/dayLogsSlice';
import { updateSettings } from '@/store/settingsSlice';
import { buildDayLogs } from '@/test/history';
import { enterText, pressButton, pressRole, renderApp } from '@/test/renderApp';

const TEMPERATURE_LABEL = 'Basal body temperature (°C)';

async function openTodayLog(options) {
	const { readState } = await renderApp(options);
	await pressButton('Log today');
	return { readDayLogs: async () => selectDayLogs(await readState()) };
}

describe('a temperature of 40.0', () => {
	let readDayLogs;

	beforeEach(async () => {
		({ readDayLogs } = await openTodayLog());
		await enterText(TEMPERATURE_LABEL, '40.0');
		await pressButton('Save');
	});

	it('is refused with the range', async () => {
		expect(screen.getByText('Enter a temperature from 35.0 to 38.5 °C.')).toBeOnTheScreen();
		expect(await readDayLogs()).toEqual([]);
	});

	it('stays in the field', () => {
		expect(screen.getByLabelText(TEMPERATURE_LABEL)).toHaveDisplayValue('40.0');
	});

	it('shows fever advice', () => {
		expect(screen.getByText("That's a fever")).toBeOnTheScreen();
	});
});

it('keeps one log on the local date when an evening is saved twice', async () => {
	const { readDayLogs } = await openTodayLog({ now: '2026-10-27T19:00' });

	await pressRole('radio', 'Heavy');
	await pressButton('Save');
	await pressButton('Log today');
	await pressRole('checkbox', 'Cramps');
	await pressButton('Save');

	expect(await readDayLogs()).toMatchObject([
		{ date: '2026-10-27', isPeriod: true, flow: 'heavy', symptoms: ['cramps'] },
	]);
});

it('offers a typed symptom on other days', async () => {
	await openTodayLog();

	await enterText('Another symptom', 'Joint pain');
	await pressButton('Save');
	await pressButton('Sunday, June 14');

	expect(screen.getByRole('checkbox', { name: 'Joint pain' })).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
	await openTodayLog();
	await enterText('Notes', 'Unsaved');

	await pressButton('Close');

	expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('deletes a log after confirmation', async () => {
	const { readDayLogs } = await openTodayLog({
		dayLogs: buildDayLogs({ logs: [{ date: '2026-06-15', mood: 'sad' }] }),
	});

	await pressButton("Delete this day's log");
	await pressButton('Delete');

	expect(await readDayLogs()).toEqual([]);
});

it('refuses a future date', async () => {
	await renderApp({ url: '/log/2026-06-16' });

	expect(screen.getByText("This day can't be logged")).toBeOnTheScreen();
});

describe('an untracked category', () => {
	const options = {
		dayLogs: buildDayLogs({ logs: [{ date: '2026-06-15', sex: 'protected' }] }),
		actions: [updateSettings({ trackedCategories: ['mood'] })],
	};

	it('is hidden', async () => {
		await openTodayLog(options);

		expect(screen.queryByRole('radio', { name: 'Protected' })).toBeNull();
	});

	it('keeps its stored value', async () => {
		const { readDayLogs } = await openTodayLog(options);

		await pressRole('radio', 'Calm');
		await pressButton('Save');

		expect(await readDayLogs()).toMatchObject([{ mood: 'calm', sex: 'protected' }]);
	});
});
