import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createDayLog } from '@/lib/dayLogs';

import { splitIntoChunks } from './fakes/files';

export const TODAY = '2026-06-15';

/**
 * @param {string} fileName A file in test/fixtures/.
 * @returns {string}
 */
export function readFixture(fileName) {
	return readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8');
}

/**
 * @param {string} fileName
 * @param {string | Uint8Array} [content] The default is the fixture named `fileName`.
 * @param {number} [chunkSize]
 * @returns {{ fileName: string, chunks: AsyncIterable<Uint8Array>, today: string }}
 */
export function createFileInput(fileName, content = readFixture(fileName), chunkSize) {
	return { fileName, chunks: splitIntoChunks(content, chunkSize), today: TODAY };
}

/**
 * @param {Record<string, object>} fieldsByDate
 * @returns {import('@/constants/dayLog').DayLog[]}
 */
export function buildImportedLogs(fieldsByDate) {
	return Object.entries(fieldsByDate).map(([date, fields]) =>
		createDayLog({ date, source: 'import', ...fields }),
	);
}

/** @returns {import('@/lib/import/readSources').ReadOptions} */
export function createReadOptions() {
	return { today: TODAY, signal: new AbortController().signal, onProgress: jest.fn() };
}
