import { isDateInRange } from '../dates';
import { getEventMessage, listCycleEvents } from './cycleEvents';

/** @typedef {import('./planNotifications').PlanInput} PlanInput */

function isLogged({ id }, dayLog) {
	const isLoggedById = {
		logPeriod: dayLog.isPeriod,
		logSymptoms: dayLog.symptoms.length > 0,
		logMood: dayLog.mood !== null,
		logSex: dayLog.sex !== null,
		logExercise: dayLog.exerciseMin !== null,
		logSleep: dayLog.sleepHours !== null,
		logBbt: dayLog.bbtC !== null,
	};
	return isLoggedById[id];
}

/**
 * What Home lists in place of notifications. A cycle reminder stays until its predicted day, and a
 * logging reminder from its time until its subject is logged.
 *
 * @param {Pick<PlanInput, 'reminders' | 'projectedCycles'> & {
 *   date: string,
 *   time: string,
 *   dayLog: import('@/constants/dayLog').DayLog | null,
 * }} input `date` and `time` are the local now, and `dayLog` is that of `date`.
 * @returns {{ kind: string, message: import('./planNotifications').Message }[]}
 */
export function listDueReminders({ reminders, projectedCycles, date, time, dayLog }) {
	const cycleItems = listCycleEvents(reminders, projectedCycles)
		.filter((event) =>
			isDateInRange(date, { startDate: event.reminderDate, endDate: event.eventDate }),
		)
		.map((event) => ({ kind: event.reminder.kind, message: getEventMessage(event, date) }));
	const loggingItems = reminders
		.filter((reminder) => reminder.kind === 'log' && reminder.time <= time)
		.filter((reminder) => !dayLog || !isLogged(reminder, dayLog))
		.map(({ id, kind }) => ({ kind, message: { key: id } }));
	return [...cycleItems, ...loggingItems];
}
