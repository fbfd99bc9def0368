import { DEFAULT_SETTINGS } from '@/constants/cycle';
import { deriveCycles, getPeriodRange } from '@/lib/cycle/deriveCycles';
import { listDates, shiftDate } from '@/lib/dates';
import { createDayLog } from '@/lib/dayLogs';

/**
 * @typedef {object} HistoryOptions
 * @property {number[]} [cycleLengths] Consecutive cycles from 2026-01-01, then an open one.
 * @property {string[]} [startDates] Period starts, instead of `cycleLengths`.
 * @property {number} [periodLength]
 * @property {object[]} [logs] Further day log fields, merged by date.
 */

function listStartDates(cycleLengths) {
	const startDates = ['2026-01-01'];
	for (const length of cycleLengths) startDates.push(shiftDate(startDates.at(-1), length));
	return startDates;
}

/**
 * @param {HistoryOptions} options
 * @returns {import('@/constants/dayLog').DayLog[]} Ascending by date.
 */
export function buildDayLogs({ cycleLengths, startDates = [], periodLength = 5, logs = [] }) {
	const periodLogs = (cycleLengths ? listStartDates(cycleLengths) : startDates)
		.flatMap((startDate) => listDates(getPeriodRange({ startDate, periodLength })))
		.map((date) => ({ date, isPeriod: true }));
	const logsByDate = {};
	for (const fields of [...periodLogs, ...logs]) {
		logsByDate[fields.date] = createDayLog({ ...logsByDate[fields.date], ...fields });
	}
	return Object.keys(logsByDate)
		.sort()
		.map((date) => logsByDate[date]);
}

/**
 * @param {HistoryOptions & { settings?: object, today?: string }} options `today` defaults to the last log's date.
 * @returns {Parameters<typeof import('@/lib/cycle/predictCycle').predictCycle>[0]}
 */
export function buildHistory({ settings, today, ...options }) {
	const dayLogs = buildDayLogs(options);
	return {
		dayLogs,
		cycles: deriveCycles(dayLogs),
		settings: { ...DEFAULT_SETTINGS, ...settings },
		today: today ?? dayLogs.at(-1)?.date,
	};
}

/**
 * @param {string} startDate
 * @param {number[]} temperatures One per day.
 * @returns {{ date: string, bbtC: number }[]}
 */
export function buildTemperatureLogs(startDate, temperatures) {
	return temperatures.map((bbtC, index) => ({ date: shiftDate(startDate, index), bbtC }));
}

/**
 * @param {number} yearCount
 * @param {string} endDate
 * @returns {import('@/constants/dayLog').DayLog[]} A filled-in log for every day, in 29-day cycles.
 */
export function buildDailyLogs(yearCount, endDate) {
	return listDates({ startDate: shiftDate(endDate, 1 - yearCount * 365), endDate }).map(
		(date, index) => {
			const cycleDay = (index % 29) + 1;
			return createDayLog({
				date,
				isPeriod: cycleDay <= 5,
				flow: cycleDay <= 5 ? 'medium' : null,
				symptoms: cycleDay > 25 ? ['bloating', 'tenderBreasts'] : ['fatigue'],
				mood: 'calm',
				sex: 'none',
				exerciseMin: 30,
				sleepHours: 7.5,
				bbtC: cycleDay > 15 ? 36.8 : 36.4,
				discharge: 'creamy',
				notes: 'Slept well, walked to work, and felt fine for most of the day.',
			});
		},
	);
}
