import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/** `createSelector` for selectors that take `now`. The default cache would keep every past result. */
export const createClockSelector = createSelectorCreator({
	memoize: lruMemoize,
	argsMemoize: lruMemoize,
});

/** @type {(state: object, now: number) => number} */
export const selectNow = (state, now) => now;
