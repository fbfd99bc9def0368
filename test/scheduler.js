import { format } from 'date-fns';

import { createStore } from '@/store/createStore';
import { putDayLogs } from '@/store/dayLogsSlice';
import { createNotificationScheduler } from '@/store/notifications/createNotificationScheduler';
import { updateProfile } from '@/store/profileSlice';
import { updateReminderSettings } from '@/store/reminderSettingsSlice';
import { createTestServices } from '@/test/createTestServices';
import { buildDayLogs } from '@/test/history';
import { METHOD_ID } from '@/test/reminders';

export const MARCH_PERIOD = putDayLogs(buildDayLogs({ startDates: ['2026-03-01'] }));
export const JUNE_PERIOD = putDayLogs(buildDayLogs({ startDates: ['2026-06-10'] }));
export const SHOW_DETAILS = updateReminderSettings({ isDetailed: true });
export const TODAY_DOSE = { birthControlId: METHOD_ID, dueDate: '2026-06-15' };

/**
 * Runs the notification scheduler on a real store, a fake clock and fake services.
 *
 * @param {string} localTime
 * @param {object[]} actions Dispatched before the first run.
 * @param {object} [services]
 * @returns {Promise<object>}
 */
export async function startScheduler(localTime, actions, services = createTestServices()) {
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
