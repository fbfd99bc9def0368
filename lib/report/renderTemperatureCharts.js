import { extent, nice, range, ticks } from 'd3-array';

import { countDaysBetween, shiftDate } from '../dates';
import { sliceDayLogs } from '../dayLogs';
import { formatMediumDate } from '../formatDates';
import { convertFromCelsius } from '../temperature';

const DAYS_PER_CHART = 98;
const DAY_WIDTH = 6;
const AREA = { left: 40, right: 40 + DAYS_PER_CHART * DAY_WIDTH, top: 8, bottom: 118 };
const VIEW_BOX = `0 0 ${AREA.right + 4} ${AREA.bottom + 20}`;
const DATE_LABEL_INTERVAL_DAYS = 14;
const TICK_COUNT = 4;
const DEGREES_PADDING = 0.05;
// A line across a longer gap would suggest readings that do not exist.
const MAX_CONNECTED_GAP_DAYS = 3;

function hasReading(day) {
	return day.bbtC !== null;
}

function getX(dayIndex) {
	return AREA.left + (dayIndex + 0.5) * DAY_WIDTH;
}

function getY(degrees, [minDegrees, maxDegrees]) {
	const fraction = (degrees - minDegrees) / (maxDegrees - minDegrees);
	return Math.round(AREA.bottom - fraction * (AREA.bottom - AREA.top));
}

function renderAxes(startDate, domain) {
	const gridLines = ticks(...domain, TICK_COUNT).map((degrees) => {
		const y = getY(degrees, domain);
		const label = `<text x="${AREA.left - 6}" y="${y + 3}" text-anchor="end">${degrees}</text>`;
		return `<line x1="${AREA.left}" x2="${AREA.right}" y1="${y}" y2="${y}"/>${label}`;
	});
	const dateLabels = range(0, DAYS_PER_CHART, DATE_LABEL_INTERVAL_DAYS).map((dayIndex) => {
		const x = getX(dayIndex);
		const label = `<text x="${x + 3}" y="${AREA.bottom + 14}">${formatMediumDate(shiftDate(startDate, dayIndex))}</text>`;
		return `<line x1="${x}" x2="${x}" y1="${AREA.top}" y2="${AREA.bottom + 16}"/>${label}`;
	});
	return [...gridLines, ...dateLabels].join('');
}

function renderReadings(readings, unit, domain) {
	let pathData = '';
	let circles = '';
	readings.forEach(({ dayIndex, bbtC }, index) => {
		const x = getX(dayIndex);
		const y = getY(convertFromCelsius(bbtC, unit), domain);
		const isConnected =
			index > 0 && dayIndex - readings[index - 1].dayIndex <= MAX_CONNECTED_GAP_DAYS;
		pathData += `${isConnected ? 'L' : 'M'}${x} ${y}`;
		circles += `<circle cx="${x}" cy="${y}" r="2"/>`;
	});
	return `<path d="${pathData}"/>${circles}`;
}

function renderPeriodDay({ dayIndex }) {
	const x = getX(dayIndex) - DAY_WIDTH / 2;
	return `<rect x="${x}" y="${AREA.top}" width="${DAY_WIDTH}" height="${AREA.bottom - AREA.top}"/>`;
}

/** Each range starts at a reading, so that months without one take no space. */
function listChartRanges(readings) {
	const ranges = [];
	for (const { date } of readings) {
		if (ranges.length === 0 || date > ranges.at(-1).endDate) {
			ranges.push({ startDate: date, endDate: shiftDate(date, DAYS_PER_CHART - 1) });
		}
	}
	return ranges;
}

/**
 * @param {import('./buildReport').Report['temperature']} temperature
 * @returns {string[]} One SVG element per 14 weeks with readings, all on the same scale.
 */
export function renderTemperatureCharts({ unit, days }) {
	const readings = days.filter(hasReading);
	if (readings.length === 0) return [];
	const [minDegrees, maxDegrees] = extent(readings, ({ bbtC }) => convertFromCelsius(bbtC, unit));
	const domain = nice(minDegrees - DEGREES_PADDING, maxDegrees + DEGREES_PADDING, TICK_COUNT);

	return listChartRanges(readings).map((chartRange) => {
		const chartDays = sliceDayLogs(days, chartRange).map((day) => ({
			...day,
			dayIndex: countDaysBetween(chartRange.startDate, day.date),
		}));
		return [
			`<svg viewBox="${VIEW_BOX}">`,
			...chartDays.filter((day) => day.isPeriod).map(renderPeriodDay),
			renderAxes(chartRange.startDate, domain),
			renderReadings(chartDays.filter(hasReading), unit, domain),
			'</svg>',
		].join('');
	});
}
