import { createSlice } from '@reduxjs/toolkit';

const storageStatusSlice = createSlice({
	name: 'storageStatus',
	initialState: { hasWriteFailed: false },
	reducers: {
		setWriteFailed(state, { payload: hasWriteFailed }) {
			state.hasWriteFailed = hasWriteFailed;
		},
	},
});

export const { setWriteFailed } = storageStatusSlice.actions;
export default storageStatusSlice.reducer;

/** @type {(state: object) => boolean} */
export const selectHasWriteFailed = (state) => state.storageStatus.hasWriteFailed;
