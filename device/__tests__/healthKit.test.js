import {
	isHealthDataAvailable,
	queryCategorySamplesWithAnchor,
	queryQuantitySamplesWithAnchor,
	requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { isRunningInExpoGo } from 'expo';

import { readHealthStore } from '@/lib/import/readSources';
import { buildImportedLogs, createReadOptions } from '@/test/importFixtures';

import { healthKit } from '../healthKit';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
	isHealthDataAvailable: jest.fn(() => true),
	requestAuthorization: jest.fn(async () => true),
	queryCategorySamplesWithAnchor: jest.fn(),
	queryQuantitySamplesWithAnchor: jest.fn(),
}));

function createSample(fields, timestamp = '2026-03-01T20:00Z') {
	return { startDate: new Date(timestamp), endDate: new Date(timestamp), metadata: {}, ...fields };
}

/** Serves `pages` for one type, with the page index as the anchor. */
function mockPages(typeName, pages) {
	async function queryPage(type, { anchor = '0' }) {
		const page = type.endsWith(typeName) ? pages[anchor] : undefined;
		return { samples: [], deletedSamples: [], newAnchor: String(Number(anchor) + 1), ...page };
	}
	queryCategorySamplesWithAnchor.mockImplementation(queryPage);
	queryQuantitySamplesWithAnchor.mockImplementation(queryPage);
}

async function readDayLogs() {
	const { result } = await readHealthStore(healthKit, createReadOptions());
	return result.dayLogs;
}

it.each([
	['MenstrualFlow', { value: 1 }, { isPeriod: true }],
	['MenstrualFlow', { value: 2 }, { isPeriod: true, flow: 'light' }],
	['MenstrualFlow', { value: 3 }, { isPeriod: true, flow: 'medium' }],
	['MenstrualFlow', { value: 4 }, { isPeriod: true, flow: 'heavy' }],
	['IntermenstrualBleeding', { value: 0 }, { symptoms: ['spotting'] }],
	['BasalBodyTemperature', { quantity: 36.44444 }, { bbtC: 36.444 }],
	['CervicalMucusQuality', { value: 1 }, { discharge: 'dry' }],
	['CervicalMucusQuality', { value: 2 }, { discharge: 'sticky' }],
	['CervicalMucusQuality', { value: 3 }, { discharge: 'creamy' }],
	['CervicalMucusQuality', { value: 4 }, { discharge: 'watery' }],
	['CervicalMucusQuality', { value: 5 }, { discharge: 'eggwhite' }],
	['OvulationTestResult', { value: 1 }, { ovulationTest: 'negative' }],
	['OvulationTestResult', { value: 2 }, { ovulationTest: 'positive' }],
	['SexualActivity', { metadata: { HKSexualActivityProtectionUsed: true } }, { sex: 'protected' }],
	[
		'SexualActivity',
		{ metadata: { HKSexualActivityProtectionUsed: false } },
		{ sex: 'unprotected' },
	],
	['SexualActivity', {}, { sex: 'unknown' }],
])('maps %s %j to %j', async (typeName, fields, expected) => {
	mockPages(typeName, [{ samples: [createSample(fields)] }]);

	expect(await readDayLogs()).toEqual(buildImportedLogs({ '2026-03-01': expected }));
});

it.each([
	['MenstrualFlow', 5],
	['OvulationTestResult', 3],
	['OvulationTestResult', 4],
])('logs nothing for %s %i', async (typeName, value) => {
	mockPages(typeName, [{ samples: [createSample({ value })] }]);

	await expect(readDayLogs()).rejects.toMatchObject({ code: 'health_empty' });
});

it('follows the anchor past a page of deleted samples', async () => {
	mockPages('MenstrualFlow', [
		{ samples: [createSample({ value: 2 }, '2016-03-01T20:00Z')] },
		{ deletedSamples: [{ uuid: 'deleted' }] },
		{ samples: [createSample({ value: 2 })] },
	]);

	expect(await readDayLogs()).toMatchObject([{ date: '2016-03-01' }, { date: '2026-03-01' }]);
});

it('logs each day of a flow sample that spans several', async () => {
	mockPages('MenstrualFlow', [
		{ samples: [createSample({ value: 1, endDate: new Date('2026-03-03T20:00Z') })] },
	]);

	expect(await readDayLogs()).toHaveLength(3);
});

it.each([
	['Asia/Tokyo', '2026-03-02'],
	['Not/AZone', '2026-03-01'],
	[undefined, '2026-03-01'],
])('dates a sample with the time zone %s on %s', async (HKTimeZone, expected) => {
	mockPages('MenstrualFlow', [
		{ samples: [createSample({ value: 1, metadata: { HKTimeZone } }, '2026-03-02T03:00Z')] },
	]);

	expect(await readDayLogs()).toMatchObject([{ date: expected }]);
});

it('keeps the earliest temperature of a day', async () => {
	const samples = [
		createSample({ quantity: 37 }),
		createSample({ quantity: 36.4 }, '2026-03-01T14:00Z'),
	];
	mockPages('BasalBodyTemperature', [{ samples }]);

	expect(await readDayLogs()).toMatchObject([{ bbtC: 36.4 }]);
});

it('asks only for read access', async () => {
	mockPages('MenstrualFlow', [{ samples: [createSample({ value: 1 })] }]);

	await readDayLogs();

	expect(requestAuthorization).toHaveBeenCalledWith({ toRead: expect.any(Array) });
});

it.each([
	['without HealthKit', () => isHealthDataAvailable.mockReturnValueOnce(false)],
	['in Expo Go', () => isRunningInExpoGo.mockReturnValueOnce(true)],
])('is unavailable %s', async (_, mockEnvironment) => {
	mockEnvironment();

	await expect(readDayLogs()).rejects.toMatchObject({ code: 'health_unavailable' });
});
