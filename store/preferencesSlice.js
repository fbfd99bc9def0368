import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} Preferences Interface state of this phone. It is never synced.
 * @property {'system' | 'light' | 'dark'} appearance
 * @property {string[]} confirmedCycleStartDates Unusual cycles that the user confirmed as correct.
 * @property {string | null} endedPeriodStartDate The latest period that the user ended.
 */

const preferencesSlice = createSlice({
	name: 'preferences',
	initialState: { appearance: 'system', confirmedCycleStartDates: [], endedPeriodStartDate: null },
	reducers: {
		updatePreferences: (state, { payload }) => ({ ...state, ...payload }),
		confirmCycle(state, { payload: startDate }) {
			state.confirmedCycleStartDates.push(startDate);
		},
	},
});

export const { updatePreferences, confirmCycle } = preferencesSlice.actions;
export default preferencesSlice.reducer;

/** @type {(state: object) => Preferences} */
export const selectPreferences = (state) => state.preferences;
