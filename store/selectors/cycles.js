import { createSelector } from '@reduxjs/toolkit';
import { createStructuredSelector } from 'reselect';

import { deriveCycles } from '@/lib/cycle/deriveCycles';
import { findCycleAnomaly } from '@/lib/cycle/findCycleAnomaly';
import { findOngoingPeriod } from '@/lib/cycle/ongoingPeriod';
import { projectCycles } from '@/lib/cycle/phases';
import { predictCycle } from '@/lib/cycle/predictCycle';
import { summarizeCycles } from '@/lib/cycle/summarizeCycles';

import { selectDayLogs } from '../dayLogsSlice';
import { selectPreferences } from '../preferencesSlice';
import { selectSettings } from '../settingsSlice';
import { selectIsFertilityVisible } from './fertility';

const selectToday = (state, today) => today;

/** @type {(state: object) => ReturnType<typeof deriveCycles>} */
export const selectCycles = createSelector([selectDayLogs], deriveCycles);

/** @type {(state: object) => ReturnType<typeof summarizeCycles>} */
export const selectCycleSummary = createSelector([selectCycles, selectSettings], summarizeCycles);

/** @type {(state: object, today: string) => ReturnType<typeof predictCycle>} */
export const selectPrediction = createSelector(
	[selectCycles, selectDayLogs, selectSettings, selectToday],
	(cycles, dayLogs, settings, today) => predictCycle({ cycles, dayLogs, settings, today }),
);

/** @type {(state: object, today: string) => ReturnType<typeof projectCycles>} */
export const selectProjectedCycles = createSelector(
	[selectPrediction, selectSettings],
	projectCycles,
);

/** @type {(state: object, today: string) => ReturnType<typeof findOngoingPeriod>} */
export const selectOngoingPeriod = createSelector(
	[selectCycles, selectPrediction, selectPreferences, selectToday],
	(cycles, prediction, { endedPeriodStartDate }, today) =>
		prediction &&
		findOngoingPeriod({
			openCycle: cycles.at(-1),
			averagePeriodLength: prediction.averagePeriodLength,
			endedPeriodStartDate,
			today,
		}),
);

/** @type {(state: object, today: string) => import('@/lib/cycle/dayStates').CycleTimeline} */
export const selectCycleTimeline = createStructuredSelector({
	dayLogs: selectDayLogs,
	cycles: selectCycles,
	projectedCycles: selectProjectedCycles,
	ongoingPeriod: selectOngoingPeriod,
	settings: selectSettings,
	isFertilityVisible: selectIsFertilityVisible,
});

/** @type {(state: object) => ReturnType<typeof findCycleAnomaly>} */
export const selectCycleAnomaly = createSelector(
	[selectCycles, selectSettings, selectPreferences],
	(cycles, settings, { confirmedCycleStartDates }) =>
		findCycleAnomaly({ cycles, settings, confirmedCycleStartDates }),
);
