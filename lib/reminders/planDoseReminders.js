import { INTERVAL_METHODS } from '@/constants/birthControl';

import { isPendingDose, listDoses } from '../birthControl/doses';
import { isIntervalMethod } from '../birthControl/methods';
import { listDates, shiftDate } from '../dates';
import { toTimestamp, toZonedDateTime } from '../timeZones';

// Yesterday's dose can still be within its 12 hours.
const PLANNED_RANGE = { daysBefore: 1, daysAfter: 60 };
const WARNED_DOSE_COUNT = 2;
const FOLLOW_UP_DAYS = 14;

function createReminder({ birthControlId, dueDate }, key, timestamp) {
	return {
		id: `dose/${birthControlId}/${timestamp}`,
		channel: 'dose',
		series: birthControlId,
		timestamp,
		messages: [{ key }],
		data: { screen: 'birthControl', dose: { birthControlId, dueDate } },
	};
}

function planWarnings(dose) {
	const missedWarning = createReminder(dose, 'doseMissed', dose.missedAt);
	if (dose.lateAt === null) return [missedWarning];
	return [createReminder(dose, 'doseLate', dose.lateAt), missedWarning];
}

function planCycleDoses(doses) {
	const pendingDoses = doses.filter(isPendingDose);
	const warnedDoses = pendingDoses
		.filter(({ missedAt }) => missedAt !== null)
		.slice(0, WARNED_DOSE_COUNT);
	return [
		...pendingDoses.map((dose) => createReminder(dose, dose.action, dose.dueAt)),
		...warnedDoses.flatMap(planWarnings),
	];
}

// The reminder repeats daily from the due date until the dose is checked.
function planIntervalDose({ type, reminderTime, timeZone }, dose, now) {
	const today = toZonedDateTime(now, timeZone).date;
	const startDate = dose.dueDate > today ? dose.dueDate : today;
	const reminders = listDates({ startDate, endDate: shiftDate(startDate, FOLLOW_UP_DAYS) }).map(
		(date) => createReminder(dose, dose.action, toTimestamp(date, reminderTime, timeZone)),
	);

	const { noticeDays } = INTERVAL_METHODS[type];
	if (!noticeDays) return reminders;
	const noticeAt = toTimestamp(shiftDate(dose.dueDate, -noticeDays), reminderTime, timeZone);
	const bookingNotice = {
		...createReminder(dose, 'bookVisit', noticeAt),
		messages: [{ key: 'bookVisit', values: { dayCount: noticeDays } }],
		// Without `dose` it has no Taken button.
		data: { screen: 'birthControl' },
	};
	return [bookingNotice, ...reminders];
}

/**
 * @param {import('@/store/birthControlsSlice').BirthControl} method An active method.
 * @param {import('../birthControl/doses').DoseContext} context
 * @returns {import('./planNotifications').PlannedNotification[]} Unordered; may include past ones.
 */
export function planDoseReminders(method, context) {
	const doses = listDoses(method, PLANNED_RANGE, context);
	return isIntervalMethod(method)
		? planIntervalDose(method, doses[0], context.now)
		: planCycleDoses(doses);
}
