import { groups } from 'd3-array';

import { toTimestamp } from '../timeZones';
import { getEventMessage, listCycleEvents } from './cycleEvents';

/** @typedef {import('./planNotifications').PlannedNotification} PlannedNotification */
/** @typedef {import('./planNotifications').PlanInput} PlanInput */

// Simultaneous reminders are merged, because a dozing Android phone fires one alarm in 9 minutes.

/**
 * @param {Pick<PlanInput, 'reminders' | 'projectedCycles' | 'timeZone'>} input
 * @returns {PlannedNotification[]} Unordered; may include past ones.
 */
export function planCycleReminders({ reminders, projectedCycles, timeZone }) {
	const eventsByTimestamp = groups(listCycleEvents(reminders, projectedCycles), (event) =>
		toTimestamp(event.reminderDate, event.reminder.time, timeZone),
	);
	return eventsByTimestamp.map(([timestamp, events]) => ({
		id: `cycle/${timestamp}`,
		channel: 'reminder',
		series: 'cycle',
		timestamp,
		messages: events.map((event) => getEventMessage(event, event.reminderDate)),
		data: { screen: 'home' },
	}));
}

/**
 * @param {PlanInput['reminders']} reminders
 * @returns {PlannedNotification[]}
 */
export function planLoggingReminders(reminders) {
	const loggingReminders = reminders.filter(({ kind }) => kind === 'log');
	return groups(loggingReminders, ({ time }) => time).map(([dailyTime, group]) => ({
		id: `log/${dailyTime}`,
		channel: 'reminder',
		dailyTime,
		messages: group.map(({ id }) => ({ key: id })),
		data: { screen: 'dayLog' },
	}));
}
