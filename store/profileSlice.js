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
	},
	reducers: {
		updateProfile: (state, { payload }) => ({ ...state, ...payload }),
	},
});

export const { updateProfile } = profileSlice.actions;
export default profileSlice.reducer;

/** @type {(state: object) => Profile} */
export const selectProfile = (state) => state.profile;
