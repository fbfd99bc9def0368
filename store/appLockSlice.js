import { createSlice } from '@reduxjs/toolkit';

import { getPinDelaySeconds } from '@/lib/pinPolicy';

/**
 * @typedef {object} AppLock This phone's lock settings. They are never synced or exported.
 * @property {{ salt: string, hash: string } | null} pinDigest Null while the lock is off.
 * @property {boolean} isBiometricsEnabled
 * @property {number} failedAttemptCount
 * @property {number} delaySeconds The wait before the next attempt. It is not stored as a
 *   timestamp, which changing the phone's clock would skip.
 */

const initialState = {
	pinDigest: null,
	isBiometricsEnabled: false,
	failedAttemptCount: 0,
	delaySeconds: 0,
};

const appLockSlice = createSlice({
	name: 'appLock',
	initialState,
	reducers: {
		updateAppLock: (state, { payload }) => ({ ...state, ...payload }),
		disableAppLock: () => initialState,
		recordFailedAttempt(state) {
			state.failedAttemptCount += 1;
			state.delaySeconds = getPinDelaySeconds(state.failedAttemptCount);
		},
		clearFailedAttempts(state) {
			state.failedAttemptCount = 0;
			state.delaySeconds = 0;
		},
	},
});

export const { updateAppLock, disableAppLock, recordFailedAttempt, clearFailedAttempts } =
	appLockSlice.actions;
export default appLockSlice.reducer;

/** @type {(state: object) => AppLock} */
export const selectAppLock = (state) => state.appLock;

/** @type {(state: object) => boolean} */
export const selectIsAppLockEnabled = (state) => state.appLock.pinDigest !== null;
