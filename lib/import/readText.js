import { assertFileSize } from './fileTypes';
import { ImportError } from './ImportError';

/** @typedef {import('./fileTypes').FileType} FileType */

function decodeBytes(decoder, bytes) {
	try {
		return decoder.decode(bytes, { stream: bytes !== undefined });
	} catch (cause) {
		throw new ImportError('not_utf8', { cause });
	}
}

/**
 * @param {AsyncIterable<Uint8Array>} chunks UTF-8.
 * @param {FileType} fileType
 * @returns {AsyncGenerator<string>}
 */
export async function* decodeChunks(chunks, fileType) {
	const decoder = new TextDecoder('utf-8', { fatal: true });
	let byteCount = 0;
	for await (const chunk of chunks) {
		byteCount += chunk.length;
		assertFileSize(byteCount, fileType);
		yield decodeBytes(decoder, chunk);
	}
	yield decodeBytes(decoder);
}

/**
 * @param {AsyncIterable<Uint8Array>} chunks UTF-8.
 * @param {FileType} fileType
 * @returns {Promise<string>}
 */
export async function readText(chunks, fileType) {
	const parts = [];
	for await (const part of decodeChunks(chunks, fileType)) parts.push(part);
	const text = parts.join('');
	if (text.trim() === '') throw new ImportError('empty_file');
	return text;
}

/**
 * @param {AsyncIterable<Uint8Array>} chunks UTF-8.
 * @param {FileType} fileType
 * @returns {Promise<unknown>}
 */
export async function readJson(chunks, fileType) {
	const text = await readText(chunks, fileType);
	try {
		return JSON.parse(text);
	} catch (cause) {
		throw new ImportError('invalid_json', { cause });
	}
}
