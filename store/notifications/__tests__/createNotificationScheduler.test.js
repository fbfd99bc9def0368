import { setConsultWaitingSince } from '@/store/consultAlertsSlice';
import { selectHasSchedulingFailed } from '@/store/notificationStatusSlice';
import { resetState } from '@/store/rootReducer';
import { createTestServices } from '@/test/createTestServices';
import { enableAllReminders, enableReminder, putMethod, putTimer } from '@/test/reminders';
import { JUNE_PERIOD, SHOW_DETAILS, startScheduler } from '@/test/scheduler';

describe('with every reminder on, a pill, a timer and a waiting visit', () => {
	function startFullScheduler(...extraActions) {
		return startScheduler('2026-06-15T08:00', [
			JUNE_PERIOD,
			...enableAllReminders(),
			putMethod({ regimen: 'progestinOnly' }),
			putTimer('2026-06-15T08:00'),
			setConsultWaitingSince('2026-06-15T15:00:00Z'),
			...extraActions,
		]);
	}

	it('keeps 60 pending', async () => {
		const { notifications } = await startFullScheduler();

		expect(notifications.listPending()).toHaveLength(60);
	});

	it('covers the next 14 days of pills', async () => {
		const expectedTimes = Array.from({ length: 14 }, (_, index) => `06-${15 + index} 09:00`);

		const { listTimes } = await startFullScheduler();

		expect(listTimes('dose')).toEqual(expect.arrayContaining(expectedTimes));
	});

	it('covers 8 hours of overdue alerts', async () => {
		const overdueTimes = [16, 17, 18, 19, 20, 21, 22, 23].flatMap((hour) => [
			`06-15 ${hour}:00`,
			`06-15 ${hour}:30`,
		]);

		const { listTimes } = await startFullScheduler();

		expect(listTimes('timer')).toEqual(['06-15 15:30', ...overdueTimes, '06-16 00:00']);
	});

	it.each(['dose', 'timer'])(
		'asks to open the app in the last %s notification only',
		async (channel) => {
			const { listPending } = await startFullScheduler();

			const requests = listPending(channel);
			expect(requests.filter(({ body }) => body.includes('Open Sorrel'))).toEqual([
				requests.at(-1),
			]);
		},
	);

	it('names no health subject by default', async () => {
		const { notifications } = await startFullScheduler();

		const text = notifications
			.listPending()
			.map(({ body }) => body)
			.join(' ');
		expect(text).not.toMatch(/pill|dose|birth|period|tampon|PMS|fertile|ovulat|sex|mood|doctor/i);
	});

	it('has detailed text for every message', async () => {
		const { notifications } = await startFullScheduler(SHOW_DETAILS);

		const text = notifications
			.listPending()
			.map(({ body }) => body)
			.join(' ');
		expect(text).not.toMatch(/\w\.\w|\{\{|You have a reminder/);
	});

	it('names the product once details are shown', async () => {
		const { dispatch, listPending } = await startFullScheduler();

		await dispatch(SHOW_DETAILS);

		expect(listPending('timer')[1].body).toBe("It's time to change your tampon.");
	});

	it('has nothing pending after a reset', async () => {
		const { dispatch, notifications } = await startFullScheduler();

		await dispatch(resetState());

		expect(notifications.listPending()).toEqual([]);
	});

	it('dismisses the delivered notifications after a reset', async () => {
		const { dispatch, notifications } = await startFullScheduler();
		jest.setSystemTime(new Date('2026-06-15T22:00'));

		await dispatch(resetState());

		expect(await notifications.listDelivered()).toEqual([]);
	});
});

describe('scheduling', () => {
	it('leaves unchanged notifications alone', async () => {
		const { dispatch, notifications } = await startScheduler('2026-06-15T08:00', [putMethod()]);
		jest.spyOn(notifications, 'schedule');

		await dispatch(enableReminder('logMood'));

		expect(notifications.schedule).toHaveBeenCalledTimes(1);
	});

	it('schedules everything again on foreground', async () => {
		const { openAppAt, notifications } = await startScheduler('2026-06-15T08:00', [
			putTimer('2026-06-15T08:00'),
		]);
		jest.spyOn(notifications, 'schedule');

		await openAppAt('2026-06-15T08:01');

		expect(notifications.schedule).toHaveBeenCalledTimes(18);
	});

	it('starts once the permission is granted in the settings', async () => {
		const services = createTestServices();
		services.notifications.setPermission('denied');
		const { openAppAt, listTimes } = await startScheduler(
			'2026-06-15T08:00',
			[putMethod()],
			services,
		);

		services.notifications.setPermission('granted');
		await openAppAt('2026-06-15T08:01');

		expect(listTimes('dose')[0]).toBe('06-15 09:00');
	});

	it('reports a notification that the phone refuses', async () => {
		const { dispatch, notifications, store } = await startScheduler('2026-06-15T08:00', []);
		jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Refused'));

		await dispatch(putTimer('2026-06-15T08:00'));

		expect(selectHasSchedulingFailed(store.getState())).toBe(true);
	});

	it('still schedules the others when one is refused', async () => {
		const { dispatch, notifications } = await startScheduler('2026-06-15T08:00', []);
		jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Refused'));

		await dispatch(putTimer('2026-06-15T08:00'));

		expect(notifications.listPending()).toHaveLength(17);
	});
});
