import { act, screen } from 'expo-router/testing-library';

import { selectBirthControls } from '@/store/birthControlsSlice';
import { selectDoses } from '@/store/dosesSlice';
import { createTestServices } from '@/test/createTestServices';
import { buildDayLogs } from '@/test/history';
import { METHOD_ID, putMethod } from '@/test/reminders';
import { advanceTime, pressButton, pressRole, renderApp } from '@/test/renderApp';

function renderWithPill(options) {
	return renderApp({ actions: [putMethod()], ...options });
}

it('adds a pill from the middle of a pack', async () => {
	await renderApp({ url: '/birth-control' });
	await pressButton('Add a method');

	await pressRole('radio', '21/7');
	await pressRole('radio', 'Pill 10');
	await pressButton('Save');

	expect(screen.getByRole('img', { name: 'Today is pill 10 of 28' })).toBeOnTheScreen();
});

it('adds an IUD with its own replacement date', async () => {
	await renderApp({ url: '/birth-control' });
	await pressButton('Add a method');
	await pressRole('radio', 'IUD');
	await pressRole('radio', 'Copper');

	await pressButton(/^Replace by/);
	await pressButton('Next year');
	await pressButton(/June 20$/);
	await pressButton('Save');

	expect(screen.getByText('Due Jun 20, 2030')).toBeOnTheScreen();
});

it('shows a 09:00 pill as missed at 21:00', async () => {
	await renderWithPill({ url: '/birth-control', now: '2026-06-15T20:59' });

	await advanceTime(60_000);

	expect(screen.getByText('Missed · due Jun 15, 9:00 AM')).toBeOnTheScreen();
});

it('leads from the missed-dose banner to a doctor', async () => {
	await renderWithPill({ now: '2026-06-15T21:00' });

	await pressButton('Talk to a doctor');

	expect(screen).toHavePathnameWithParams('/consult/new?reason=birth_control');
});

it('leads from the missed-dose banner to free guidance', async () => {
	await renderWithPill({ now: '2026-06-15T21:00' });

	await pressButton('See what to do');

	expect(screen.getByText('Emergency contraception')).toBeOnTheScreen();
});

it('brings a dismissed banner back for the next miss', async () => {
	await renderWithPill({ now: '2026-06-16T20:59' });
	await pressButton('Dismiss');

	await advanceTime(60_000);

	expect(screen.getByText('You missed 2 doses')).toBeOnTheScreen();
});

it('checks a dose from the Taken button of its notification', async () => {
	const { services, readState } = await renderWithPill({ now: '2026-06-15T08:59' });
	await advanceTime(60_000);

	act(() => services.notifications.tap(services.notifications.listFired()[0].id, 'taken'));

	expect(selectDoses(await readState())).toMatchObject([
		{ dueDate: '2026-06-15', status: 'taken' },
	]);
});

it('undoes a check on Home', async () => {
	const { readState } = await renderWithPill();
	await pressButton('Taken');

	await pressButton('Undo');

	expect(selectDoses(await readState())).toEqual([]);
});

it('checks a missed dose in the history', async () => {
	await renderWithPill({ url: `/birth-control/${METHOD_ID}/history`, now: '2026-06-16T12:00' });

	await pressButton('Mark as taken, Jun 15, 2026');

	expect(screen.getByText('Checked Jun 16, 12:00 PM')).toBeOnTheScreen();
});

it('says why the fertile window is hidden', async () => {
	await renderWithPill({ dayLogs: buildDayLogs({ startDates: ['2026-06-01'] }) });

	expect(screen.getByText(/fertile window is hidden because hormonal/)).toBeOnTheScreen();
});

describe('in another time zone', () => {
	function renderInHonolulu() {
		const services = createTestServices();
		services.locale.getTimeZone = () => 'Pacific/Honolulu';
		return renderWithPill({ now: '2026-06-15T08:00', services });
	}

	it('says how late a switch makes the next dose', async () => {
		await renderInHonolulu();

		expect(screen.getByText(/at 6:00 AM here.*makes it 3 hours late/)).toBeOnTheScreen();
	});

	it('switches when the user accepts', async () => {
		const { readState } = await renderInHonolulu();

		await pressButton('Switch to local time');

		expect(selectBirthControls(await readState())[0].timeZone).toBe('Pacific/Honolulu');
	});
});
