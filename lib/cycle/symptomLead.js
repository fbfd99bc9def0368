import { greatest, median } from 'd3-array';

import { countDaysBetween, shiftDate } from '../dates';
import { sliceDayLogs } from '../dayLogs';

/** @typedef {import('./deriveCycles').Cycle} Cycle */

const MAX_LEAD_DAYS = 7;
const MIN_MATCHING_CYCLE_COUNT = 3;

/** Maps each symptom to its first date in `cycle` after the period. */
function findOnsetDates(cycle, dayLogs) {
	const startDate = shiftDate(cycle.startDate, cycle.periodLength);
	const onsetDates = new Map();
	for (const { date, symptoms } of sliceDayLogs(dayLogs, { startDate, endDate: cycle.endDate })) {
		for (const symptom of symptoms) {
			if (!onsetDates.has(symptom)) onsetDates.set(symptom, date);
		}
	}
	return onsetDates;
}

/** Lists the symptoms of a finished cycle that first appeared in its last week. */
function listPremenstrualOnsets(cycle, dayLogs) {
	return [...findOnsetDates(cycle, dayLogs)]
		.map(([symptom, date]) => ({ symptom, leadDays: countDaysBetween(date, cycle.endDate) + 1 }))
		.filter(({ leadDays }) => leadDays <= MAX_LEAD_DAYS);
}

/**
 * Predicts the next start from the symptom that most reliably preceded past periods.
 *
 * @param {object} history
 * @param {Cycle} history.openCycle
 * @param {Cycle[]} history.recentCycles The last six valid cycles.
 * @param {import('@/constants/dayLog').DayLog[]} history.dayLogs Ascending by date.
 * @returns {{ symptom: string, startDate: string } | null}
 */
export function predictFromSymptoms({ openCycle, recentCycles, dayLogs }) {
	const pastOnsets = recentCycles.flatMap((cycle) => listPremenstrualOnsets(cycle, dayLogs));
	const candidates = [...findOnsetDates(openCycle, dayLogs)]
		.map(([symptom, onsetDate]) => ({
			symptom,
			onsetDate,
			matches: pastOnsets.filter((onset) => onset.symptom === symptom),
		}))
		.filter(({ matches }) => matches.length >= MIN_MATCHING_CYCLE_COUNT);
	if (candidates.length === 0) return null;

	const { symptom, onsetDate, matches } = greatest(candidates, (item) => item.matches.length);
	const leadDays = Math.round(median(matches, (match) => match.leadDays));
	return { symptom, startDate: shiftDate(onsetDate, leadDays) };
}
