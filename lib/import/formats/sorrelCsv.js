import Papa from 'papaparse';

import { CSV_HEADERS } from '../../export/buildDayLogCsv';
import { normalizeName } from '../names';
import { parseValueCell } from '../table/valueCells';
import { parseSpreadsheet } from './spreadsheet';

// The user's own text is read verbatim, without the apostrophe that prevents a formula.
function parseSorrelCell(fieldName, cellText) {
	const text = cellText.replace(/^'/, '');
	if (fieldName === 'notes') return { notes: text };
	if (fieldName === 'symptoms')
		return { symptoms: Papa.parse(text, { delimiter: ',' }).data.flat() };
	return parseValueCell(fieldName, text);
}

/**
 * @param {import('../table/readTable').Table} table
 * @returns {boolean} Whether `table` has every column of Sorrel's CSV export.
 */
export function isSorrelCsv({ headers }) {
	const names = headers.map(normalizeName);
	return Object.values(CSV_HEADERS).every((header) => names.includes(normalizeName(header)));
}

/** @type {typeof parseSpreadsheet} */
export function parseSorrelCsv(table, dateOptions) {
	return parseSpreadsheet(table, dateOptions, parseSorrelCell);
}
