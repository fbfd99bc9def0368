import { collectDayLogs } from './collectDayLogs';
import { getFileType, limitChunks } from './fileTypes';
import { parseAppleHealth } from './formats/appleHealth';
import { isClueExport, parseClue } from './formats/clue';
import { isClueLegacyExport, parseClueLegacy } from './formats/clueLegacy';
import { isDripExport, parseDrip } from './formats/drip';
import { isFloExport, parseFlo } from './formats/flo';
import { isSorrelCsv, parseSorrelCsv } from './formats/sorrelCsv';
import { parseSpreadsheet } from './formats/spreadsheet';
import { ImportError } from './ImportError';
import { isBackup } from './parseBackupFile';
import { readJson, readText } from './readText';
import { readTable } from './table/readTable';
import { unzipHealthExport } from './unzipHealthExport';

/**
 * @typedef {object} ImportResult
 * @property {'appleHealth' | 'healthConnect' | 'clue' | 'clueLegacy' | 'flo' | 'drip' | 'spreadsheet' | 'sorrelCsv'} format
 * @property {import('@/constants/dayLog').DayLog[]} dayLogs Ascending by date; at least one.
 * @property {import('./collectDayLogs').SkippedRow[]} skippedRows
 */

function parseJsonEntries(json) {
	if (isClueExport(json)) return { format: 'clue', entries: parseClue(json) };
	if (isClueLegacyExport(json)) return { format: 'clueLegacy', entries: parseClueLegacy(json) };
	if (isFloExport(json)) return { format: 'flo', entries: parseFlo(json) };
	throw new ImportError(isBackup(json) ? 'backup_file' : 'no_days');
}

function parseTableEntries(table, dateOptions) {
	if (isDripExport(table)) return { format: 'drip', ...parseDrip(table, dateOptions) };
	if (isSorrelCsv(table)) return { format: 'sorrelCsv', ...parseSorrelCsv(table, dateOptions) };
	return { format: 'spreadsheet', ...parseSpreadsheet(table, dateOptions) };
}

async function readEntries(fileChunks, fileType, dateOptions) {
	const contentChunks = fileType.name === 'zip' ? unzipHealthExport(fileChunks) : fileChunks;
	const chunks = limitChunks(contentChunks, fileType);
	if (fileType.name === 'json') return parseJsonEntries(await readJson(chunks));
	if (fileType.name === 'csv') {
		return parseTableEntries(readTable(await readText(chunks)), dateOptions);
	}
	return { format: 'appleHealth', entries: await parseAppleHealth(chunks) };
}

/**
 * Reads another app's export or a spreadsheet. It stores nothing.
 *
 * @param {object} options
 * @param {string} options.fileName Its extension selects the file type.
 * @param {AsyncIterable<Uint8Array>} options.chunks
 * @param {string} options.today
 * @param {import('./table/dateCells').DateOrder} [options.dateOrder] The user's answer to an
 *   `ambiguous_date_order` error.
 * @returns {Promise<ImportResult>} Rejects with an `ImportError` that names the cause.
 */
export async function parseImportFile({ fileName, chunks, today, dateOrder }) {
	const source = await readEntries(chunks, getFileType(fileName), { today, dateOrder });
	const { dayLogs, skippedRows: skippedEntries } = collectDayLogs(source.entries, today);
	const skippedRows = [...(source.skippedRows ?? []), ...skippedEntries];
	if (dayLogs.length === 0) throw new ImportError('no_days', { skippedRows });
	return { format: source.format, dayLogs, skippedRows };
}
