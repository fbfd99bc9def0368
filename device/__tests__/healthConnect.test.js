import { getSdkStatus, readRecords, requestPermission } from 'react-native-health-connect';

import { readHealthStore } from '@/lib/import/readSources';
import { buildImportedLogs, createReadOptions } from '@/test/importFixtures';

import { healthConnect } from '../healthConnect';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('react-native-health-connect', () => ({
	SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
	getSdkStatus: jest.fn(async () => 3),
	initialize: async () => true,
	requestPermission: jest.fn(async (permissions) =>
		permissions.filter(({ recordType }) => recordType !== 'ReadHealthDataHistory'),
	),
	readRecords: jest.fn(),
}));

function createRecord(fields) {
	return { time: '2026-03-01T20:00:00Z', zoneOffset: null, ...fields };
}

/** Serves `pages` for one type, with the page index as the token. */
function mockPages(recordType, pages, lastPageToken = null) {
	readRecords.mockImplementation(async (type, { pageToken = '0' }) => {
		if (type !== recordType) return { records: [], pageToken: lastPageToken };
		const nextIndex = Number(pageToken) + 1;
		return {
			records: pages[pageToken],
			pageToken: nextIndex < pages.length ? String(nextIndex) : lastPageToken,
		};
	});
}

async function readDayLogs() {
	const { result } = await readHealthStore(healthConnect, createReadOptions());
	return result.dayLogs;
}

it.each([
	['MenstruationFlow', { flow: 0 }, { isPeriod: true }],
	['MenstruationFlow', { flow: 1 }, { isPeriod: true, flow: 'light' }],
	['MenstruationFlow', { flow: 2 }, { isPeriod: true, flow: 'medium' }],
	['MenstruationFlow', { flow: 3 }, { isPeriod: true, flow: 'heavy' }],
	['IntermenstrualBleeding', {}, { symptoms: ['spotting'] }],
	['BasalBodyTemperature', { temperature: { inCelsius: 36.44444 } }, { bbtC: 36.444 }],
	['CervicalMucus', { appearance: 4 }, { discharge: 'watery' }],
	['CervicalMucus', { appearance: 5 }, { discharge: 'eggwhite' }],
	['OvulationTest', { result: 1 }, { ovulationTest: 'peak' }],
	['OvulationTest', { result: 3 }, { ovulationTest: 'negative' }],
	['SexualActivity', { protectionUsed: 0 }, { sex: 'unknown' }],
	['SexualActivity', { protectionUsed: 1 }, { sex: 'protected' }],
	['SexualActivity', { protectionUsed: 2 }, { sex: 'unprotected' }],
])('maps %s %j to %j', async (recordType, fields, expected) => {
	mockPages(recordType, [[createRecord(fields)]]);

	expect(await readDayLogs()).toEqual(buildImportedLogs({ '2026-03-01': expected }));
});

it.each([
	['CervicalMucus', { appearance: 6 }],
	['OvulationTest', { result: 0 }],
	['OvulationTest', { result: 2 }],
])('logs nothing for %s %j', async (recordType, fields) => {
	mockPages(recordType, [[createRecord(fields)]]);

	await expect(readDayLogs()).rejects.toMatchObject({ code: 'health_empty' });
});

it.each([null, ''])('reads pages until the token is %j', async (lastPageToken) => {
	const pages = [
		[createRecord({ flow: 1, time: '2016-03-01T20:00:00Z' })],
		[createRecord({ flow: 1 })],
	];
	mockPages('MenstruationFlow', pages, lastPageToken);

	expect(await readDayLogs()).toMatchObject([{ date: '2016-03-01' }, { date: '2026-03-01' }]);
});

it('logs each day of a period', async () => {
	mockPages('MenstruationPeriod', [
		[{ startTime: '2026-03-01T08:00:00Z', endTime: '2026-03-03T07:59:59Z' }],
	]);

	expect(await readDayLogs()).toEqual(
		buildImportedLogs({ '2026-03-01': { isPeriod: true }, '2026-03-02': { isPeriod: true } }),
	);
});

it.each([
	[{ totalSeconds: 32_400 }, '2026-03-02'],
	[{ totalSeconds: 0 }, '2026-03-02'],
	[null, '2026-03-01'],
])('dates a record with the offset %j on %s', async (zoneOffset, expected) => {
	mockPages('MenstruationFlow', [
		[createRecord({ flow: 1, time: '2026-03-02T03:00:00Z', zoneOffset })],
	]);

	expect(await readDayLogs()).toMatchObject([{ date: expected }]);
});

it('asks to read the whole history', async () => {
	mockPages('MenstruationFlow', [[createRecord({ flow: 1 })]]);

	await readDayLogs();

	expect(requestPermission.mock.lastCall[0]).toContainEqual({
		accessType: 'read',
		recordType: 'ReadHealthDataHistory',
	});
});

it('reads only the granted types', async () => {
	requestPermission.mockResolvedValueOnce([{ accessType: 'read', recordType: 'MenstruationFlow' }]);
	mockPages('MenstruationFlow', [[createRecord({ flow: 1 })]]);

	await readDayLogs();

	expect(readRecords.mock.calls.map(([recordType]) => recordType)).toEqual(['MenstruationFlow']);
});

it('reports a refused permission', async () => {
	requestPermission.mockResolvedValueOnce([]);

	await expect(readDayLogs()).rejects.toMatchObject({ code: 'health_denied' });
});

it.each([1, 2])('is unavailable with the SDK status %i', async (status) => {
	getSdkStatus.mockResolvedValueOnce(status);

	await expect(readDayLogs()).rejects.toMatchObject({ code: 'health_unavailable' });
});
