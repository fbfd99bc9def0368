import { isDateInRange, listDates, toDateString } from '@/lib/dates';
import { createDayLog, isEmptyDayLog, isLoggableDate } from '@/lib/dayLogs';

import { putDayLogs, selectDayLog } from './dayLogsSlice';
import { updatePreferences } from './preferencesSlice';
import { createTombstone, stampRecord } from './records';
import { selectCycles } from './selectors/cycles';

/** @typedef {import('@/lib/dates').DateRange} DateRange */
/** @typedef {import('./createStore').Thunk} Thunk */

function buildRecord(storedLog, changes) {
	const dayLog = createDayLog({ ...storedLog, ...changes, source: 'manual' });
	if (!dayLog.isPeriod) dayLog.flow = null;
	if (!isEmptyDayLog(dayLog)) return stampRecord(dayLog);
	return storedLog ? createTombstone({ date: dayLog.date }) : null;
}

/**
 * The one path for manual edits. It skips future dates, and deletes a log that becomes empty.
 *
 * @param {(Partial<import('@/constants/dayLog').DayLog> & { date: string })[]} changesByDay
 * @returns {Thunk}
 */
export function saveDayLogs(changesByDay) {
	return (dispatch, getState) => {
		const today = toDateString(new Date());
		const records = changesByDay
			.filter(({ date }) => isLoggableDate(date, today))
			.map((changes) => buildRecord(selectDayLog(getState(), changes.date), changes))
			.filter(Boolean);
		dispatch(putDayLogs(records));
	};
}

/**
 * @param {string} date
 * @returns {import('@reduxjs/toolkit').Action}
 */
export function deleteDayLog(date) {
	return putDayLogs([createTombstone({ date })]);
}

/**
 * Logs period days without saying that the period is over.
 *
 * @param {DateRange} range
 * @returns {Thunk}
 */
export function addPeriodDays(range) {
	return saveDayLogs(listDates(range).map((date) => ({ date, isPeriod: true })));
}

/**
 * Logs period days, and marks the latest period as over if they belong to it.
 *
 * @param {DateRange} range
 * @returns {Thunk}
 */
export function endPeriod(range) {
	return (dispatch, getState) => {
		dispatch(addPeriodDays(range));
		const openCycle = selectCycles(getState()).at(-1);
		if (openCycle && range.endDate >= openCycle.startDate) {
			dispatch(updatePreferences({ endedPeriodStartDate: openCycle.startDate }));
		}
	};
}

/**
 * @param {DateRange} range A period that ends before today is over; any other is in progress.
 * @param {DateRange} [previousRange] The period that `range` replaces.
 * @returns {Thunk}
 */
export function savePeriod(range, previousRange) {
	return (dispatch) => {
		if (previousRange) {
			const removedDates = listDates(previousRange).filter((date) => !isDateInRange(date, range));
			dispatch(saveDayLogs(removedDates.map((date) => ({ date, isPeriod: false }))));
		}
		const isOver = range.endDate < toDateString(new Date());
		dispatch(isOver ? endPeriod(range) : addPeriodDays(range));
	};
}

/**
 * @param {DateRange} range
 * @returns {Thunk} Keeps everything else that was logged on those days.
 */
export function removePeriod(range) {
	return saveDayLogs(listDates(range).map((date) => ({ date, isPeriod: false })));
}

/**
 * @param {DateRange} range
 * @returns {Thunk}
 */
export function convertPeriodToSpotting(range) {
	return (dispatch, getState) => {
		const changesByDay = listDates(range)
			.map((date) => selectDayLog(getState(), date))
			.filter((dayLog) => dayLog?.isPeriod)
			.map(({ date, symptoms }) => ({
				date,
				isPeriod: false,
				symptoms: [...new Set([...symptoms, 'spotting'])],
			}));
		dispatch(saveDayLogs(changesByDay));
	};
}

/**
 * @param {string} date
 * @returns {Thunk}
 */
export function startPeriod(date) {
	return (dispatch) => {
		dispatch(saveDayLogs([{ date, isPeriod: true }]));
		dispatch(updatePreferences({ endedPeriodStartDate: null }));
	};
}
