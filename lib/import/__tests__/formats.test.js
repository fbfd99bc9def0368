import { buildImportedLogs, createFileInput, readFixture } from '@/test/importFixtures';

import { parseImportFile } from '../parseImportFile';

const PERIOD = { isPeriod: true };

const FIXTURES = [
	{
		fileName: 'apple-health.xml',
		format: 'appleHealth',
		fieldsByDate: {
			'2026-03-01': { ...PERIOD, symptoms: ['cramps'] },
			'2026-03-02': { ...PERIOD, flow: 'heavy' },
			'2026-03-03': { ...PERIOD, mood: 'moodSwings' },
			'2026-03-14': {
				bbtC: 36.5,
				discharge: 'eggwhite',
				ovulationTest: 'positive',
				sex: 'protected',
			},
			'2026-03-15': { symptoms: ['spotting'], sex: 'unknown' },
			'2026-03-16': { sex: 'unprotected' },
		},
		skippedRows: [
			{ reason: 'futureDate', value: '2026-06-20' },
			{ reason: 'unknownValue', value: 'OvulationTestResult: EstrogenSurge' },
		],
	},
	{
		fileName: 'clue-measurements.json',
		format: 'clue',
		fieldsByDate: {
			'2026-03-01': { ...PERIOD, flow: 'heavy', symptoms: ['cramps', 'backache'] },
			'2026-03-02': { ...PERIOD, flow: 'light', mood: 'irritable', symptoms: ['fatigue'] },
			'2026-03-14': {
				bbtC: 36.45,
				discharge: 'eggwhite',
				ovulationTest: 'positive',
				sex: 'protected',
			},
			'2026-03-15': { symptoms: ['spotting'], sleepHours: 7.5, notes: 'Café with Noor' },
		},
		skippedRows: [{ reason: 'unknownValue', value: 'sex_life: masturbation' }],
	},
	{
		fileName: 'clue.cluedata',
		format: 'clueLegacy',
		fieldsByDate: {
			'2021-01-01': { ...PERIOD, flow: 'heavy', symptoms: ['cramps', 'tenderBreasts'] },
			'2021-01-02': { symptoms: ['spotting', 'headache'] },
			'2021-01-14': { ovulationTest: 'positive' },
		},
		skippedRows: [{ reason: 'unknownValue', value: 'hair: oily' }],
	},
	{
		fileName: 'flo.json',
		format: 'flo',
		fieldsByDate: {
			'2026-03-01': { ...PERIOD, symptoms: ['cramps'] },
			'2026-03-02': { ...PERIOD, mood: 'moodSwings' },
			'2026-03-14': {
				bbtC: 36.6,
				sleepHours: 8,
				discharge: 'eggwhite',
				ovulationTest: 'positive',
				sex: 'unprotected',
				notes: 'Long run',
			},
			'2026-03-15': { symptoms: ['spotting'] },
			'2026-03-29': PERIOD,
			'2026-06-15': PERIOD,
		},
		skippedRows: [{ reason: 'futureDate', value: '2026-06-16' }],
	},
	{
		fileName: 'drip.csv',
		format: 'drip',
		fieldsByDate: {
			'2026-03-01': {
				...PERIOD,
				flow: 'heavy',
				symptoms: ['cramps', 'fatigue'],
				notes: 'Tea, then bed.\nBetter by noon',
			},
			'2026-03-02': { ...PERIOD, flow: 'light', mood: 'calm', notes: 'A "quiet" day' },
			'2026-03-03': { symptoms: ['spotting'] },
			'2026-03-14': { bbtC: 36.45, discharge: 'eggwhite', sex: 'protected' },
			'2026-03-15': { discharge: 'dry', sex: 'unprotected' },
			'2026-03-16': { sex: 'unknown' },
		},
		skippedRows: [],
	},
	{
		fileName: 'spreadsheet-days.csv',
		format: 'spreadsheet',
		fieldsByDate: {
			'2026-03-01': {
				...PERIOD,
				flow: 'heavy',
				bbtC: 36.5,
				mood: 'sad',
				symptoms: ['cramps', 'backache'],
				sleepHours: 7.5,
				notes: 'Stayed home, café later',
			},
			'2026-03-02': { ...PERIOD, flow: 'light', bbtC: 36.4, symptoms: ['headache'], sleepHours: 8 },
			'2026-03-03': { bbtC: 36.6, mood: 'calm' },
			'2026-03-14': {
				bbtC: 36.8,
				symptoms: ['spotting', 'Itchy skin'],
				sleepHours: 6.25,
				notes: 'Felt fine',
			},
		},
		skippedRows: [],
	},
	{
		fileName: 'spreadsheet-periods.csv',
		format: 'spreadsheet',
		fieldsByDate: {
			'2026-03-02': PERIOD,
			'2026-03-03': PERIOD,
			'2026-03-04': PERIOD,
			'2026-04-03': PERIOD,
			'2026-04-04': PERIOD,
			'2026-04-05': PERIOD,
			'2026-05-05': PERIOD,
			'2026-05-06': PERIOD,
		},
		skippedRows: [],
	},
	{
		fileName: 'spreadsheet-cycles.csv',
		format: 'spreadsheet',
		fieldsByDate: {
			'2026-03-01': PERIOD,
			'2026-03-02': PERIOD,
			'2026-03-29': PERIOD,
			'2026-03-30': PERIOD,
			'2026-03-31': PERIOD,
		},
		skippedRows: [],
	},
	{
		fileName: 'sorrel-logs.csv',
		format: 'sorrelCsv',
		fieldsByDate: {
			'2026-03-01': {
				...PERIOD,
				flow: 'heavy',
				symptoms: ['cramps', 'Sore hips, knees'],
				mood: 'moodSwings',
				sex: 'none',
				exerciseMin: 0,
				sleepHours: 7.5,
				bbtC: 36.444,
				discharge: 'sticky',
				ovulationTest: 'negative',
				pregnancyTest: 'negative',
				notes: '=1+1',
			},
			'2026-03-02': PERIOD,
			'2026-03-14': {
				sex: 'unknown',
				exerciseMin: 45,
				discharge: 'eggwhite',
				ovulationTest: 'peak',
			},
		},
		skippedRows: [],
	},
];

describe.each(FIXTURES)('$fileName', ({ fileName, format, fieldsByDate, skippedRows }) => {
	const expected = { format, dayLogs: buildImportedLogs(fieldsByDate), skippedRows };

	it('gives the expected records', async () => {
		expect(await parseImportFile(createFileInput(fileName))).toEqual(expected);
	});

	it.each([1, 7, 333])('gives the same records in chunks of %i bytes', async (chunkSize) => {
		expect(await parseImportFile(createFileInput(fileName, undefined, chunkSize))).toEqual(
			expected,
		);
	});
});

it.each([
	['clue-measurements.json', '"very_heavy"', '"Very heavy"'],
	['clue-measurements.json', '36.45', '"36.45"'],
	['apple-health.xml', /<Record type/g, '<Record\n  device="iPhone" type'],
	['apple-health.xml', /"/g, "'"],
	['flo.json', '"Eggwhite"', '"EggWhite"'],
	['drip.csv', '2026-03-14', '3/14/2026'],
])('reads %s the same with %s spelled %s', async (fileName, text, otherSpelling) => {
	const expected = await parseImportFile(createFileInput(fileName));
	const content = readFixture(fileName).replace(text, otherSpelling);

	expect(await parseImportFile(createFileInput(fileName, content))).toEqual(expected);
});

it('reports a drip checkbox that it cannot read', async () => {
	const content = 'date,bleeding.value,pain.cramps\n2026-03-01,3,WAHR';

	const { skippedRows } = await parseImportFile(createFileInput('drip.csv', content));

	expect(skippedRows).toEqual([{ reason: 'unknownValue', value: 'pain.cramps: WAHR', row: 2 }]);
});
