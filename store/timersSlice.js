import { createSelector, createSlice, weakMapMemoize } from '@reduxjs/toolkit';
import { least } from 'd3-array';

import { getTimerDeadlines } from '@/lib/timer/timerProgress';

import { listRecords, listYearKeyedRecords, moveRecordToYear } from './records';

/**
 * @typedef {object} ProductTimer
 * @property {string} id A version 7 UUID, which sorts by creation time.
 * @property {'tampon' | 'cup' | 'disc' | 'pad'} product
 * @property {string} startedAt ISO timestamp.
 * @property {number} limitHours From 1 to 24.
 * @property {string | null} endedAt ISO timestamp.
 */

/** State: `{ [year]: { [id]: ProductTimer | tombstone } }`. */
const timersSlice = createSlice({
	name: 'timers',
	initialState: {},
	reducers: {
		putTimers(state, { payload: records }) {
			for (const record of records) moveRecordToYear(state, record, record.startedAt);
		},
	},
});

export const { putTimers } = timersSlice.actions;
export default timersSlice.reducer;

/** @type {(state: object) => ProductTimer[]} Oldest first. */
export const selectTimers = createSelector([(state) => state.timers], listYearKeyedRecords);

// Memoized per year, so that a change does not scan the whole history.
const listRunningTimers = weakMapMemoize((timersById) =>
	listRecords(timersById).filter((timer) => timer.endedAt === null),
);

/** @type {(state: object) => ProductTimer | null} If two phones each started one, the first due. */
export const selectRunningTimer = createSelector([(state) => state.timers], (timersByYear) => {
	const runningTimers = Object.values(timersByYear).flatMap((year) => listRunningTimers(year));
	return least(runningTimers, (timer) => getTimerDeadlines(timer).limitAt) ?? null;
});

/** @type {(state: object) => ProductTimer[]} Newest first. */
export const selectFinishedTimers = createSelector([selectTimers], (timers) =>
	timers.filter((timer) => timer.endedAt !== null).reverse(),
);
