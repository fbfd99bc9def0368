import { DEFAULT_REMINDERS } from '@/constants/reminders';
import { putBirthControls } from '@/store/birthControlsSlice';
import { stampRecord } from '@/store/records';
import { putReminders } from '@/store/remindersSlice';
import { putTimers } from '@/store/timersSlice';

export const METHOD_ID = '01970000-0000-7000-8000-000000000001';

/**
 * @param {Partial<import('@/store/birthControlsSlice').BirthControl>} [fields]
 * @returns {import('@/store/birthControlsSlice').BirthControl} By default a 21/7 pill at 09:00 that
 *   was added on 2026-06-15, the day of its fifth pill.
 */
export function buildMethod(fields) {
	return {
		id: METHOD_ID,
		type: 'pill',
		regimen: fields?.type ? null : 'combined21',
		name: null,
		startDate: '2026-06-11',
		scheduleDays: 28,
		reminderTime: '09:00',
		timeZone: 'America/Los_Angeles',
		trackedSince: '2026-06-15T07:00:00.000Z',
		active: true,
		...fields,
	};
}

/**
 * @param {Parameters<typeof buildMethod>[0]} [fields]
 * @returns {import('@reduxjs/toolkit').Action}
 */
export function putMethod(fields) {
	return putBirthControls([stampRecord(buildMethod(fields))]);
}

/**
 * @param {string | number} startTime Local time, or epoch milliseconds.
 * @param {Partial<import('@/store/timersSlice').ProductTimer>} [fields]
 * @returns {import('@reduxjs/toolkit').Action} By default stores a running 8-hour tampon timer.
 */
export function putTimer(startTime, fields) {
	return putTimers([
		stampRecord({
			id: '01970000-0000-7000-8000-000000000002',
			product: 'tampon',
			startedAt: new Date(startTime).toISOString(),
			limitHours: 8,
			endedAt: null,
			...fields,
		}),
	]);
}

/**
 * @param {string} id
 * @param {Partial<import('@/store/remindersSlice').Reminder>} [fields]
 * @returns {import('@reduxjs/toolkit').Action}
 */
export function enableReminder(id, fields) {
	const defaults = DEFAULT_REMINDERS.find((reminder) => reminder.id === id);
	return putReminders([stampRecord({ ...defaults, enabled: true, ...fields })]);
}

/** @returns {import('@reduxjs/toolkit').Action[]} Each at its own time, so that none are merged. */
export function enableAllReminders() {
	return DEFAULT_REMINDERS.map(({ id }, index) => enableReminder(id, { time: `${10 + index}:15` }));
}
