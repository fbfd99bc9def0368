import { format } from 'date-fns';

import { createTestServices } from '@/test/createTestServices';
import { buildDayLogs } from '@/test/history';
import {
	enableAllReminders,
	enableReminder,
	METHOD_ID,
	putMethod,
	putTimer,
} from '@/test/reminders';

import { updateMethod } from '../../birthControlActions';
import { setConsultWaitingSince } from '../../consultAlertsSlice';
import { createStore } from '../../createStore';
import { startPeriod } from '../../dayLogActions';
import { putDayLogs } from '../../dayLogsSlice';
import { takeDose } from '../../doseActions';
import { selectHasSchedulingFailed } from '../../notificationStatusSlice';
import { updateProfile } from '../../profileSlice';
import { updateReminderSettings } from '../../reminderSettingsSlice';
import { resetState } from '../../rootReducer';
import { updateSettings } from '../../settingsSlice';
import { endTimer, startTimer } from '../../timerActions';
import { createNotificationScheduler } from '../createNotificationScheduler';

const MARCH_PERIOD = putDayLogs(buildDayLogs({ startDates: ['2026-03-01'] }));
const JUNE_PERIOD = putDayLogs(buildDayLogs({ startDates: ['2026-06-10'] }));
const SHOW_DETAILS = updateReminderSettings({ isDetailed: true });
const TODAY_DOSE = { birthControlId: METHOD_ID, dueDate: '2026-06-15' };

async function startScheduler(localTime, actions, services = createTestServices()) {
	jest.useFakeTimers({ now: new Date(localTime) });
	const { notifications } = services;
	const { store } = await createStore(services);
	for (const action of [updateProfile({ isOnboarded: true }), ...actions]) store.dispatch(action);
	const scheduler = createNotificationScheduler(store, services);
	await scheduler.rescheduleAll();

	const listPending = (channel) =>
		notifications.listPending().filter((request) => request.channel === channel);
	return {
		store,
		notifications,
		listPending,
		listTimes: (channel) =>
			listPending(channel).map(
				({ timestamp, dailyTime }) => dailyTime ?? format(timestamp, 'MM-dd HH:mm'),
			),
		async dispatch(action) {
			await store.dispatch(action);
			await scheduler.applyChanges();
		},
		async openAppAt(time) {
			jest.setSystemTime(new Date(time));
			await scheduler.rescheduleAll();
		},
	};
}

describe('cycle reminders', () => {
	it.each([
		['period', '03-27 09:00'],
		['pms', '03-24 09:00'],
		['fertile', '03-10 09:00'],
		['ovulation', '03-15 09:00'],
	])('schedules %s for %s', async (id, expected) => {
		const actions = [
			MARCH_PERIOD,
			enableReminder('period', { enabled: false }),
			enableReminder(id),
		];

		const { listTimes } = await startScheduler('2026-03-06T12:00', actions);

		expect(listTimes('reminder')[0]).toBe(expected);
	});

	it('follows a change of the lead days with no other action', async () => {
		const actions = [MARCH_PERIOD, enableReminder('period', { leadDays: 0 })];
		const { dispatch, listTimes } = await startScheduler('2026-03-20T12:00', actions);

		await dispatch(enableReminder('period', { leadDays: 2 }));

		expect(listTimes('reminder')).toEqual(['03-27 09:00', '04-24 09:00', '05-22 09:00']);
	});

	it('moves to the next cycle when the period comes early', async () => {
		const actions = [MARCH_PERIOD, enableReminder('period', { leadDays: 0 })];
		const { dispatch, listTimes } = await startScheduler('2026-03-27T12:00', actions);

		await dispatch(startPeriod('2026-03-27'));

		expect(listTimes('reminder')).toEqual(['04-24 09:00', '05-22 09:00', '06-19 09:00']);
	});

	it('sends none while predictions are paused', async () => {
		const actions = [MARCH_PERIOD, enableReminder('logPeriod')];
		const { dispatch, listTimes } = await startScheduler('2026-03-06T12:00', actions);

		await dispatch(updateSettings({ isPaused: true }));

		expect(listTimes('reminder')).toEqual([]);
	});

	it('drops the fertile and ovulation reminders for a hormonal method', async () => {
		const actions = [JUNE_PERIOD, enableReminder('fertile'), enableReminder('ovulation')];
		const { dispatch, listTimes } = await startScheduler('2026-06-15T08:00', actions);

		await dispatch(putMethod());

		expect(listTimes('reminder')).toEqual(['07-06 09:00', '08-03 09:00', '08-31 09:00']);
	});
});

describe('logging reminders', () => {
	it('fires 7 times while the app is unopened for 7 days', async () => {
		const { notifications } = await startScheduler('2026-06-15T12:00', [enableReminder('logMood')]);

		jest.setSystemTime(new Date('2026-06-22T12:00'));

		expect(notifications.listFired()).toHaveLength(7);
	});

	it('merges those that share a time', async () => {
		const actions = [SHOW_DETAILS, enableReminder('logMood'), enableReminder('logExercise')];

		const { listPending } = await startScheduler('2026-06-15T12:00', actions);

		expect(listPending('reminder')).toMatchObject([{ body: 'Log your mood. Log your exercise.' }]);
	});

	it('stops when its category is no longer tracked', async () => {
		const { dispatch, listTimes } = await startScheduler('2026-06-15T12:00', [
			enableReminder('logMood'),
		]);

		await dispatch(updateSettings({ trackedCategories: [] }));

		expect(listTimes('reminder')).toEqual([]);
	});
});

describe('birth control reminders', () => {
	it('warns at 3 and 12 hours for only the next two doses', async () => {
		const { listTimes } = await startScheduler('2026-06-15T08:00', [
			putMethod({ regimen: 'progestinOnly' }),
		]);

		expect(listTimes('dose').slice(0, 8)).toEqual([
			'06-15 09:00',
			'06-15 12:00',
			'06-15 21:00',
			'06-16 09:00',
			'06-16 12:00',
			'06-16 21:00',
			'06-17 09:00',
			'06-18 09:00',
		]);
	});

	it("moves on to tomorrow's when a dose is taken early", async () => {
		const { dispatch, listTimes } = await startScheduler('2026-06-15T08:30', [putMethod()]);

		await dispatch(takeDose(TODAY_DOSE));

		expect(listTimes('dose')[0]).toBe('06-16 09:00');
	});

	it("keeps a 22:00 pill's warning after midnight", async () => {
		const { listTimes } = await startScheduler('2026-06-16T01:00', [
			putMethod({ reminderTime: '22:00' }),
		]);

		expect(listTimes('dose')[0]).toBe('06-16 10:00');
	});

	it('skips the hormone-free days', async () => {
		const { listTimes } = await startScheduler('2026-06-15T08:00', [
			putMethod({ startDate: '2026-05-25' }),
		]);

		expect(listTimes('dose')[0]).toBe('06-22 09:00');
	});

	it('stays at 09:00 across a DST change', async () => {
		const { listTimes } = await startScheduler('2026-03-07T08:00', [
			putMethod({ startDate: '2026-03-01' }),
		]);

		expect(listTimes('dose').slice(0, 3)).toEqual(['03-07 09:00', '03-08 09:00', '03-09 09:00']);
	});

	it('stays on home time in another time zone', async () => {
		const services = createTestServices();
		services.locale.getTimeZone = () => 'America/New_York';
		setTimeZone('America/New_York');

		const { listTimes } = await startScheduler('2026-06-15T08:00', [putMethod()], services);

		expect(listTimes('dose')[0]).toBe('06-15 12:00');
	});

	it('has none pending for a deactivated method', async () => {
		const { dispatch, listTimes } = await startScheduler('2026-06-15T08:00', [putMethod()]);

		await dispatch(updateMethod(METHOD_ID, { active: false }));

		expect(listTimes('dose')).toEqual([]);
	});

	it('announces an injection a week ahead, then daily from its due date', async () => {
		const { listTimes } = await startScheduler('2026-06-15T08:00', [
			putMethod({ type: 'injection', scheduleDays: 91 }),
		]);

		expect(listTimes('dose').slice(0, 3)).toEqual(['09-03 09:00', '09-10 09:00', '09-11 09:00']);
	});

	it('dismisses a delivered reminder once its dose is taken', async () => {
		const { dispatch, notifications } = await startScheduler('2026-06-15T08:00', [putMethod()]);
		jest.setSystemTime(new Date('2026-06-15T09:05'));

		await dispatch(takeDose(TODAY_DOSE));

		expect(await notifications.listDelivered()).toEqual([]);
	});

	it('leaves a delivered reminder in place while its dose is unchecked', async () => {
		const { openAppAt, notifications } = await startScheduler('2026-06-15T08:00', [putMethod()]);

		await openAppAt('2026-06-15T09:05');

		expect(await notifications.listDelivered()).toMatchObject([{ data: { dose: TODAY_DOSE } }]);
	});
});

describe('timer alerts', () => {
	it('extends the overdue alerts whenever the app opens', async () => {
		const { openAppAt, listTimes } = await startScheduler('2026-06-15T08:00', [
			putTimer('2026-06-15T08:00'),
		]);

		await openAppAt('2026-06-16T10:10');

		expect([listTimes('timer')[0], listTimes('timer').at(-1)]).toEqual([
			'06-16 10:30',
			'06-16 18:00',
		]);
	});

	it('counts elapsed hours across a DST change', async () => {
		const { listTimes } = await startScheduler('2026-03-07T23:00', [putTimer('2026-03-07T23:00')]);

		expect(listTimes('timer')[1]).toBe('03-08 08:00');
	});

	it('follows a restarted timer', async () => {
		const { dispatch, listTimes } = await startScheduler('2026-06-15T12:00', [
			putTimer('2026-06-15T08:00'),
		]);

		await dispatch(startTimer({ product: 'tampon', limitHours: 8 }));

		expect(listTimes('timer').slice(0, 3)).toEqual(['06-15 19:30', '06-15 20:00', '06-15 20:30']);
	});

	it('follows the first due of two running timers', async () => {
		const actions = [
			putTimer('2026-06-15T08:00'),
			putTimer('2026-06-15T09:00', { id: 'second', limitHours: 4 }),
		];

		const { listTimes } = await startScheduler('2026-06-15T10:00', actions);

		expect(listTimes('timer')[0]).toBe('06-15 12:30');
	});

	it('has none pending once the timer ends', async () => {
		const { dispatch, listTimes } = await startScheduler('2026-06-15T12:00', [
			putTimer('2026-06-15T08:00'),
		]);

		await dispatch(endTimer());

		expect(listTimes('timer')).toEqual([]);
	});
});

describe('visit checks', () => {
	it('end 15 minutes into the wait', async () => {
		const { listTimes } = await startScheduler('2026-06-15T12:00', [
			setConsultWaitingSince('2026-06-15T19:00:00Z'),
		]);

		expect(listTimes('visit')).toEqual(['06-15 12:02', '06-15 12:06', '06-15 12:15']);
	});

	it('stay neutral when details are shown', async () => {
		const { listPending } = await startScheduler('2026-06-15T12:00', [
			SHOW_DETAILS,
			setConsultWaitingSince('2026-06-15T19:00:00Z'),
		]);

		expect(listPending('visit')[0].body).toBe('Check your visit.');
	});
});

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
