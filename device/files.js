import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} size Bytes.
 * @property {(chunkSize: number) => AsyncIterable<Uint8Array>} readChunks Reads from the start.
 * @property {() => void} removeCopy Deletes the picker's cached copy, never the user's own file.
 */

/**
 * @typedef {object} FilesService
 * @property {() => Promise<PickedFile | null>} pickFile Null if the user cancels.
 * @property {(file: { name: string, type: 'json' | 'csv', text: string }) => Promise<void>} shareText
 *   Resolves when the share sheet has closed. The temporary file is removed five minutes later.
 * @property {(file: { name: string, html: string }) => Promise<void>} sharePdf As `shareText`.
 * @property {() => void} removeTemporaryFiles Also removes what a terminated process left behind.
 */

const EXPORT_DIRECTORY_NAME = 'Export';
// expo-document-picker and expo-print write to the first two.
const TEMPORARY_DIRECTORY_NAMES = ['DocumentPicker', 'Print', EXPORT_DIRECTORY_NAME];

const SHARE_OPTIONS = {
	json: { mimeType: 'application/json', UTI: 'public.json' },
	csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
	pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

// Points. Android takes its margins from the document's `@page` rule instead.
const IOS_PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

// Android's share sheet can close before the receiving app has read the file.
const SHARED_FILE_LIFETIME_MS = 5 * 60_000;

let removalTimeoutId;

function removeIfPresent(fileOrDirectory) {
	if (fileOrDirectory.exists) fileOrDirectory.delete();
}

function removeTemporaryFiles() {
	clearTimeout(removalTimeoutId);
	for (const name of TEMPORARY_DIRECTORY_NAMES) removeIfPresent(new Directory(Paths.cache, name));
}

async function* readChunks(file, chunkSize) {
	const handle = file.open(FileMode.ReadOnly);
	try {
		// A large export outlasts the screen's timeout, which would suspend the app.
		await activateKeepAwakeAsync(file.uri);
		let chunk = handle.readBytes(chunkSize);
		while (chunk.length > 0) {
			yield chunk;
			// Reads are synchronous, so rendering and the Cancel button need a turn of the event loop.
			await new Promise((resolve) => setTimeout(resolve, 0));
			chunk = handle.readBytes(chunkSize);
		}
	} finally {
		handle.close();
		await deactivateKeepAwake(file.uri);
	}
}

async function shareTemporaryFile(name, type, writeFile) {
	clearTimeout(removalTimeoutId);
	try {
		const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
		directory.create({ idempotent: true });
		const file = new File(directory, name);
		await writeFile(file);
		await shareAsync(file.uri, SHARE_OPTIONS[type]);
	} finally {
		removalTimeoutId = setTimeout(removeTemporaryFiles, SHARED_FILE_LIFETIME_MS);
	}
}

/** @type {FilesService} */
export const files = {
	async pickFile() {
		removeTemporaryFiles();
		// No MIME type filter: .cluedata has none, and providers disagree on the type of a CSV.
		const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
		if (canceled) return null;
		const file = new File(assets[0].uri);
		return {
			name: assets[0].name,
			size: file.size,
			readChunks: (chunkSize) => readChunks(file, chunkSize),
			removeCopy: () => removeIfPresent(file),
		};
	},

	shareText: ({ name, type, text }) => shareTemporaryFile(name, type, (file) => file.write(text)),

	sharePdf: ({ name, html }) =>
		shareTemporaryFile(name, 'pdf', async (file) => {
			const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
			await new File(uri).move(file, { overwrite: true });
		}),

	removeTemporaryFiles,
};
