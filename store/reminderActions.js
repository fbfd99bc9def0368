import { setNotificationPermission } from './notificationStatusSlice';
import { stampRecord } from './records';
import { selectReminderSettings, updateReminderSettings } from './reminderSettingsSlice';
import { putReminders } from './remindersSlice';

/** @typedef {import('./createStore').Thunk} Thunk */

/** @returns {Thunk} Shows the phone's permission prompt, unless it was shown before. */
export function requestNotificationPermission() {
	return async (dispatch, getState, { services }) => {
		if (selectReminderSettings(getState()).hasRequestedPermission) return;
		dispatch(setNotificationPermission(await services.notifications.requestPermission()));
		dispatch(updateReminderSettings({ hasRequestedPermission: true }));
	};
}

/** @returns {Thunk} Opens Android's "Alarms & reminders" setting. */
export function openAlarmSettings() {
	return async (dispatch, getState, { services }) => {
		await services.notifications.openAlarmSettings();
		dispatch(updateReminderSettings({ hasOpenedAlarmSettings: true }));
	};
}

/**
 * @param {import('./remindersSlice').Reminder} reminder
 * @returns {Thunk}
 */
export function saveReminder(reminder) {
	return async (dispatch) => {
		dispatch(putReminders([stampRecord(reminder)]));
		if (reminder.enabled) await dispatch(requestNotificationPermission());
	};
}
