import { sort } from 'd3-array';

import { MAX_PERIOD_RANGE_DAYS } from '@/constants/cycle';
import {
	BBT_CELSIUS_RANGE,
	EXERCISE_MINUTES_RANGE,
	MIN_LOG_DATE,
	SLEEP_HOURS_RANGE,
} from '@/constants/dayLog';

import { countDaysBetween, isDateString, listDates } from '../dates';
import { createDayLog, isEmptyDayLog } from '../dayLogs';
import { cleanText } from './cleanText';
import { mergeDayLog } from './mergeDayLog';

/**
 * A row, or one value of a row, that was not imported as written.
 *
 * @typedef {object} SkippedRow
 * @property {'invalidDate' | 'futureDate' | 'invalidRange' | 'unknownValue' | 'outOfRange' |
 *   'truncatedText' | 'unknownColumn' | 'extraCells' | 'invalidRecord'} reason
 * @property {string} value
 * @property {number} [row] The row of a spreadsheet, counted from 1.
 */

const MAX_SKIPPED_VALUE_LENGTH = 60;
const NUMBER_RANGES = Object.entries({
	bbtC: BBT_CELSIUS_RANGE,
	sleepHours: SLEEP_HOURS_RANGE,
	exerciseMin: EXERCISE_MINUTES_RANGE,
});

/**
 * @param {SkippedRow['reason']} reason
 * @param {string} value
 * @param {number} [row]
 * @returns {SkippedRow}
 */
export function createSkippedRow(reason, value, row) {
	return { reason, value: cleanText(value, MAX_SKIPPED_VALUE_LENGTH), row };
}

function isValidRange(date, endDate) {
	return (
		isDateString(endDate) &&
		endDate >= date &&
		countDaysBetween(date, endDate) < MAX_PERIOD_RANGE_DAYS
	);
}

function validateEntry({ date, endDate = date, fields, label = date, row }) {
	if (!isDateString(date) || date < MIN_LOG_DATE) return createSkippedRow('invalidDate', date, row);
	if (endDate !== date && !isValidRange(date, endDate)) {
		return createSkippedRow('invalidRange', `${date} – ${endDate}`, row);
	}
	if (!fields) return createSkippedRow('unknownValue', label, row);
	if (NUMBER_RANGES.some(([name, { min, max }]) => fields[name] < min || fields[name] > max)) {
		return createSkippedRow('outOfRange', label, row);
	}
	return null;
}

/**
 * Validates the entries of any source and merges them into one log per day.
 *
 * @param {import('./entries').ImportEntry[]} entries
 * @param {string} today
 * @returns {{ dayLogs: import('@/constants/dayLog').DayLog[], skippedRows: SkippedRow[] }}
 *   `dayLogs` ascend by date.
 */
export function collectDayLogs(entries, today) {
	const logsByDate = new Map();
	// Keyed, so that the several entries of one row report its date once.
	const skippedRowsByKey = new Map();

	function addSkippedRow(date, skippedRow) {
		skippedRowsByKey.set(JSON.stringify([date, skippedRow]), skippedRow);
	}

	function addFields(date, { fields, row }) {
		if (date > today) {
			addSkippedRow(date, createSkippedRow('futureDate', date, row));
			return;
		}
		const { dayLog, isTruncated } = mergeDayLog(
			logsByDate.get(date) ?? createDayLog({ date }),
			fields,
		);
		if (isTruncated) addSkippedRow(date, createSkippedRow('truncatedText', date, row));
		logsByDate.set(date, dayLog);
	}

	// The earliest temperature of a day is the basal one.
	for (const entry of sort(entries, ({ time }) => time ?? '')) {
		const { date: startDate, endDate } = entry;
		const skippedRow = validateEntry(entry);
		if (skippedRow) addSkippedRow(startDate, skippedRow);
		else if (endDate) listDates({ startDate, endDate }).forEach((date) => addFields(date, entry));
		else addFields(startDate, entry);
	}

	return {
		dayLogs: sort(logsByDate.values(), ({ date }) => date).filter((log) => !isEmptyDayLog(log)),
		skippedRows: [...skippedRowsByKey.values()],
	};
}
