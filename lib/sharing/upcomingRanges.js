import { countDaysBetween } from '../dates';
import { getDatesByState } from './sharedCalendar';

const ESTIMATED_STATES = ['predicted', 'fertile', 'pms'];

function groupConsecutiveDates(dates) {
	const ranges = [];
	for (const date of dates) {
		const lastRange = ranges.at(-1);
		if (lastRange && countDaysBetween(lastRange.endDate, date) === 1) lastRange.endDate = date;
		else ranges.push({ startDate: date, endDate: date });
	}
	return ranges;
}

/**
 * @param {import('./sharedCalendar').SharedCalendar} calendar Its dates ascend.
 * @param {string} today
 * @returns {(import('../dates').DateRange & { state: string })[]} The current or next range of each
 *   estimated state, earliest first.
 */
export function listUpcomingRanges(calendar, today) {
	const datesByState = getDatesByState(calendar);
	return ESTIMATED_STATES.flatMap((state) => {
		const range = groupConsecutiveDates(datesByState[state] ?? []).find(
			({ endDate }) => endDate >= today,
		);
		return range ? [{ state, ...range }] : [];
	}).sort((first, second) => countDaysBetween(second.startDate, first.startDate));
}
