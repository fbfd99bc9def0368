import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '@/constants/cycle';

import { EPOCH_TIMESTAMP, stampRecord } from './records';

/** @typedef {import('@/constants/cycle').CycleSettings} CycleSettings */

const settingsSlice = createSlice({
	name: 'settings',
	// Defaults date from the epoch, so that any saved settings are newer.
	initialState: { ...DEFAULT_SETTINGS, updatedAt: EPOCH_TIMESTAMP, isDirty: false },
	reducers: {
		/** Stores fields as they are. User edits go through `updateSettings`. */
		putSettings: (state, { payload }) => ({ ...state, ...payload }),
	},
});

export const { putSettings } = settingsSlice.actions;
export default settingsSlice.reducer;

/**
 * @param {Partial<CycleSettings>} changes
 * @returns {import('@reduxjs/toolkit').Action}
 */
export function updateSettings(changes) {
	return putSettings(stampRecord(changes));
}

/** @type {(state: object) => CycleSettings} */
export const selectSettings = (state) => state.settings;

/** @type {(state: object, category: string) => boolean} */
export const selectIsTracked = (state, category) =>
	state.settings.trackedCategories.includes(category);
