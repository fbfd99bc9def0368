import { ImportError } from './ImportError';

export const BYTES_PER_MEGABYTE = 1_000_000;

// An Apple Health ZIP inflates about 20 times, so its chunks are that much smaller.
const ZIP_CHUNK_SIZE = BYTES_PER_MEGABYTE / 20;
const WORKBOOK_EXTENSIONS = ['xlsx', 'xls', 'numbers', 'ods'];

/**
 * @typedef {object} FileType
 * @property {'zip' | 'xml' | 'json' | 'csv'} name
 * @property {string[]} extensions
 * @property {number} maxMegabytes For a ZIP, also the limit of the XML inside it.
 * @property {number} chunkSize The number of bytes to read between two progress updates.
 */

/** @type {FileType[]} ZIP and XML are streamed; JSON and CSV are parsed in memory. */
const FILE_TYPES = [
	{ name: 'zip', extensions: ['zip'], maxMegabytes: 8000, chunkSize: ZIP_CHUNK_SIZE },
	{ name: 'xml', extensions: ['xml'], maxMegabytes: 8000, chunkSize: BYTES_PER_MEGABYTE },
	{
		name: 'json',
		extensions: ['json', 'cluedata'],
		maxMegabytes: 50,
		chunkSize: BYTES_PER_MEGABYTE,
	},
	{
		name: 'csv',
		extensions: ['csv', 'tsv', 'txt'],
		maxMegabytes: 20,
		chunkSize: BYTES_PER_MEGABYTE,
	},
];

/**
 * @param {string} fileName
 * @returns {FileType}
 * @throws {ImportError} If the extension of `fileName` is not supported.
 */
export function getFileType(fileName) {
	const extension = fileName.split('.').at(-1).toLowerCase();
	const fileType = FILE_TYPES.find(({ extensions }) => extensions.includes(extension));
	if (fileType) return fileType;
	throw new ImportError(WORKBOOK_EXTENSIONS.includes(extension) ? 'workbook' : 'unsupported_file');
}

/**
 * @param {number} byteCount
 * @param {FileType} fileType
 * @throws {ImportError} If `byteCount` exceeds the limit of `fileType`.
 */
export function assertFileSize(byteCount, { maxMegabytes }) {
	if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
		throw new ImportError('file_too_large', { maxMegabytes });
	}
}

/**
 * @param {AsyncIterable<Uint8Array>} chunks
 * @param {FileType} fileType
 * @returns {AsyncGenerator<Uint8Array>} `chunks`. Throws once they exceed the limit of `fileType`.
 */
export async function* limitChunks(chunks, fileType) {
	let byteCount = 0;
	for await (const chunk of chunks) {
		byteCount += chunk.length;
		assertFileSize(byteCount, fileType);
		yield chunk;
	}
}
