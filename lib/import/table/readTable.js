import { greatest } from 'd3-array';
import Papa from 'papaparse';

import { createSkippedRow } from '../collectDayLogs';
import { ImportError } from '../ImportError';
import { findColumnIndexes, getDateIndex } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW = 50;

/**
 * @typedef {object} Table
 * @property {string[]} headers
 * @property {{ row: number, cells: string[] }[]} rows Trimmed, with a cell for every header.
 * @property {import('../collectDayLogs').SkippedRow[]} skippedRows
 */

// A title above the header defeats Papa's own delimiter detection, which compares row lengths.
function findHeader(text) {
	const candidates = DELIMITERS.flatMap((delimiter) =>
		Papa.parse(text, { delimiter, preview: MAX_HEADER_ROW }).data.map((cells, rowIndex) => ({
			delimiter,
			rowIndex,
			columnIndexes: findColumnIndexes(cells),
		})),
	);
	return greatest(
		candidates.filter(({ columnIndexes }) => getDateIndex(columnIndexes) !== undefined),
		({ columnIndexes }) => Object.keys(columnIndexes).length,
	);
}

/**
 * @param {string} fileText Delimited text with a date column.
 * @returns {Table} Without the rows above the header, empty rows and repeated headers.
 */
export function readTable(fileText) {
	const text = fileText.replace(/\r+\n?/g, '\n');
	const header = findHeader(text);
	if (!header) throw new ImportError('no_date_column');

	const { data, errors } = Papa.parse(text, {
		delimiter: header.delimiter,
		transform: (cell) => cell.trim(),
	});
	// An unbalanced quote moves the following rows into one cell.
	if (errors.length > 0) throw new ImportError('invalid_quotes', { row: errors[0].row + 1 });

	const headers = data[header.rowIndex];
	const table = { headers, rows: [], skippedRows: [] };
	data.forEach((cells, rowIndex) => {
		const hasData = cells.some((cell, index) => cell !== '' && cell !== headers[index]);
		if (rowIndex <= header.rowIndex || !hasData) return;
		const row = rowIndex + 1;
		// An unquoted delimiter, as in 36,6, has moved the row's values into other columns.
		if (cells.slice(headers.length).some(Boolean)) {
			table.skippedRows.push(createSkippedRow('extraCells', cells.join(header.delimiter), row));
		} else {
			table.rows.push({ row, cells: headers.map((_, index) => cells[index] ?? '') });
		}
	});
	return table;
}
