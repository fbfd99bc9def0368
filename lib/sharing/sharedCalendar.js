import { parseISO, startOfMonth, subMonths } from 'date-fns';

import { MOODS } from '@/constants/dayLog';

import { getDayStates } from '../cycle/dayStates';
import { toDateString } from '../dates';
import { sliceDayLogs } from '../dayLogs';

/** @typedef {import('@/api/client').Schemas['SharedCalendar']} SharedCalendar */

// With the current month, a viewer sees six months.
const PAST_MONTH_COUNT = 5;

function getSharedRange({ projectedCycles, ongoingPeriod }, today) {
	const endDates = [
		today,
		ongoingPeriod?.endDate ?? today,
		...projectedCycles.map((cycle) => cycle.periodRange.endDate),
	];
	return {
		startDate: toDateString(startOfMonth(subMonths(parseISO(today), PAST_MONTH_COUNT))),
		endDate: endDates.sort().at(-1),
	};
}

/**
 * @param {import('../cycle/dayStates').CycleTimeline} timeline
 * @param {string} today
 * @returns {SharedCalendar} The dates of every part, as the owner's own calendar shows them.
 */
export function buildSharedCalendar(timeline, today) {
	const range = getSharedRange(timeline, today);
	const statesByDate = getDayStates(timeline, range);
	const listDatesWith = (state) =>
		Object.keys(statesByDate).filter((date) => statesByDate[date].includes(state));

	return {
		period: { dates: listDatesWith('period'), predictedDates: listDatesWith('predicted') },
		fertile: { dates: listDatesWith('fertile'), ovulationDates: listDatesWith('ovulation') },
		pms: { dates: listDatesWith('pms') },
		moods: sliceDayLogs(timeline.dayLogs, { ...range, endDate: today })
			// An imported mood can be free text, which is never shared.
			.filter(({ mood }) => MOODS.includes(mood))
			.map(({ date, mood }) => ({ date, mood })),
	};
}

/**
 * @param {SharedCalendar} calendar
 * @param {import('@/constants/sharing').SharePart[]} parts
 * @returns {SharedCalendar} Only `parts` of `calendar`.
 */
export function pickParts(calendar, parts) {
	return Object.fromEntries(parts.map((part) => [part, calendar[part]]));
}

/**
 * @param {SharedCalendar} calendar
 * @returns {Partial<Record<import('../cycle/dayStates').DayState | 'mood', string[]>>} The dates
 *   of each state that the parts of `calendar` can show.
 */
export function getDatesByState({ period, fertile, pms, moods }) {
	return {
		...(period && { period: period.dates, predicted: period.predictedDates }),
		...(fertile && { fertile: fertile.dates, ovulation: fertile.ovulationDates }),
		...(pms && { pms: pms.dates }),
		...(moods && { mood: moods.map(({ date }) => date) }),
	};
}
