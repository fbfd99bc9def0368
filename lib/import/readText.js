import { ImportError } from './ImportError';

function decodeBytes(decoder, bytes) {
	try {
		return decoder.decode(bytes, { stream: bytes !== undefined });
	} catch (cause) {
		throw new ImportError('not_utf8', { cause });
	}
}

/**
 * @param {AsyncIterable<Uint8Array>} chunks UTF-8.
 * @returns {AsyncGenerator<string>}
 */
export async function* decodeChunks(chunks) {
	const decoder = new TextDecoder('utf-8', { fatal: true });
	for await (const chunk of chunks) yield decodeBytes(decoder, chunk);
	yield decodeBytes(decoder);
}

/**
 * @param {AsyncIterable<Uint8Array>} chunks UTF-8.
 * @returns {Promise<string>}
 */
export async function readText(chunks) {
	const parts = [];
	for await (const part of decodeChunks(chunks)) parts.push(part);
	const text = parts.join('');
	if (text.trim() === '') throw new ImportError('empty_file');
	return text;
}

/**
 * @param {AsyncIterable<Uint8Array>} chunks UTF-8.
 * @returns {Promise<unknown>}
 */
export async function readJson(chunks) {
	const text = await readText(chunks);
	try {
		return JSON.parse(text);
	} catch (cause) {
		throw new ImportError('invalid_json', { cause });
	}
}
