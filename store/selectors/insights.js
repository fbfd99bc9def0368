import { createSelector } from '@reduxjs/toolkit';

import { listSymptomPatterns } from '@/lib/insights/symptomPatterns';
import { listTemperatureSeries } from '@/lib/insights/temperatureSeries';

import { selectDayLogs } from '../dayLogsSlice';
import { selectSettings } from '../settingsSlice';
import { selectCycles } from './cycles';

/** @type {(state: object) => ReturnType<typeof listTemperatureSeries>} */
export const selectTemperatureSeries = createSelector(
	[selectCycles, selectDayLogs],
	listTemperatureSeries,
);

/** @type {(state: object) => ReturnType<typeof listSymptomPatterns>} */
export const selectSymptomPatterns = createSelector(
	[selectCycles, selectDayLogs, selectSettings],
	listSymptomPatterns,
);
