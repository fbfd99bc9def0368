import { descending, extent, mean, rollups, sort } from 'd3-array';
import { parseISO, subMonths } from 'date-fns';

import { PERIOD_LENGTH_RANGE } from '@/constants/cycle';

import { deriveCycles, getPeriodRange } from '../cycle/deriveCycles';
import { getIncludedCycles } from '../cycle/summarizeCycles';
import { countDaysBetween, toDateString } from '../dates';
import { sliceDayLogs } from '../dayLogs';

/** @typedef {import('@/constants/dayLog').DayLog} DayLog */

/**
 * @typedef {object} ReportOptions
 * @property {number | null} monthCount Null for the whole history.
 * @property {boolean} includesBirthControl
 * @property {boolean} includesSex Also covers pregnancy tests, which reveal it.
 * @property {boolean} includesNotes
 */

/** @type {ReportOptions} */
export const DEFAULT_REPORT_OPTIONS = {
	monthCount: 6,
	includesBirthControl: true,
	includesSex: false,
	includesNotes: false,
};

/** @typedef {{ mean: number, min: number, max: number }} LengthStatistics */
/** @typedef {{ value: string, dayCount: number, periodDayCount: number }} Frequency */

/**
 * The content of a report. A part that the user left out is null.
 *
 * @typedef {object} Report
 * @property {import('../dates').DateRange} range
 * @property {number} dayCount The number of days with a log.
 * @property {string | null} lastPeriodStartDate Even if it precedes `range`.
 * @property {(import('../cycle/deriveCycles').Cycle & { elapsedDays: number, isExcluded: boolean, flows: (string | null)[] })[]} cycles
 * @property {LengthStatistics | null} cycleLength
 * @property {LengthStatistics | null} periodLength
 * @property {Frequency[]} symptoms Most frequent first.
 * @property {Frequency[]} moods Most frequent first.
 * @property {{ unit: string, days: Pick<DayLog, 'date' | 'isPeriod' | 'bbtC'>[] }} temperature
 * @property {import('@/store/birthControlsSlice').BirthControl[] | null} birthControls
 * @property {DayLog[] | null} sexLogs
 * @property {DayLog[] | null} noteLogs
 */

function summarizeLengths(lengths) {
	if (lengths.length === 0) return null;
	const [min, max] = extent(lengths);
	return { mean: Math.round(mean(lengths)), min, max };
}

function countFrequencies(dayLogs, listValues) {
	const occurrences = dayLogs.flatMap((dayLog) =>
		listValues(dayLog).map((value) => ({ value, isPeriod: dayLog.isPeriod })),
	);
	const frequencies = rollups(
		occurrences,
		(days) => ({
			dayCount: days.length,
			periodDayCount: days.filter((day) => day.isPeriod).length,
		}),
		({ value }) => value,
	).map(([value, counts]) => ({ value, ...counts }));
	return sort(frequencies, (first, second) => descending(first.dayCount, second.dayCount));
}

function getStartDate(dayLogs, monthCount, today) {
	if (monthCount === null) return dayLogs[0]?.date ?? today;
	return toDateString(subMonths(parseISO(today), monthCount));
}

/**
 * @param {object} history
 * @param {DayLog[]} history.dayLogs Ascending by date.
 * @param {import('@/store/birthControlsSlice').BirthControl[]} history.birthControls
 * @param {import('@/constants/cycle').CycleSettings} history.settings
 * @param {string} history.today
 * @param {ReportOptions} options
 * @returns {Report}
 */
export function buildReport({ dayLogs, birthControls, settings, today }, options) {
	const range = { startDate: getStartDate(dayLogs, options.monthCount, today), endDate: today };
	const rangeLogs = sliceDayLogs(dayLogs, range);
	// Cycles come from the whole history, so that the start of the range does not cut one short.
	const cycles = deriveCycles(dayLogs).filter(
		({ endDate }) => (endDate ?? today) >= range.startDate,
	);
	// Unlike a prediction, a report counts cycles outside 15 to 90 days: a doctor needs to see them.
	const includedCycles = getIncludedCycles(cycles, settings);

	return {
		range,
		dayCount: rangeLogs.length,
		lastPeriodStartDate: cycles.at(-1)?.startDate ?? null,
		cycles: cycles.map((cycle) => ({
			...cycle,
			elapsedDays: countDaysBetween(cycle.startDate, cycle.endDate ?? today) + 1,
			isExcluded: settings.excludedCycleStartDates.includes(cycle.startDate),
			flows: sliceDayLogs(dayLogs, getPeriodRange(cycle)).map(({ flow }) => flow),
		})),
		cycleLength: summarizeLengths(includedCycles.map((cycle) => cycle.length)),
		// A one-day period usually means that only its start was logged.
		periodLength: summarizeLengths(
			includedCycles
				.map((cycle) => cycle.periodLength)
				.filter((length) => length >= PERIOD_LENGTH_RANGE.min),
		),
		symptoms: countFrequencies(rangeLogs, ({ symptoms }) => symptoms),
		moods: countFrequencies(rangeLogs, ({ mood }) => (mood ? [mood] : [])),
		temperature: {
			unit: settings.temperatureUnit,
			days: rangeLogs.map(({ date, isPeriod, bbtC }) => ({ date, isPeriod, bbtC })),
		},
		birthControls: options.includesBirthControl
			? sort(birthControls, ({ startDate }) => startDate)
			: null,
		sexLogs: options.includesSex ? rangeLogs.filter((log) => log.sex || log.pregnancyTest) : null,
		noteLogs: options.includesNotes ? rangeLogs.filter((log) => log.notes) : null,
	};
}
