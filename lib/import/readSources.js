import { collectDayLogs } from './collectDayLogs';
import { assertFileSize, getFileType } from './fileTypes';
import { ImportError } from './ImportError';
import { parseBackupFile } from './parseBackupFile';
import { parseImportFile } from './parseImportFile';
import { DATE_ORDERS } from './table/dateCells';

/** @typedef {import('./parseImportFile').ImportResult} ImportResult */
/** @typedef {import('@/device/files').PickedFile} PickedFile */

/**
 * @typedef {object} ReadOptions
 * @property {string} today
 * @property {AbortSignal} signal Rejects the read with the code `cancelled` at its next chunk or page.
 * @property {(fraction: number) => void} onProgress
 */

/**
 * What the user reviews before anything is stored.
 *
 * @typedef {{ kind: 'import', result: ImportResult }
 *   | { kind: 'restore', backup: import('./parseBackupFile').Backup }
 *   | { kind: 'dateOrder', value: string, choices: { dateOrder: string, date: string, result: ImportResult }[] }
 * } Preview
 */

function reportProgress(fraction, { signal, onProgress }) {
	if (signal.aborted) throw new ImportError('cancelled');
	onProgress(fraction);
}

async function* readChunks(file, options) {
	const fileType = getFileType(file.name);
	assertFileSize(file.size, fileType);
	let byteCount = 0;
	for await (const chunk of file.readChunks(fileType.chunkSize)) {
		byteCount += chunk.length;
		reportProgress(byteCount / file.size, options);
		yield chunk;
	}
}

function openFile(file, options) {
	return { fileName: file.name, chunks: readChunks(file, options), today: options.today };
}

// Both orders are parsed now, so that the file can be removed before the user answers.
async function readInBothOrders(file, options, ambiguousReading) {
	const choices = [];
	for (const dateOrder of DATE_ORDERS) {
		const choice = { dateOrder, date: ambiguousReading[dateOrder] };
		try {
			choice.result = await parseImportFile({ ...openFile(file, options), dateOrder });
		} catch (error) {
			// One order can put every date in the future.
			if (error.code !== 'no_days') throw error;
			choice.result = {
				format: 'spreadsheet',
				dayLogs: [],
				skippedRows: error.details.skippedRows,
			};
		}
		choices.push(choice);
	}
	return { kind: 'dateOrder', value: ambiguousReading.value, choices };
}

/**
 * @param {PickedFile} file
 * @param {ReadOptions} options
 * @returns {Promise<Preview>}
 */
export async function readBackupFile(file, options) {
	return { kind: 'restore', backup: await parseBackupFile(openFile(file, options)) };
}

/**
 * @param {PickedFile} file A file of any supported format, including Sorrel's JSON export.
 * @param {ReadOptions} options
 * @returns {Promise<Preview>}
 */
export async function readImportFile(file, options) {
	try {
		return { kind: 'import', result: await parseImportFile(openFile(file, options)) };
	} catch (error) {
		if (error.code === 'backup_file') return readBackupFile(file, options);
		if (error.code === 'ambiguous_date_order')
			return readInBothOrders(file, options, error.details);
		throw error;
	}
}

/**
 * @param {import('@/device/healthStore').HealthStoreService} healthStore
 * @param {ReadOptions} options
 * @returns {Promise<Preview>}
 */
export async function readHealthStore(healthStore, options) {
	const entries = [];
	for await (const page of healthStore.readPages()) {
		reportProgress(page.progress, options);
		entries.push(...page.entries);
	}
	const { dayLogs, skippedRows } = collectDayLogs(entries, options.today);
	if (dayLogs.length === 0) throw new ImportError('health_empty', { skippedRows });
	return { kind: 'import', result: { format: healthStore.name, dayLogs, skippedRows } };
}
