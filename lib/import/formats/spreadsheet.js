import { MAX_PERIOD_RANGE_DAYS } from '@/constants/cycle';
import { EMPTY_DAY_LOG_FIELDS } from '@/constants/dayLog';

import { isDateString, shiftDate } from '../../dates';
import { parseDecimal } from '../../numbers';
import { createSkippedRow } from '../collectDayLogs';
import { toPeriodFields } from '../entries';
import { findColumnIndexes, getDateIndex } from '../table/columns';
import { createDateParser } from '../table/dateCells';
import { isEmptyCell, parseValueCell } from '../table/valueCells';

function hasRowPerPeriod(columnIndexes) {
	const hasColumn = (name) => name in columnIndexes;
	if (hasColumn('endDate') || (hasColumn('startDate') && hasColumn('periodLength'))) return true;
	// Some daily sheets name their date column "Start date".
	if (['isPeriod', 'flow', 'bbtC'].some(hasColumn)) return false;
	return ['startDate', 'periodLength', 'cycleLength'].some(hasColumn);
}

/** Returns text that is not a valid length unchanged, for validation to report. */
function getEndDateFromLength(startDate, lengthText) {
	if (isEmptyCell(lengthText) || !isDateString(startDate)) return undefined;
	const length = parseDecimal(lengthText.replace(/days?$/i, ''));
	const isValidLength = Number.isInteger(length) && length >= 1 && length <= MAX_PERIOD_RANGE_DAYS;
	return isValidLength ? shiftDate(startDate, length - 1) : lengthText;
}

function listUnknownColumns({ headers, rows }, columnIndexes) {
	const knownIndexes = Object.values(columnIndexes);
	return headers
		.filter((_, index) => !knownIndexes.includes(index) && rows.some(({ cells }) => cells[index]))
		.map((header) => createSkippedRow('unknownColumn', header));
}

/**
 * Reads a sheet with one row per day, per period or per cycle.
 *
 * @param {import('../table/readTable').Table} table
 * @param {import('../table/dateCells').DateOptions} dateOptions
 * @param {typeof parseValueCell} [parseCell]
 * @returns {{ entries: import('../entries').ImportEntry[], skippedRows: import('../collectDayLogs').SkippedRow[] }}
 */
export function parseSpreadsheet(table, dateOptions, parseCell = parseValueCell) {
	const columnIndexes = findColumnIndexes(table.headers);
	const dateIndex = getDateIndex(columnIndexes);
	const valueColumns = Object.entries(columnIndexes).filter(
		([name]) => name in EMPTY_DAY_LOG_FIELDS,
	);
	const getCell = (cells, name) => cells[columnIndexes[name]] ?? '';
	const parseDate = createDateParser(
		table.rows.flatMap(({ cells }) => [cells[dateIndex], getCell(cells, 'endDate')]),
		dateOptions,
	);

	function mapDayRow({ row, cells }) {
		const date = parseDate(cells[dateIndex]);
		return valueColumns
			.filter(([, index]) => cells[index] !== '')
			.map(([name, index]) => ({
				row,
				date,
				fields: parseCell(name, cells[index]),
				label: `${table.headers[index]}: ${cells[index]}`,
			}));
	}

	// The flow applies to the whole period, and the other values to its first day. The first day
	// has its own entry, so that it is kept when the end is invalid.
	function mapPeriodRow({ row, cells }) {
		const date = parseDate(cells[dateIndex]);
		const endDate = isEmptyCell(getCell(cells, 'endDate'))
			? getEndDateFromLength(date, getCell(cells, 'periodLength'))
			: parseDate(getCell(cells, 'endDate'));
		const flowFields = parseCell('flow', getCell(cells, 'flow'));
		// Spotting is the one flow value that is not a period.
		const fields = flowFields?.symptoms ? flowFields : toPeriodFields(flowFields?.flow);
		const startEntry = { row, date, fields };
		return [startEntry, { ...startEntry, endDate }, ...mapDayRow({ row, cells })];
	}

	return {
		entries: table.rows.flatMap(hasRowPerPeriod(columnIndexes) ? mapPeriodRow : mapDayRow),
		skippedRows: [...listUnknownColumns(table, columnIndexes), ...table.skippedRows],
	};
}
