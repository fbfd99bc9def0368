import { sort } from 'd3-array';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { MAX_PENDING_COUNT } from '@/constants/reminders';

import { planDoseReminders } from './planDoseReminders';
import { planTimerAlerts } from './planTimerAlerts';
import { planCycleReminders, planLoggingReminders } from './planTrackerReminders';

/** @typedef {{ key: string, values?: object }} Message One sentence, as a translation key. */

/**
 * @typedef {object} NotificationData
 * @property {'home' | 'dayLog' | 'birthControl' | 'timer' | 'consults'} screen What a tap opens.
 * @property {{ birthControlId: string, dueDate: string }} [dose] What the Taken button checks.
 * @property {string} [timerId]
 */

/**
 * @typedef {object} PlannedNotification It has either `timestamp` or `dailyTime`.
 * @property {string} id
 * @property {'timer' | 'dose' | 'visit' | 'reminder'} channel
 * @property {number} [timestamp] Epoch milliseconds.
 * @property {string} [dailyTime] `HH:mm`, local.
 * @property {string} [series] Shared by dated notifications that continue past the plan's end.
 * @property {Message[]} messages
 * @property {NotificationData} data
 */

/**
 * @typedef {object} PlanInput
 * @property {number} now Epoch milliseconds.
 * @property {string} timeZone The phone's.
 * @property {import('@/store/timersSlice').ProductTimer | null} runningTimer
 * @property {import('@/store/birthControlsSlice').BirthControl[]} methods The active ones.
 * @property {import('../birthControl/doses').DoseContext['findStoredDose']} findStoredDose
 * @property {import('@/store/remindersSlice').Reminder[]} reminders The ones that are in effect.
 * @property {import('../cycle/phases').ProjectedCycle[]} projectedCycles
 * @property {string | null} consultWaitingSince ISO timestamp.
 */

const PRIORITY_DOSE_DAYS = 14;
// The last one coincides with the refund offer for a visit that no doctor has joined.
const VISIT_CHECK_MINUTES = [2, 6, 15];

function planVisitChecks(waitingSince) {
	return VISIT_CHECK_MINUTES.map((minutes) => ({
		id: `visit/${minutes}`,
		channel: 'visit',
		timestamp: Date.parse(waitingSince) + minutes * millisecondsInMinute,
		messages: [{ key: 'checkVisit' }],
		data: { screen: 'consults' },
	}));
}

function addOpenAppMessages(notifications) {
	const lastBySeries = new Map(notifications.map((item) => [item.series, item]));
	return notifications.map((item) =>
		item.series && item === lastBySeries.get(item.series)
			? { ...item, messages: [...item.messages, { key: 'openApp' }] }
			: item,
	);
}

/**
 * @param {PlanInput} input
 * @returns {PlannedNotification[]} What should be pending, in order of priority. The last one of
 *   each series asks the user to open the app, which extends the plan.
 */
export function planNotifications(input) {
	const { now, runningTimer, methods, reminders, consultWaitingSince } = input;
	const priorityEnd = now + PRIORITY_DOSE_DAYS * millisecondsInDay;
	const doseReminders = methods.flatMap((method) => planDoseReminders(method, input));

	function listUpcoming(notifications) {
		const upcoming = notifications.filter(({ timestamp }) => timestamp > now);
		return sort(upcoming, ({ timestamp }) => timestamp);
	}

	const candidates = [
		...listUpcoming(runningTimer ? planTimerAlerts(runningTimer, now) : []),
		...listUpcoming(doseReminders.filter(({ timestamp }) => timestamp <= priorityEnd)),
		...listUpcoming(consultWaitingSince ? planVisitChecks(consultWaitingSince) : []),
		...planLoggingReminders(reminders),
		...listUpcoming([
			...doseReminders.filter(({ timestamp }) => timestamp > priorityEnd),
			...planCycleReminders(input),
		]),
	];
	return addOpenAppMessages(candidates.slice(0, MAX_PENDING_COUNT));
}
