import { bisector } from 'd3-array';

import { EMPTY_DAY_LOG_FIELDS, MIN_LOG_DATE } from '@/constants/dayLog';

/** @typedef {import('@/constants/dayLog').DayLog} DayLog */

const dateBisector = bisector((dayLog) => dayLog.date);

/**
 * @param {Partial<DayLog> & { date: string }} fields
 * @returns {DayLog} A manual log in which every omitted field is empty.
 */
export function createDayLog(fields) {
	return { ...EMPTY_DAY_LOG_FIELDS, source: 'manual', ...fields };
}

/**
 * @param {DayLog} dayLog
 * @returns {boolean} Whether `dayLog` records anything besides the period and its flow.
 */
export function hasDetails(dayLog) {
	const { isPeriod, flow, symptoms, ...nullableFields } = EMPTY_DAY_LOG_FIELDS;
	return (
		dayLog.symptoms.length > 0 || Object.keys(nullableFields).some((name) => dayLog[name] !== null)
	);
}

/**
 * @param {DayLog} dayLog
 * @returns {boolean}
 */
export function isEmptyDayLog(dayLog) {
	return !dayLog.isPeriod && !hasDetails(dayLog);
}

/**
 * @param {string} date
 * @param {string} today
 * @returns {boolean} Whether a log may be stored for `date`.
 */
export function isLoggableDate(date, today) {
	return date >= MIN_LOG_DATE && date <= today;
}

/**
 * @param {DayLog[]} dayLogs Ascending by date.
 * @param {{ startDate: string, endDate: string | null }} range A null `endDate` is unbounded.
 * @returns {DayLog[]} The logs within `range`.
 */
export function sliceDayLogs(dayLogs, { startDate, endDate }) {
	const endIndex = endDate === null ? dayLogs.length : dateBisector.right(dayLogs, endDate);
	return dayLogs.slice(dateBisector.left(dayLogs, startDate), endIndex);
}
