import { configureStore } from '@reduxjs/toolkit';

import { savePin, verifyPin } from '../appLockActions';
import appLock, { updateAppLock } from '../appLockSlice';

function setUpLock({ failedAttemptCount }) {
	const store = configureStore({ reducer: { appLock } });
	store.dispatch(savePin('135790'));
	store.dispatch(updateAppLock({ failedAttemptCount }));
	return store;
}

it.each([
	[4, 0],
	[5, 30],
	[6, 60],
	[7, 300],
	[8, 900],
	[50, 900],
])('follows wrong PIN number %i with a delay of %i s', (attemptNumber, expectedSeconds) => {
	const store = setUpLock({ failedAttemptCount: attemptNumber - 1 });

	store.dispatch(verifyPin('000000'));

	expect(store.getState().appLock.delaySeconds).toBe(expectedSeconds);
});

it('refuses the correct PIN during a delay', () => {
	const store = setUpLock({ failedAttemptCount: 4 });
	store.dispatch(verifyPin('000000'));

	expect(store.dispatch(verifyPin('135790'))).toBe(false);
});

it('resets the count after the correct PIN', () => {
	const store = setUpLock({ failedAttemptCount: 4 });

	store.dispatch(verifyPin('135790'));

	expect(store.getState().appLock.failedAttemptCount).toBe(0);
});

it('does not store the PIN itself', () => {
	const store = setUpLock({ failedAttemptCount: 0 });

	expect(store.getState().appLock.pinDigest).toEqual({
		salt: expect.stringMatching(/^[0-9a-f-]{36}$/),
		hash: expect.stringMatching(/^[0-9a-f]{64}$/),
	});
});
