import { Unzip, UnzipInflate } from 'fflate';

import { ImportError } from './ImportError';

/** Drops a deflated entry without inflating it. fflate buffers an entry that is never started. */
class DiscardingDecoder {
	static compression = UnzipInflate.compression;
	push() {}
}

// The name of export.xml follows the phone's language. export_cda.xml holds clinical documents.
function isHealthExport(path) {
	return /\.xml$/i.test(path) && !/_cda\.xml$/i.test(path) && !path.startsWith('__MACOSX/');
}

/**
 * @param {AsyncIterable<Uint8Array>} chunks A ZIP archive.
 * @returns {AsyncGenerator<Uint8Array>} The bytes of its export.xml. Later entries are not read.
 */
export async function* unzipHealthExport(chunks) {
	const inflatedChunks = [];
	let isFound = false;
	let isComplete = false;

	function receiveChunk(error, chunk, isFinal) {
		if (error) throw error;
		inflatedChunks.push(chunk);
		isComplete = isFinal;
	}

	const unzip = new Unzip((entry) => {
		if (!isFound && isHealthExport(entry.name)) {
			isFound = true;
			unzip.register(UnzipInflate);
			entry.ondata = receiveChunk;
			entry.start();
		} else if (entry.compression === DiscardingDecoder.compression) {
			unzip.register(DiscardingDecoder);
			entry.ondata = () => {};
			entry.start();
		}
	});

	for await (const chunk of chunks) {
		try {
			unzip.push(chunk);
		} catch (cause) {
			throw new ImportError('unreadable_zip', { cause });
		}
		yield* inflatedChunks.splice(0);
		if (isComplete) return;
	}
	throw new ImportError(isFound ? 'incomplete_file' : 'zip_without_export');
}
