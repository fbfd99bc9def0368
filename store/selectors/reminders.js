import { createSelector } from '@reduxjs/toolkit';

import { DEFAULT_REMINDERS } from '@/constants/reminders';
import { getUnavailableReason } from '@/lib/reminders/availability';
import { listDueReminders } from '@/lib/reminders/listDueReminders';

import { selectDayLog } from '../dayLogsSlice';
import { selectStoredReminders } from '../remindersSlice';
import { selectSettings } from '../settingsSlice';
import { selectHasHormonalMethod } from './birthControl';
import { createClockSelector } from './clock';
import { selectProjectedCycles } from './cycles';

/** @typedef {import('../remindersSlice').Reminder} Reminder */

/** @type {(state: object) => Reminder[]} Every cycle and logging reminder. */
export const selectReminders = createSelector([selectStoredReminders], (storedReminders) =>
	DEFAULT_REMINDERS.map((defaults) => {
		const { time, leadDays, enabled } =
			storedReminders.find(({ id }) => id === defaults.id) ?? defaults;
		return { ...defaults, time, leadDays, enabled };
	}),
);

/** @type {(state: object) => Record<string, ReturnType<typeof getUnavailableReason>>} By id. */
export const selectUnavailableReasons = createSelector(
	[selectSettings, selectHasHormonalMethod],
	(settings, hasHormonalMethod) =>
		Object.fromEntries(
			DEFAULT_REMINDERS.map((reminder) => [
				reminder.id,
				getUnavailableReason(reminder, { settings, hasHormonalMethod }),
			]),
		),
);

/** @type {(state: object) => Reminder[]} Those that are switched on and available. */
export const selectActiveReminders = createSelector(
	[selectReminders, selectUnavailableReasons],
	(reminders, reasons) => reminders.filter(({ id, enabled }) => enabled && reasons[id] === null),
);

/** @type {(state: object, date: string, time: string) => ReturnType<typeof listDueReminders>} */
export const selectDueReminders = createClockSelector(
	[
		selectActiveReminders,
		(state, date) => selectProjectedCycles(state, date),
		selectDayLog,
		(state, date) => date,
		(state, date, time) => time,
	],
	(reminders, projectedCycles, dayLog, date, time) =>
		listDueReminders({ reminders, projectedCycles, dayLog, date, time }),
);
