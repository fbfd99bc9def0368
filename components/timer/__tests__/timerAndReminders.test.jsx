import { act, screen } from 'expo-router/testing-library';

import { updateSettings } from '@/store/settingsSlice';
import { createTestServices } from '@/test/createTestServices';
import { createFakeNotifications } from '@/test/fakes/notifications';
import { buildDayLogs } from '@/test/history';
import { enableReminder, putTimer } from '@/test/reminders';
import { advanceTime, pressButton, renderApp, setSwitch } from '@/test/renderApp';

function createServices(notificationOptions) {
	return { ...createTestServices(), notifications: createFakeNotifications(notificationOptions) };
}

async function advanceTo(localTime) {
	jest.setSystemTime(new Date(localTime).getTime() - 1000);
	await advanceTime(2000);
}

async function pickTime(services, time) {
	await act(async () => services.timePicker.pickTime(time));
	await advanceTime();
}

describe('the product timer', () => {
	it('alerts at 7 h 30 and at 8 h', async () => {
		const { services } = await renderApp({ url: '/timer' });
		await pressButton('Start timer');

		await advanceTo('2026-06-15T20:01');

		const alerts = services.notifications.listFired();
		expect(
			alerts.map(({ firedAt, body }) => [new Date(firedAt).toTimeString().slice(0, 5), body]),
		).toEqual([
			['19:30', 'Your timer ends in 30 minutes.'],
			['20:00', 'Your timer is up.'],
		]);
	});

	it('resets on Changed', async () => {
		await renderApp({ url: '/timer', actions: [putTimer('2026-06-15T04:00')] });

		await pressButton('Changed');

		expect(screen.getByRole('timer', { name: '8 hours left' })).toBeOnTheScreen();
	});

	it('lists the toxic shock signs once the limit passes', async () => {
		await renderApp({ url: '/timer', actions: [putTimer('2026-06-15T05:00')] });

		await advanceTo('2026-06-15T13:00');

		expect(screen.getByText('A sudden fever')).toBeOnTheScreen();
	});

	it('vibrates when the last 30 minutes begin', async () => {
		const { services } = await renderApp({
			url: '/timer',
			actions: [putTimer('2026-06-15T05:00')],
		});

		await advanceTo('2026-06-15T12:30');

		expect(services.haptics.playedEffects).toEqual(['warning']);
	});

	it('moves to the history on Removed', async () => {
		await renderApp({ url: '/timer', actions: [putTimer('2026-06-15T06:45')] });

		await pressButton('Removed');

		expect(screen.getByText('Tampon · 5 hr 15 min')).toBeOnTheScreen();
	});

	it.each([
		['10:00', 'Change your tampon by 6:00 PM'],
		['12:05', "Pick a start time that isn't in the future."],
	])('answers a start time of %s with "%s"', async (time, expectedText) => {
		const { services } = await renderApp({
			url: '/timer',
			actions: [putTimer('2026-06-15T12:00')],
		});
		await pressButton(/^Started/);
		await pressButton('Start time, 12:00 PM');

		await pickTime(services, time);
		await pressButton('Save');

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it('is on Home after a restart, on a day with no log', async () => {
		const { services, readState } = await renderApp({ url: '/timer' });
		await pressButton('Start timer');
		await readState();
		screen.unmount();

		await renderApp({ now: '2026-06-15T15:00:30', services });

		expect(screen.getByText('4 hr 59 min left')).toBeOnTheScreen();
	});

	it('can be stopped from Home', async () => {
		await renderApp({ actions: [putTimer('2026-06-15T11:00')] });

		await pressButton('Removed');

		expect(screen.queryByText('Tampon timer')).not.toBeOnTheScreen();
	});

	it('says that it cannot alert after the permission is refused', async () => {
		const services = createServices({ permission: 'undetermined', promptAnswer: 'denied' });
		await renderApp({ url: '/timer', services });

		await pressButton('Start timer');

		expect(screen.getByText(/This timer can't alert you/)).toBeOnTheScreen();
	});
});

describe('reminders', () => {
	it("links from Home to the phone's settings when notifications are denied", async () => {
		const services = createServices({ permission: 'denied' });
		jest.spyOn(services.notifications, 'openSettings');
		await renderApp({ services });

		await pressButton('Open phone settings');

		expect(services.notifications.openSettings).toHaveBeenCalledTimes(1);
	});

	it('lists the due reminders on Home when notifications are denied', async () => {
		await renderApp({
			services: createServices({ permission: 'denied' }),
			dayLogs: buildDayLogs({
				startDates: ['2026-05-19'],
				logs: [{ date: '2026-06-15', bbtC: 36.5 }],
			}),
			actions: ['logSleep', 'logBbt', 'logMood'].map((id) => enableReminder(id)),
		});

		const texts = screen
			.getAllByText(/^(Log your|Your period may)/)
			.map(({ props }) => props.children);
		expect(texts).toEqual(['Your period may start tomorrow.', 'Log your sleep.']);
	});

	it('lists no reminder for an untracked category', async () => {
		await renderApp({
			url: '/reminders',
			actions: [updateSettings({ trackedCategories: ['mood'] })],
		});

		const names = screen.getAllByRole('switch').map(({ props }) => props['aria-label']);

		expect(names).toEqual(['Upcoming period', 'Log period', 'Log mood', 'Show details']);
	});

	it('schedules a reminder at the chosen time, after asking for permission', async () => {
		const services = createServices({ permission: 'undetermined' });
		await renderApp({ url: '/reminders', services });

		await setSwitch('Log mood', true);
		await pressButton('Log mood time, 8:00 PM');
		await pickTime(services, '21:15');

		expect(services.notifications.listPending()).toMatchObject([{ dailyTime: '21:15' }]);
	});

	it("opens that day's log from a tap that launches the app", async () => {
		const { services } = await renderApp({ actions: [enableReminder('logMood')] });
		screen.unmount();
		jest.setSystemTime(new Date('2026-06-16T20:01'));
		services.notifications.tap('log/20:00');

		await renderApp({ now: '2026-06-16T20:01', services });

		expect(screen).toHavePathname('/log/2026-06-16');
	});
});
