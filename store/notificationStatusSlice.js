import { createSlice } from '@reduxjs/toolkit';

import { selectReminderSettings } from './reminderSettingsSlice';

/** What the phone last reported. It is not stored. */
const notificationStatusSlice = createSlice({
	name: 'notificationStatus',
	initialState: { permission: null, hasSchedulingFailed: false },
	reducers: {
		setNotificationPermission(state, { payload: permission }) {
			state.permission = permission;
		},
		setSchedulingFailed(state, { payload: hasSchedulingFailed }) {
			state.hasSchedulingFailed = hasSchedulingFailed;
		},
	},
});

export const { setNotificationPermission, setSchedulingFailed } = notificationStatusSlice.actions;
export default notificationStatusSlice.reducer;

/**
 * @param {object} state
 * @returns {import('@/device/notifications').Permission | null} Null until the phone has answered.
 */
export function selectNotificationPermission(state) {
	const { permission } = state.notificationStatus;
	// Android allows a second prompt, so it reports a first refusal as undetermined.
	const isRefused =
		permission === 'undetermined' && selectReminderSettings(state).hasRequestedPermission;
	return isRefused ? 'denied' : permission;
}

/** @type {(state: object) => boolean} */
export const selectHasSchedulingFailed = (state) => state.notificationStatus.hasSchedulingFailed;
