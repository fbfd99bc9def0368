import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { ImportError } from '@/lib/import/ImportError';
import { readImportFile } from '@/lib/import/readSources';
import { i18n } from '@/locales/i18n';
import { RECORD_SCHEMAS } from '@/schemas/backup';
import { createTestServices } from '@/test/createTestServices';
import { createPickedFile } from '@/test/fakes/files';
import { createReadOptions, readFixture, TODAY } from '@/test/importFixtures';

import { createStore } from '../../createStore';
import { saveDayLogs } from '../../dayLogActions';
import { selectDayLog } from '../../dayLogsSlice';
import { importDayLogs } from '../importActions';
import { restoreBackup } from '../restoreActions';

const PROPERTY_OPTIONS = { seed: 20260615, numRuns: 100 };
const MANUAL_DATE = '2026-03-01';
const JSON_FILE_NAMES = [
	'clue-measurements.json',
	'clue.cluedata',
	'flo.json',
	'sorrel-backup-v1.json',
];
const TEXT_FILE_NAMES = [
	...JSON_FILE_NAMES,
	'apple-health.xml',
	'drip.csv',
	'sorrel-logs.csv',
	'spreadsheet-cycles.csv',
	'spreadsheet-days.csv',
	'spreadsheet-periods.csv',
];
const FILES = [
	...TEXT_FILE_NAMES.map((fileName) => [fileName, strToU8(readFixture(fileName))]),
	[
		'export.zip',
		zipSync({ 'export.xml': strToU8(readFixture('apple-health.xml')) }, { mtime: TODAY }),
	],
];

function generateTruncations(bytes) {
	return fc.nat(bytes.length - 1).map((length) => bytes.slice(0, length));
}

function generateByteChanges(bytes) {
	const change = fc.tuple(fc.nat(bytes.length - 1), fc.oneof(fc.nat(127), fc.nat(255)));
	return fc.array(change, { minLength: 1, maxLength: 3 }).map((changes) => {
		const changedBytes = bytes.slice();
		for (const [index, byte] of changes) changedBytes[index] = byte;
		return changedBytes;
	});
}

function generateValueChanges(text) {
	let valueCount = 0;
	const json = JSON.parse(text, (key, value) => {
		valueCount += 1;
		return value;
	});
	return fc.tuple(fc.nat(valueCount - 1), fc.jsonValue()).map(([changedIndex, newValue]) => {
		let index = 0;
		return JSON.stringify(json, (key, value) => (index++ === changedIndex ? newValue : value));
	});
}

function expectValidLog(dayLog) {
	const record = { updatedAt: '2026-06-15T00:00:00.000Z', ...dayLog };
	expect(RECORD_SCHEMAS.dayLogs.parse(record)).toEqual(record);
	expect(dayLog.date <= TODAY).toBe(true);
}

async function readFile(fileName, content) {
	try {
		return await readImportFile(createPickedFile(fileName, content), createReadOptions());
	} catch (error) {
		if (!(error instanceof ImportError)) throw error;
		return { kind: 'error', code: error.code };
	}
}

async function expectErrorOrValidPreview(fileName, content) {
	const outcome = await readFile(fileName, content);
	if (outcome.kind === 'error') expect(i18n.exists(`transfer.errors.${outcome.code}`)).toBe(true);
	else if (outcome.kind === 'restore') outcome.backup.collections.dayLogs.forEach(expectValidLog);
	else if (outcome.kind === 'import') outcome.result.dayLogs.forEach(expectValidLog);
	else outcome.choices.flatMap(({ result }) => result.dayLogs).forEach(expectValidLog);
}

function assertForAll(contents, checkContent) {
	return fc.assert(fc.asyncProperty(fc.noBias(contents), checkContent), PROPERTY_OPTIONS);
}

describe.each(FILES)('%s', (fileName, bytes) => {
	it('gives a clear error or a valid preview when truncated', () =>
		assertForAll(generateTruncations(bytes), (content) =>
			expectErrorOrValidPreview(fileName, content),
		));

	it('gives a clear error or a valid preview when bytes change', () =>
		assertForAll(generateByteChanges(bytes), (content) =>
			expectErrorOrValidPreview(fileName, content),
		));

	it('leaves a stored log unchanged when its damaged preview is confirmed', async () => {
		const { store } = await createStore(createTestServices());
		store.dispatch(saveDayLogs([{ date: MANUAL_DATE, mood: 'calm' }]));
		const manualLog = selectDayLog(store.getState(), MANUAL_DATE);

		await assertForAll(
			fc.oneof(generateTruncations(bytes), generateByteChanges(bytes)),
			async (content) => {
				const { result, backup } = await readFile(fileName, content);
				if (result) await store.dispatch(importDayLogs(result.dayLogs));
				if (backup) await store.dispatch(restoreBackup(backup));

				expect(selectDayLog(store.getState(), MANUAL_DATE)).toBe(manualLog);
			},
		);
	});
});

it.each(JSON_FILE_NAMES)(
	'%s gives a clear error or a valid preview when a value changes type',
	(fileName) =>
		assertForAll(generateValueChanges(readFixture(fileName)), (content) =>
			expectErrorOrValidPreview(fileName, content),
		),
);
