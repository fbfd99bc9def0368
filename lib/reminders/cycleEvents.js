import { countDaysBetween, shiftDate } from '../dates';

/**
 * @typedef {object} CycleEvent A predicted day that the user wants a reminder for.
 * @property {import('@/store/remindersSlice').Reminder} reminder
 * @property {string} eventDate
 * @property {string} reminderDate `leadDays` before `eventDate`.
 */

function getEventDate({ kind }, { periodRange, pmsRange, fertileWindow, ovulationDate }) {
	const datesByKind = {
		period: periodRange.startDate,
		pms: pmsRange.startDate,
		fertile: fertileWindow.startDate,
		ovulation: ovulationDate,
	};
	return datesByKind[kind];
}

/**
 * @param {import('@/store/remindersSlice').Reminder[]} reminders Logging reminders are ignored.
 * @param {import('../cycle/phases').ProjectedCycle[]} projectedCycles
 * @returns {CycleEvent[]}
 */
export function listCycleEvents(reminders, projectedCycles) {
	const cycleReminders = reminders.filter(({ kind }) => kind !== 'log');
	return projectedCycles.flatMap((cycle) =>
		cycleReminders.map((reminder) => {
			const eventDate = getEventDate(reminder, cycle);
			return { reminder, eventDate, reminderDate: shiftDate(eventDate, -(reminder.leadDays ?? 0)) };
		}),
	);
}

/**
 * @param {CycleEvent} event
 * @param {string} date The day on which the message is read.
 * @returns {import('./planNotifications').Message}
 */
export function getEventMessage({ reminder, eventDate }, date) {
	return { key: reminder.id, values: { count: countDaysBetween(date, eventDate) } };
}
