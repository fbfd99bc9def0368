import { countDaysBetween } from '../dates';
import { sliceDayLogs } from '../dayLogs';

const MAX_SERIES_COUNT = 3;

/**
 * @typedef {object} TemperatureSeries
 * @property {string} startDate The start of the cycle.
 * @property {{ cycleDay: number, bbtC: number }[]} readings
 */

/**
 * @param {import('../cycle/deriveCycles').Cycle[]} cycles
 * @param {import('@/constants/dayLog').DayLog[]} dayLogs Ascending by date.
 * @returns {TemperatureSeries[]} The last three cycles that have readings, newest first.
 */
export function listTemperatureSeries(cycles, dayLogs) {
	const series = [];
	for (const cycle of [...cycles].reverse()) {
		const readings = sliceDayLogs(dayLogs, cycle)
			.filter((dayLog) => dayLog.bbtC !== null)
			.map(({ date, bbtC }) => ({ cycleDay: countDaysBetween(cycle.startDate, date) + 1, bbtC }));
		if (readings.length > 0) series.push({ startDate: cycle.startDate, readings });
		if (series.length === MAX_SERIES_COUNT) break;
	}
	return series;
}
