import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} Profile This phone's account and onboarding state. It is never synced.
 * @property {boolean} isOnboarded
 * @property {'local' | 'remote'} storageMode
 * @property {string | null} disclaimerAcceptedAt
 * @property {string | null} userId Null until an online feature has created an account.
 * @property {string | null} email Null for an anonymous user.
 * @property {'user' | 'doctor' | 'admin'} role
 * @property {boolean} isViewer Whether the app opens on shared calendars while Setup is not done.
 * @property {boolean} isSessionExpired Whether the server refused the last token.
 * @property {string | null} previousUserId The expired account whose records are still on the phone.
 * @property {'account' | 'session' | null} pendingDeletionScope The most that the server has yet
 *   to delete. The tokens for it are in the secure store.
 */

const profileSlice = createSlice({
	name: 'profile',
	initialState: {
		isOnboarded: false,
		storageMode: 'local',
		disclaimerAcceptedAt: null,
		userId: null,
		email: null,
		role: 'user',
		isViewer: false,
		isSessionExpired: false,
		previousUserId: null,
		pendingDeletionScope: null,
	},
	reducers: {
		updateProfile: (state, { payload }) => ({ ...state, ...payload }),
		expireSession: (state) => ({
			...state,
			isOnboarded: false,
			userId: null,
			email: null,
			role: 'user',
			isViewer: false,
			isSessionExpired: true,
			previousUserId: state.isOnboarded ? state.userId : state.previousUserId,
		}),
	},
});

export const { updateProfile, expireSession } = profileSlice.actions;
export default profileSlice.reducer;

/** @type {(state: object) => Profile} */
export const selectProfile = (state) => state.profile;

/** @type {(state: object) => boolean} Whether an expired session left records on the phone. */
export const selectHasRetainedRecords = (state) => state.profile.previousUserId !== null;
