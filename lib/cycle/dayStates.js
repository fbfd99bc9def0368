import { isDateInRange, listDates } from '../dates';
import { hasDetails, sliceDayLogs } from '../dayLogs';
import { getPeriodRange } from './deriveCycles';
import { getFinishedCyclePhases } from './phases';
import { getValidCycles } from './summarizeCycles';

/**
 * @typedef {object} CycleTimeline
 * @property {import('@/constants/dayLog').DayLog[]} dayLogs Ascending by date.
 * @property {import('./deriveCycles').Cycle[]} cycles
 * @property {import('./phases').ProjectedCycle[]} projectedCycles
 * @property {import('../dates').DateRange | null} ongoingPeriod
 * @property {import('@/constants/cycle').CycleSettings} settings
 * @property {boolean} isFertilityVisible
 */

/** @typedef {'period' | 'predicted' | 'fertile' | 'ovulation' | 'pms' | 'logged'} DayState */

function listPhases({ cycles, projectedCycles, settings }, range) {
	const finishedPhases = getValidCycles(cycles, settings)
		.filter((cycle) => cycle.startDate <= range.endDate && cycle.endDate >= range.startDate)
		.map((cycle) => getFinishedCyclePhases(cycle, settings));
	return [...finishedPhases, ...projectedCycles];
}

function listPredictedPeriods({ projectedCycles, ongoingPeriod }) {
	const periodRanges = projectedCycles.map((cycle) => cycle.periodRange);
	return ongoingPeriod ? [ongoingPeriod, ...periodRanges] : periodRanges;
}

/**
 * @param {CycleTimeline} timeline
 * @param {import('../dates').DateRange} range
 * @returns {Record<string, DayState[]>} The states of every date in `range`.
 */
export function getDayStates(timeline, range) {
	const { dayLogs, cycles, settings, isFertilityVisible } = timeline;
	const logsByDate = new Map(sliceDayLogs(dayLogs, range).map((dayLog) => [dayLog.date, dayLog]));
	const predictedPeriods = listPredictedPeriods(timeline);
	const phases = listPhases(timeline, range);
	const isPmsVisible = settings.trackedCategories.includes('pms');
	const lastPeriodDate = cycles.length > 0 ? getPeriodRange(cycles.at(-1)).endDate : null;

	function listEstimatedStates(date) {
		if (cycles.length === 0 || date < cycles[0].startDate) return [];

		const states = [];
		if (date > lastPeriodDate && predictedPeriods.some((period) => isDateInRange(date, period))) {
			states.push('predicted');
		}
		for (const { fertileWindow, ovulationDate, pmsRange } of phases) {
			if (isFertilityVisible && isDateInRange(date, fertileWindow)) states.push('fertile');
			if (isFertilityVisible && date === ovulationDate) states.push('ovulation');
			if (isPmsVisible && isDateInRange(date, pmsRange)) states.push('pms');
		}
		return states;
	}

	function listStates(date) {
		const dayLog = logsByDate.get(date);
		const states = listEstimatedStates(date);
		if (dayLog?.isPeriod) states.unshift('period');
		if (dayLog && hasDetails(dayLog)) states.push('logged');
		return states;
	}

	return Object.fromEntries(listDates(range).map((date) => [date, listStates(date)]));
}
