import { createSelector } from '@reduxjs/toolkit';

import { classifyRegularity } from '@/lib/insights/regularity';

import { selectIsSummaryEnabled } from '../assistantSettingsSlice';
import { selectIsTracked, selectSettings } from '../settingsSlice';
import { selectCycleSummary, selectPrediction, selectProjectedCycles } from './cycles';
import { selectIsFertilityVisible } from './fertility';

/** @typedef {import('@/api/client').Schemas['AssistantCycleSummary']} AssistantCycleSummary */

/** @type {(state: object, today: string) => AssistantCycleSummary} */
export const selectAssistantSummary = createSelector(
	[
		selectCycleSummary,
		selectPrediction,
		selectProjectedCycles,
		selectSettings,
		selectIsFertilityVisible,
		(state) => selectIsTracked(state, 'pms'),
	],
	(averages, prediction, [nextCycle], settings, isFertilityVisible, isPmsVisible) => {
		const summary = {
			cycleCount: averages.sampleCount,
			averageCycleLength: averages.averageCycleLength,
			averagePeriodLength: averages.averagePeriodLength,
			regularity: classifyRegularity(averages),
			isPaused: settings.isPaused,
		};
		if (!prediction) return summary;

		summary.currentCycle = { startDate: prediction.lastStartDate, day: prediction.cycleDay };
		if (!nextCycle) return summary;

		const { expectedStartDate, daysUntilStart, rangeDays } = prediction;
		summary.nextPeriod = { startDate: expectedStartDate, daysUntilStart, rangeDays };
		if (isFertilityVisible) {
			summary.fertileWindow = {
				...nextCycle.fertileWindow,
				ovulationDate: nextCycle.ovulationDate,
			};
		}
		if (isPmsVisible) summary.pmsStartDate = nextCycle.pmsRange.startDate;
		return summary;
	},
);

/**
 * @param {object} state
 * @param {string} today
 * @returns {AssistantCycleSummary | undefined} Undefined when the user has switched it off.
 */
export function selectEnabledSummary(state, today) {
	return selectIsSummaryEnabled(state) ? selectAssistantSummary(state, today) : undefined;
}
