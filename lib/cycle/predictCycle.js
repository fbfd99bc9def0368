import { VALID_CYCLE_RANGE } from '@/constants/cycle';

import { countDaysBetween, shiftDate } from '../dates';
import { sliceDayLogs } from '../dayLogs';
import { findOvulationSign, measureLutealLength } from './ovulationSigns';
import {
	getValidCycles,
	MIN_SAMPLE_COUNT,
	RECENT_CYCLE_COUNT,
	summarizeCycles,
} from './summarizeCycles';
import { predictFromSymptoms } from './symptomLead';

const OVERDUE_DAYS_PAST_RANGE = 7;
// In a stale cycle, an older sign was not followed by a period and predicts nothing.
const STALE_SIGN_WINDOW_DAYS = 45;

/**
 * @typedef {object} PredictedDates
 * @property {'upcoming' | 'late' | 'overdue' | 'stale'} status `overdue` starts 7 days past the
 *   range; `stale` starts 91 days after the last start, unless there is an ovulation sign.
 * @property {'settings' | 'history' | 'test' | 'temperature' | 'symptom'} basis The source of
 *   `expectedStartDate`.
 * @property {string} lastStartDate
 * @property {number} cycleDay 1 on `lastStartDate`.
 * @property {string} nextStartDate `lastStartDate` plus `averageCycleLength`.
 * @property {string | null} adjustedStartDate From an ovulation sign or a symptom.
 * @property {string | null} expectedStartDate Whichever of the two the calendar, countdown and
 *   reminders follow; null when stale.
 * @property {number | null} daysUntilStart Negative when late; null when stale.
 * @property {string | null} ovulationDate Null when stale.
 * @property {string | null} leadSymptom Set when `basis` is `symptom`.
 */

/** @typedef {import('./summarizeCycles').CycleSummary & PredictedDates} Prediction */

function estimateFromAverage({ openCycle, summary, settings }) {
	const startDate = shiftDate(openCycle.startDate, summary.averageCycleLength);
	return {
		basis: summary.sampleCount < MIN_SAMPLE_COUNT ? 'settings' : 'history',
		startDate,
		ovulationDate: shiftDate(startDate, -settings.lutealLen),
	};
}

function estimateFromSign({ searchRange, validCycles, dayLogs, settings }) {
	const sign = findOvulationSign(sliceDayLogs(dayLogs, searchRange));
	if (!sign) return null;
	const lutealLength = measureLutealLength(validCycles, dayLogs) ?? settings.lutealLen;
	return {
		basis: sign.type,
		startDate: shiftDate(sign.ovulationDate, lutealLength),
		ovulationDate: sign.ovulationDate,
	};
}

function estimateFromSymptom({ openCycle, validCycles, dayLogs, settings }) {
	const recentCycles = validCycles.slice(-RECENT_CYCLE_COUNT);
	const result = predictFromSymptoms({ openCycle, recentCycles, dayLogs });
	if (!result) return null;
	return {
		...result,
		basis: 'symptom',
		ovulationDate: shiftDate(result.startDate, -settings.lutealLen),
	};
}

function getStatus(daysUntilStart, rangeDays) {
	if (daysUntilStart === null) return 'stale';
	if (daysUntilStart >= 0) return 'upcoming';
	return -daysUntilStart >= rangeDays + OVERDUE_DAYS_PAST_RANGE ? 'overdue' : 'late';
}

/**
 * @param {object} history
 * @param {import('./deriveCycles').Cycle[]} history.cycles
 * @param {import('@/constants/dayLog').DayLog[]} history.dayLogs Ascending by date.
 * @param {import('@/constants/cycle').CycleSettings} history.settings
 * @param {string} history.today
 * @returns {Prediction | null} Null when there is no cycle, or `settings.isPaused` is true.
 */
export function predictCycle({ cycles, dayLogs, settings, today }) {
	const openCycle = cycles.at(-1);
	if (!openCycle || settings.isPaused) return null;

	const summary = summarizeCycles(cycles, settings);
	const validCycles = getValidCycles(cycles, settings);
	const elapsedDays = countDaysBetween(openCycle.startDate, today);
	const isStale = elapsedDays > VALID_CYCLE_RANGE.max;
	const searchRange = {
		startDate: isStale ? shiftDate(today, -STALE_SIGN_WINDOW_DAYS) : openCycle.startDate,
		endDate: today,
	};

	const average = estimateFromAverage({ openCycle, summary, settings });
	let adjusted = estimateFromSign({ searchRange, validCycles, dayLogs, settings });
	if (!adjusted && summary.isIrregular && !isStale) {
		adjusted = estimateFromSymptom({ openCycle, validCycles, dayLogs, settings });
	}

	const prefersAdjusted = adjusted && (summary.isIrregular || settings.useOvulationSigns);
	const expected = isStale || prefersAdjusted ? adjusted : average;
	const daysUntilStart = expected && countDaysBetween(today, expected.startDate);

	return {
		...summary,
		status: getStatus(daysUntilStart, summary.rangeDays),
		basis: (expected ?? average).basis,
		lastStartDate: openCycle.startDate,
		// After westward travel, the last start can be one day ahead of `today`.
		cycleDay: Math.max(1, elapsedDays + 1),
		nextStartDate: average.startDate,
		adjustedStartDate: adjusted?.startDate ?? null,
		expectedStartDate: expected?.startDate ?? null,
		daysUntilStart,
		ovulationDate: expected?.ovulationDate ?? null,
		leadSymptom: expected?.symptom ?? null,
	};
}
