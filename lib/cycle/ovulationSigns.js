import { median } from 'd3-array';

import { FEVER_CELSIUS } from '@/constants/dayLog';

import { countDaysBetween, shiftDate } from '../dates';
import { sliceDayLogs } from '../dayLogs';
import { MIN_SAMPLE_COUNT, RECENT_CYCLE_COUNT } from './summarizeCycles';

/** @typedef {import('@/constants/dayLog').DayLog} DayLog */
/** @typedef {{ type: 'test' | 'temperature', ovulationDate: string }} OvulationSign */

// The three-over-six rule of fertility awareness methods.
const BASELINE_READING_COUNT = 6;
const ELEVATED_READING_COUNT = 3;
const MIN_RISE_CELSIUS = 0.2;
// In floating point, 36.8 - 36.6 is slightly less than 0.2.
const FLOAT_TOLERANCE = 1e-9;
// Positive tests further apart than this belong to separate LH surges.
const MAX_SURGE_INTERVAL_DAYS = 2;

function findTestSign(dayLogs) {
	let surgeStartDate = null;
	let lastPositiveDate = null;
	for (const { date, ovulationTest } of dayLogs.filter((dayLog) => dayLog.ovulationTest)) {
		if (ovulationTest === 'negative') {
			lastPositiveDate = null;
			continue;
		}
		if (!lastPositiveDate || countDaysBetween(lastPositiveDate, date) > MAX_SURGE_INTERVAL_DAYS) {
			surgeStartDate = date;
		}
		lastPositiveDate = date;
	}
	return surgeStartDate && { type: 'test', ovulationDate: shiftDate(surgeStartDate, 1) };
}

function findTemperatureSign(dayLogs) {
	const readings = dayLogs.filter((dayLog) => dayLog.bbtC && dayLog.bbtC < FEVER_CELSIUS);
	const temperatures = readings.map((reading) => reading.bbtC);
	const lastIndex = readings.length - ELEVATED_READING_COUNT;

	for (let index = BASELINE_READING_COUNT; index <= lastIndex; index += 1) {
		const baseline = Math.max(...temperatures.slice(index - BASELINE_READING_COUNT, index));
		const elevated = Math.min(...temperatures.slice(index, index + ELEVATED_READING_COUNT));
		if (elevated - baseline >= MIN_RISE_CELSIUS - FLOAT_TOLERANCE) {
			return { type: 'temperature', ovulationDate: shiftDate(readings[index].date, -1) };
		}
	}
	return null;
}

/**
 * @param {DayLog[]} dayLogs The logs of one cycle, ascending by date.
 * @returns {OvulationSign | null} A test takes precedence: it dates ovulation more precisely.
 */
export function findOvulationSign(dayLogs) {
	return findTestSign(dayLogs) ?? findTemperatureSign(dayLogs);
}

/**
 * @param {import('./deriveCycles').Cycle[]} validCycles Ascending by start date.
 * @param {DayLog[]} dayLogs Ascending by date.
 * @returns {number | null} The median of the last six observed luteal lengths; null below two.
 */
export function measureLutealLength(validCycles, dayLogs) {
	const lutealLengths = [];
	for (const cycle of [...validCycles].reverse()) {
		const sign = findOvulationSign(sliceDayLogs(dayLogs, cycle));
		if (sign && sign.ovulationDate <= cycle.endDate) {
			lutealLengths.push(countDaysBetween(sign.ovulationDate, cycle.endDate) + 1);
		}
		if (lutealLengths.length === RECENT_CYCLE_COUNT) break;
	}
	return lutealLengths.length < MIN_SAMPLE_COUNT ? null : Math.round(median(lutealLengths));
}
