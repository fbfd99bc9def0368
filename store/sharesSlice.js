import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} LocalShareFields What only this phone knows about a share.
 * @property {{ code: string, expiresAt: string }} [invite] The last invite that this phone made.
 * @property {boolean} [isPublisher] Whether this phone has sent the share's dates before.
 * @property {string | null} [publishedJson] The calendar that the server last confirmed from it.
 * @property {boolean} [isRevoking] Whether a revocation awaits the server's confirmation.
 */

/** @typedef {import('@/api/client').Schemas['OwnedShare'] & LocalShareFields} OwnedShare */

const initialState = { owned: [] };

const findShare = (state, shareId) => state.owned.find((share) => share.id === shareId);

/** The owner's shares as the server last confirmed them, so that warnings also work offline. */
const sharesSlice = createSlice({
	name: 'shares',
	initialState,
	reducers: {
		/** Replaces the list with the server's, and keeps each remaining share's local fields. */
		setOwnedShares(state, { payload: shares }) {
			state.owned = shares.map((share) => ({ ...findShare(state, share.id), ...share }));
		},
		addOwnedShare(state, { payload: share }) {
			// A concurrent refresh may already have listed it.
			state.owned = [share, ...state.owned.filter(({ id }) => id !== share.id)];
		},
		/** Ignores an unknown `id`, so that a late response cannot restore a revoked share. */
		updateOwnedShare(state, { payload: changes }) {
			const share = findShare(state, changes.id);
			if (share) Object.assign(share, changes);
		},
		removeOwnedShare(state, { payload: shareId }) {
			state.owned = state.owned.filter(({ id }) => id !== shareId);
		},
		clearShares: () => initialState,
	},
});

export const { setOwnedShares, addOwnedShare, updateOwnedShare, removeOwnedShare, clearShares } =
	sharesSlice.actions;
export default sharesSlice.reducer;

/** @type {(state: object) => OwnedShare[]} Newest first. */
export const selectOwnedShares = (state) => state.shares.owned;

/** @type {(state: object, shareId: string) => OwnedShare | undefined} */
export const selectOwnedShare = (state, shareId) => findShare(state.shares, shareId);
