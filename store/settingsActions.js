import { MAX_CUSTOM_SYMPTOM_COUNT, SYMPTOMS } from '@/constants/dayLog';

import { selectCycles } from './selectors/cycles';
import { selectSettings, updateSettings } from './settingsSlice';

/** @typedef {import('./createStore').Thunk} Thunk */

/**
 * @param {string} startDate The start of the cycle.
 * @param {boolean} isExcluded
 * @returns {Thunk}
 */
export function setCycleExcluded(startDate, isExcluded) {
	return (dispatch, getState) => {
		const otherDates = selectSettings(getState()).excludedCycleStartDates.filter(
			(date) => date !== startDate,
		);
		const excludedCycleStartDates = isExcluded ? [...otherDates, startDate] : otherDates;
		dispatch(updateSettings({ excludedCycleStartDates }));
	};
}

/**
 * @param {boolean} isPaused
 * @returns {Thunk} A pause also excludes the open cycle from averages.
 */
export function setPaused(isPaused) {
	return (dispatch, getState) => {
		const openCycle = selectCycles(getState()).at(-1);
		if (isPaused && openCycle) dispatch(setCycleExcluded(openCycle.startDate, true));
		dispatch(updateSettings({ isPaused }));
	};
}

/**
 * @param {string[]} symptoms Built-in and already listed symptoms are ignored.
 * @returns {Thunk}
 */
export function addCustomSymptoms(symptoms) {
	return (dispatch, getState) => {
		const storedSymptoms = selectSettings(getState()).customSymptoms;
		const newSymptoms = symptoms.filter(
			(symptom) => !SYMPTOMS.includes(symptom) && !storedSymptoms.includes(symptom),
		);
		if (newSymptoms.length === 0) return;
		const customSymptoms = [...storedSymptoms, ...newSymptoms].slice(-MAX_CUSTOM_SYMPTOM_COUNT);
		dispatch(updateSettings({ customSymptoms }));
	};
}
