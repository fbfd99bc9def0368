import { startPeriod } from '@/store/dayLogActions';
import { updateSettings } from '@/store/settingsSlice';
import { enableReminder, putMethod } from '@/test/reminders';
import { JUNE_PERIOD, MARCH_PERIOD, SHOW_DETAILS, startScheduler } from '@/test/scheduler';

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
