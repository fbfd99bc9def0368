import { createStructuredSelector } from 'reselect';

import { selectConsultWaitingSince } from '../consultAlertsSlice';
import { selectDoseLookup } from '../dosesSlice';
import { selectNotificationPermission } from '../notificationStatusSlice';
import { selectProfile } from '../profileSlice';
import { selectReminderSettings } from '../reminderSettingsSlice';
import { selectRunningTimer } from '../timersSlice';
import { selectActiveMethods } from './birthControl';
import { selectProjectedCycles } from './cycles';
import { selectActiveReminders } from './reminders';

/**
 * Everything in the state that notifications depend on. Its identity changes only when they do.
 *
 * @type {(state: object, today: string) =>
 *   Omit<import('@/lib/reminders/planNotifications').PlanInput, 'now' | 'timeZone'> &
 *   { isDetailed: boolean, isOnboarded: boolean, permission: string | null }}
 */
export const selectNotificationInputs = createStructuredSelector({
	runningTimer: selectRunningTimer,
	methods: selectActiveMethods,
	findStoredDose: selectDoseLookup,
	reminders: selectActiveReminders,
	projectedCycles: selectProjectedCycles,
	consultWaitingSince: selectConsultWaitingSince,
	isDetailed: (state) => selectReminderSettings(state).isDetailed,
	isOnboarded: (state) => selectProfile(state).isOnboarded,
	permission: selectNotificationPermission,
});

/**
 * @param {object} state
 * @param {string} today
 * @returns {boolean} Whether Home should mention a missing permission. It does not ask for one
 *   before there is something to send.
 */
export function selectIsPermissionNeeded(state, today) {
	const inputs = selectNotificationInputs(state, today);
	const { runningTimer, methods, reminders, projectedCycles, permission } = inputs;
	if (runningTimer || methods.length > 0) return true;
	return reminders.some(
		({ kind }) => kind === 'log' || projectedCycles.length > 0 || permission === 'denied',
	);
}
