import { createSlice } from '@reduxjs/toolkit';

const assistantSettingsSlice = createSlice({
	name: 'assistantSettings',
	initialState: { isSummaryEnabled: true },
	reducers: {
		setSummaryEnabled(state, { payload: isEnabled }) {
			state.isSummaryEnabled = isEnabled;
		},
	},
});

export const { setSummaryEnabled } = assistantSettingsSlice.actions;
export default assistantSettingsSlice.reducer;

/** @type {(state: object) => boolean} Whether assistant requests carry the cycle summary. */
export const selectIsSummaryEnabled = (state) => state.assistantSettings.isSummaryEnabled;
