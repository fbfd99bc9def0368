import { sum } from 'd3-array';
import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';

import { getErrorMessage } from '@/locales/getErrorMessage';
import { buildAppleExportChunks } from '@/test/appleExport';
import { createPickedFile } from '@/test/fakes/files';
import { createFakeHealthStore } from '@/test/fakes/healthStore';
import { createFileInput, createReadOptions, readFixture, TODAY } from '@/test/importFixtures';

import { parseImportFile } from '../parseImportFile';
import { readHealthStore, readImportFile } from '../readSources';

const APPLE_XML = readFixture('apple-health.xml');
const ARCHIVE_ENTRIES = {
	'apple_health_export/export_cda.xml': strToU8('<ClinicalDocument/>'),
	'apple_health_export/export.xml': strToU8(APPLE_XML),
	'apple_health_export/workout-routes/route.gpx': strToU8('<gpx/>'),
};

/** A streamed archive has its entries' sizes after their data, not in their headers. */
function buildStreamedArchive(entries) {
	const chunks = [];
	const zip = new Zip((error, chunk) => chunks.push(chunk));
	for (const [path, bytes] of Object.entries(entries)) {
		const entry = new ZipDeflate(path);
		zip.add(entry);
		entry.push(bytes, true);
	}
	zip.end();
	return Buffer.concat(chunks);
}

it.each([
	['a deflated archive', zipSync(ARCHIVE_ENTRIES)],
	['an uncompressed archive', zipSync(ARCHIVE_ENTRIES, { level: 0 })],
	['a streamed archive', buildStreamedArchive(ARCHIVE_ENTRIES)],
	['a localized archive', zipSync({ 'apple_health_export/exportación.xml': strToU8(APPLE_XML) })],
])('reads the same records from %s as from its XML', async (_, archive) => {
	const expected = await parseImportFile(createFileInput('apple-health.xml'));

	expect(await parseImportFile(createFileInput('export.zip', archive, 100))).toEqual(expected);
});

it.each([
	['photo.png', 'unsupported_file', 'PNG'],
	['periods.xlsx', 'workbook', 'PK'],
	['periods.csv', 'empty_file', ''],
	['periods.csv', 'not_utf8', Buffer.from('\ufeffdate,flow\n2026-03-01,heavy', 'utf16le')],
	['periods.csv', 'not_utf8', Buffer.from('date,note\n2026-03-01,café au lait', 'latin1')],
	['periods.csv', 'no_date_column', 'name,price\nTea,3'],
	['periods.csv', 'no_days', 'date,flow\n2026-03-01,none'],
	['flo.json', 'invalid_json', readFixture('flo.json').slice(0, 500)],
	['feed.xml', 'no_days', '<rss></rss>'],
	['export.xml', 'incomplete_file', APPLE_XML.slice(0, 3000)],
	['export.xml', 'damaged_file', APPLE_XML.replace('value="97.7"', 'value=97.7')],
	['export.zip', 'incomplete_file', zipSync(ARCHIVE_ENTRIES).slice(0, 600)],
	['export.zip', 'unreadable_zip', zipSync({ 'export.xml': strToU8(APPLE_XML) }).fill(255, 40, 50)],
	['clue.zip', 'zip_without_export', zipSync({ 'measurements.json': strToU8('[]') })],
])('refuses %s with the code %s', async (fileName, code, content) => {
	const file = createPickedFile(fileName, content);

	await expect(readImportFile(file, createReadOptions())).rejects.toMatchObject({ code });
});

it('names the supported formats when a file holds no days', async () => {
	const file = createPickedFile('export.json', '{"periods":[]}');

	const error = await readImportFile(file, createReadOptions()).catch((reason) => reason);

	expect(getErrorMessage(error, 'transfer')).toMatch(/Apple Health, Clue, Flo and drip, CSV/);
});

it('imports a 105 MB Apple Health export with progress', async () => {
	const chunks = buildAppleExportChunks(105_000_000, TODAY);
	const file = {
		name: 'export.xml',
		size: sum(chunks, ({ length }) => length),
		readChunks: () => chunks,
	};
	const options = createReadOptions();

	const { result } = await readImportFile(file, options);

	expect(result.dayLogs).toHaveLength(3650);
	expect(options.onProgress).toHaveBeenCalledWith(expect.closeTo(0.5, 1));
	expect(options.onProgress).toHaveBeenLastCalledWith(1);
});

it.each([
	['periods.csv', 20],
	['flo.json', 50],
	['export.xml', 8000],
	['export.zip', 8000],
])('refuses %s above %i MB without reading it', async (fileName, maxMegabytes) => {
	const file = { ...createPickedFile(fileName, ''), size: maxMegabytes * 1_000_000 + 1 };

	await expect(readImportFile(file, createReadOptions())).rejects.toMatchObject({
		code: 'file_too_large',
		details: { maxMegabytes },
	});
	expect(file.readChunks).not.toHaveBeenCalled();
});

it('stops a stream of unknown size at the limit', async () => {
	async function* readForever() {
		while (true) yield new Uint8Array(1_000_000);
	}

	await expect(
		parseImportFile({ fileName: 'periods.csv', chunks: readForever(), today: TODAY }),
	).rejects.toMatchObject({ code: 'file_too_large' });
});

it('stops at the next chunk after a cancellation', async () => {
	const controller = new AbortController();
	const onProgress = jest.fn(() => controller.abort());
	const file = createPickedFile('export.xml', Buffer.concat(buildAppleExportChunks(5e6, TODAY)));

	const preview = readImportFile(file, { today: TODAY, signal: controller.signal, onProgress });

	await expect(preview).rejects.toMatchObject({ code: 'cancelled' });
	expect(onProgress).toHaveBeenCalledTimes(1);
});

it('previews a Sorrel backup as a restore', async () => {
	const file = createPickedFile('backup.json', readFixture('sorrel-backup-v1.json'));

	expect(await readImportFile(file, createReadOptions())).toMatchObject({ kind: 'restore' });
});

it('offers both date orders when one of them gives only future days', async () => {
	const file = createPickedFile('periods.csv', 'Period start\n03/12/2026');

	const { choices } = await readImportFile(file, createReadOptions());

	expect(choices).toMatchObject([
		{ dateOrder: 'monthFirst', result: { dayLogs: [{ date: '2026-03-12' }] } },
		{ dateOrder: 'dayFirst', result: { dayLogs: [], skippedRows: [{ reason: 'futureDate' }] } },
	]);
});

it('reports an empty health store', async () => {
	await expect(readHealthStore(createFakeHealthStore(), createReadOptions())).rejects.toMatchObject(
		{
			code: 'health_empty',
		},
	);
});
