import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} ReminderSettings Notification choices of this phone. They are never synced.
 * @property {boolean} isDetailed Whether notification text names its subject.
 * @property {boolean} hasRequestedPermission
 * @property {boolean} hasOpenedAlarmSettings
 * @property {number} missedDosesDismissedAt Home hides doses missed before this time, in epoch ms.
 * @property {string | null} declinedTimeZone Home does not offer to move doses to this zone.
 */

const reminderSettingsSlice = createSlice({
	name: 'reminderSettings',
	initialState: {
		isDetailed: false,
		hasRequestedPermission: false,
		hasOpenedAlarmSettings: false,
		missedDosesDismissedAt: 0,
		declinedTimeZone: null,
	},
	reducers: {
		updateReminderSettings: (state, { payload }) => ({ ...state, ...payload }),
	},
});

export const { updateReminderSettings } = reminderSettingsSlice.actions;
export default reminderSettingsSlice.reducer;

/** @type {(state: object) => ReminderSettings} */
export const selectReminderSettings = (state) => state.reminderSettings;
