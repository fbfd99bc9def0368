import { getPeriodRange } from '../cycle/deriveCycles';
import { getFinishedCyclePhases } from '../cycle/phases';
import { getValidCycles, RECENT_CYCLE_COUNT } from '../cycle/summarizeCycles';
import { isDateInRange } from '../dates';
import { sliceDayLogs } from '../dayLogs';

/**
 * @typedef {object} SymptomPattern
 * @property {string} symptom
 * @property {number} dayCount
 * @property {{ period: number, midCycle: number, premenstrual: number, other: number }} phaseCounts
 */

function classifyPhase(date, { periodRange, pmsRange, fertileWindow }) {
	if (isDateInRange(date, periodRange)) return 'period';
	if (isDateInRange(date, pmsRange)) return 'premenstrual';
	return isDateInRange(date, fertileWindow) ? 'midCycle' : 'other';
}

/**
 * @param {import('../cycle/deriveCycles').Cycle[]} cycles
 * @param {import('@/constants/dayLog').DayLog[]} dayLogs Ascending by date.
 * @param {import('@/constants/cycle').CycleSettings} settings
 * @returns {SymptomPattern[]} The symptoms of the last six valid cycles, most frequent first.
 */
export function listSymptomPatterns(cycles, dayLogs, settings) {
	const patterns = new Map();
	for (const cycle of getValidCycles(cycles, settings).slice(-RECENT_CYCLE_COUNT)) {
		const ranges = {
			periodRange: getPeriodRange(cycle),
			...getFinishedCyclePhases(cycle, settings),
		};
		for (const { date, symptoms } of sliceDayLogs(dayLogs, cycle)) {
			for (const symptom of symptoms) {
				const pattern = patterns.get(symptom) ?? {
					symptom,
					dayCount: 0,
					phaseCounts: { period: 0, midCycle: 0, premenstrual: 0, other: 0 },
				};
				pattern.dayCount += 1;
				pattern.phaseCounts[classifyPhase(date, ranges)] += 1;
				patterns.set(symptom, pattern);
			}
		}
	}
	return [...patterns.values()].sort((first, second) => second.dayCount - first.dayCount);
}
