import { FLOW_LEVELS } from '@/constants/dayLog';
import { i18n } from '@/locales/i18n';
import { getSymptomLabel } from '@/locales/labels';

import { formatMediumDate } from '../formatDates';
import { renderDocument, renderTable, renderText } from './html';
import { renderTemperatureCharts } from './renderTemperatureCharts';

const EMPTY_CELL = '–';

function formatDayCount(count) {
	return count ? i18n.t('common.dayCount', { count }) : EMPTY_CELL;
}

function formatChoice(fieldName, value) {
	return value ? i18n.t(`dayLog.${fieldName}.${value}`) : EMPTY_CELL;
}

function formatStatistics(statistics) {
	if (!statistics) return EMPTY_CELL;
	const { mean, min, max } = statistics;
	return min === max
		? formatDayCount(mean)
		: i18n.t('report.document.lengthRange', { mean, min, max });
}

/** @param {(string | number)[][] | undefined} rows Undefined for a section that is left out. */
function renderSection(name, rows) {
	if (!rows) return '';
	const { title, headers, empty, footnote } = i18n.t(`report.document.${name}`, {
		returnObjects: true,
	});
	if (rows.length === 0) return renderText('h2', title) + renderText('p', empty);
	return (
		renderText('h2', title) +
		renderTable(headers, rows) +
		(footnote ? renderText('p', footnote) : '')
	);
}

function renderTemperatureSection(temperature) {
	const charts = renderTemperatureCharts(temperature);
	if (charts.length === 0) return '';
	const unit = i18n.t(`common.units.${temperature.unit}`);
	return [
		renderText('h2', i18n.t('dayLog.fields.temperature', { unit })),
		...charts,
		renderText('p', i18n.t('report.document.temperatureLegend')),
	].join('');
}

function buildSummaryRow({ lastPeriodStartDate, cycleLength, periodLength }) {
	return [
		lastPeriodStartDate ? formatMediumDate(lastPeriodStartDate) : EMPTY_CELL,
		formatStatistics(cycleLength),
		formatStatistics(periodLength),
	];
}

function buildCycleRow({ startDate, length, elapsedDays, isExcluded, periodLength, flows }) {
	const lengthText =
		length === null ? i18n.t('report.document.openCycle', { elapsedDays }) : formatDayCount(length);
	return [
		formatMediumDate(startDate),
		isExcluded ? i18n.t('report.document.excludedCycle', { lengthText }) : lengthText,
		formatDayCount(periodLength),
		...FLOW_LEVELS.map((level) => formatDayCount(flows.filter((flow) => flow === level).length)),
	];
}

function buildSymptomRow({ value, dayCount, periodDayCount }) {
	return [getSymptomLabel(value), formatDayCount(dayCount), formatDayCount(periodDayCount)];
}

function buildMoodRow({ value, dayCount, periodDayCount }) {
	return [formatChoice('mood', value), formatDayCount(dayCount), formatDayCount(periodDayCount)];
}

function buildBirthControlRow({ type, regimen, name, startDate, active }) {
	return [
		i18n.t(`birthControl.types.${type}`),
		regimen ? i18n.t(`birthControl.regimens.${regimen}`) : EMPTY_CELL,
		name ?? EMPTY_CELL,
		formatMediumDate(startDate),
		i18n.t(active ? 'report.document.activeMethod' : 'report.document.stoppedMethod'),
	];
}

function buildSexRow({ date, sex, pregnancyTest }) {
	return [
		formatMediumDate(date),
		formatChoice('sex', sex),
		formatChoice('pregnancyTest', pregnancyTest),
	];
}

function buildNoteRow({ date, notes }) {
	return [formatMediumDate(date), notes];
}

/**
 * @param {import('./buildReport').Report} report
 * @returns {string} The HTML to print.
 */
export function renderReport(report) {
	const rangeText = i18n.t('report.document.range', {
		startDate: formatMediumDate(report.range.startDate),
		endDate: formatMediumDate(report.range.endDate),
	});
	const parts = [
		renderText('p', rangeText),
		renderSection('summary', [buildSummaryRow(report)]),
		renderSection('cycles', report.cycles.map(buildCycleRow)),
		renderSection('birthControl', report.birthControls?.map(buildBirthControlRow)),
		renderSection('symptoms', report.symptoms.map(buildSymptomRow)),
		renderSection('moods', report.moods.map(buildMoodRow)),
		renderTemperatureSection(report.temperature),
		renderSection('sex', report.sexLogs?.map(buildSexRow)),
		renderSection('notes', report.noteLogs?.map(buildNoteRow)),
		`<footer>${renderText('p', i18n.t('report.document.footer'))}</footer>`,
	];
	return renderDocument(i18n.t('report.document.title'), parts.join('\n'));
}
