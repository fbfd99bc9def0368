import { toZonedDateTime } from '../timeZones';
import { listDoses } from './doses';
import { getCycleDayIndex, getPillPack } from './methods';

/**
 * @param {import('./doses').BirthControl} method A pill.
 * @param {import('./doses').DoseContext} context
 * @returns {{
 *   pack: ReturnType<typeof getPillPack>,
 *   todayIndex: number | null,
 *   statusesByIndex: Record<number, import('./doses').ScheduledDose['status']>,
 * }} The current pack, with the statuses of its hormone pills up to today.
 */
export function getPackProgress(method, context) {
	const todayIndex = getCycleDayIndex(method, toZonedDateTime(context.now, method.timeZone).date);
	const doses = listDoses(method, { daysBefore: todayIndex ?? 0, daysAfter: 0 }, context);
	return {
		pack: getPillPack(method),
		todayIndex,
		statusesByIndex: Object.fromEntries(
			doses.map(({ dueDate, status }) => [getCycleDayIndex(method, dueDate), status]),
		),
	};
}
