import { createSlice } from '@reduxjs/toolkit';

/** @typedef {import('@/api/client').Schemas['OwnedShare']} OwnedShare */

const initialState = { owned: [] };

/** The owner's shares as the server last confirmed them, so that warnings also work offline. */
const sharesSlice = createSlice({
	name: 'shares',
	initialState,
	reducers: {
		setOwnedShares(state, { payload: shares }) {
			state.owned = shares;
		},
		clearShares: () => initialState,
	},
});

export const { setOwnedShares, clearShares } = sharesSlice.actions;
export default sharesSlice.reducer;

/** @type {(state: object) => OwnedShare[]} */
export const selectOwnedShares = (state) => state.shares.owned;
