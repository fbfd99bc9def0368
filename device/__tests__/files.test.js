import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { files } from '../files';

// expo-file-system brings its own mock, an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.useFakeTimers({ advanceTimers: true });

function writeCacheFile(directoryName, text) {
	const directory = new Directory(Paths.cache, directoryName);
	directory.create({ idempotent: true });
	const file = new File(directory, 'generated');
	file.write(text);
	return file;
}

function pickFile(text) {
	getDocumentAsync.mockImplementation(async () => ({
		canceled: false,
		assets: [{ name: 'periods.csv', uri: writeCacheFile('DocumentPicker', text).uri }],
	}));
	return files.pickFile();
}

function recordSharedFiles() {
	const sharedFiles = [];
	shareAsync.mockImplementation(async (uri, { mimeType }) => {
		const file = new File(uri);
		sharedFiles.push({ name: file.name, mimeType, text: await file.text() });
	});
	return sharedFiles;
}

beforeEach(() => {
	printToFileAsync.mockImplementation(async () => ({ uri: writeCacheFile('Print', '%PDF').uri }));
});

it('reads a picked file in chunks', async () => {
	const file = await pickFile('abcde');

	const chunks = [];
	for await (const chunk of file.readChunks(2)) chunks.push(String.fromCharCode(...chunk));

	expect(chunks).toEqual(['ab', 'cd', 'e']);
});

it("removes the picker's copy", async () => {
	const file = await pickFile('abcde');

	file.removeCopy();

	expect(new Directory(Paths.cache, 'DocumentPicker').list()).toEqual([]);
});

it('gives null when the picker is cancelled', async () => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

	expect(await files.pickFile()).toBeNull();
});

it('shares text under the given name', async () => {
	const sharedFiles = recordSharedFiles();

	await files.shareText({ name: 'logs.csv', type: 'csv', text: 'date' });

	expect(sharedFiles).toEqual([{ name: 'logs.csv', mimeType: 'text/csv', text: 'date' }]);
});

it('shares a PDF under the given name', async () => {
	const sharedFiles = recordSharedFiles();

	await files.sharePdf({ name: 'report.pdf', html: '<p>Report</p>' });

	expect(sharedFiles).toEqual([{ name: 'report.pdf', mimeType: 'application/pdf', text: '%PDF' }]);
});

it('keeps the file for the receiving app after the share sheet closes', async () => {
	await files.shareText({ name: 'logs.csv', type: 'csv', text: 'date' });

	expect(new File(Paths.cache, 'Export', 'logs.csv').exists).toBe(true);
});

it('leaves no temporary file five minutes after sharing', async () => {
	await files.sharePdf({ name: 'report.pdf', html: '<p>Report</p>' });

	jest.advanceTimersByTime(300_000);

	expect(Paths.cache.list()).toEqual([]);
});

it('leaves no temporary file when sharing fails', async () => {
	shareAsync.mockRejectedValueOnce(new Error('No activity'));

	await expect(files.shareText({ name: 'logs.csv', type: 'csv', text: 'date' })).rejects.toThrow(
		'No activity',
	);
	jest.advanceTimersByTime(300_000);

	expect(Paths.cache.list()).toEqual([]);
});
