import { getYearKey } from '@/lib/dates';
import { mergeDayLog } from '@/lib/import/mergeDayLog';

import { putDayLogs } from '../dayLogsSlice';
import { stampRecord } from '../records';

/** @typedef {import('@/constants/dayLog').DayLog} DayLog */
/** @typedef {{ includesDeletedDays?: boolean }} ImportOptions */

/**
 * @typedef {object} ImportPlan
 * @property {DayLog[]} changedLogs New days, and imported days that gain a value.
 * @property {{ manualDay: string[], deletedDay: string[], importedDay: string[] }} skippedDates
 *   The days that stay as they are, by reason.
 */

function hasSameFields(dayLog, storedLog) {
	return Object.keys(dayLog).every(
		(name) => JSON.stringify(dayLog[name]) === JSON.stringify(storedLog[name]),
	);
}

/**
 * @param {Record<string, Record<string, object>>} storedLogsByYear The `dayLogs` slice.
 * @param {DayLog[]} dayLogs
 * @param {ImportOptions} [options]
 * @returns {ImportPlan}
 */
export function planImport(storedLogsByYear, dayLogs, { includesDeletedDays = false } = {}) {
	const changedLogs = [];
	const skippedDates = { manualDay: [], deletedDay: [], importedDay: [] };
	for (const dayLog of dayLogs) {
		const storedLog = storedLogsByYear[getYearKey(dayLog.date)]?.[dayLog.date];
		if (!storedLog || (storedLog.isDeleted && includesDeletedDays)) {
			changedLogs.push(dayLog);
		} else if (storedLog.isDeleted) {
			skippedDates.deletedDay.push(dayLog.date);
		} else if (storedLog.source === 'manual') {
			skippedDates.manualDay.push(dayLog.date);
		} else {
			const mergedLog = mergeDayLog(storedLog, dayLog).dayLog;
			if (hasSameFields(mergedLog, storedLog)) skippedDates.importedDay.push(dayLog.date);
			else changedLogs.push(mergedLog);
		}
	}
	return { changedLogs, skippedDates };
}

/**
 * Merges in one action. Repeating it after an interruption writes only what is still missing.
 *
 * @param {DayLog[]} dayLogs
 * @param {ImportOptions} [options]
 * @returns {import('../createStore').Thunk} Resolves once the logs are stored.
 */
export function importDayLogs(dayLogs, options) {
	return async (dispatch, getState, { persistence }) => {
		const { changedLogs } = planImport(getState().dayLogs, dayLogs, options);
		dispatch(putDayLogs(changedLogs.map(stampRecord)));
		await persistence.flush();
	};
}
