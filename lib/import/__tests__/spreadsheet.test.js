import { buildImportedLogs, createFileInput } from '@/test/importFixtures';

import { parseImportFile } from '../parseImportFile';

function parseCsv(text, dateOrder) {
	return parseImportFile({ ...createFileInput('periods.csv', text), dateOrder });
}

async function listImportedDates(text, dateOrder) {
	const { dayLogs } = await parseCsv(text, dateOrder);
	return dayLogs.map(({ date }) => date);
}

describe('a sheet as people save it', () => {
	const expected = {
		format: 'spreadsheet',
		dayLogs: buildImportedLogs({
			'2026-03-01': { isPeriod: true, flow: 'heavy', bbtC: 36.5 },
			'2026-03-14': { bbtC: 37 },
		}),
		skippedRows: [],
	};

	it.each([
		['nothing unusual', 'date,flow,bbt\n2026-03-01,heavy,36.5\n2026-03-14,,37\n'],
		['a BOM', '\ufeffdate,flow,bbt\n2026-03-01,heavy,36.5\n2026-03-14,,37'],
		['CRLF', 'date,flow,bbt\r\n2026-03-01,heavy,36.5\r\n2026-03-14,,37\r\n'],
		['mixed line endings', 'date,flow,bbt\r\n2026-03-01,heavy,36.5\n2026-03-14,,37\r'],
		['semicolons and decimal commas', 'date;flow;bbt\n2026-03-01;heavy;36,5\n2026-03-14;;37,0'],
		['tabs', 'date\tflow\tbbt\n2026-03-01\theavy\t36.5\n2026-03-14\t\t37'],
		['another header case', ' DATE , Flow ,BBT\n2026-03-01, Heavy ,36.5\n2026-03-14,,37'],
		['other headers', 'Start_Date,Bleeding,Temperature\n2026-03-01,3,36.5\n2026-03-14,0,37'],
		[
			'a title',
			'My cycle, 2026\nDate;June\n\ndate;flow;bbt\n2026-03-01;heavy;36.5\n2026-03-14;;37',
		],
		['empty rows', 'date,flow,bbt\n\n2026-03-01,heavy,36.5\n,,\n \n2026-03-14,,37\n,,\n'],
		['empty columns', ',date,flow,bbt,\n,2026-03-01,heavy,36.5,\n,2026-03-14,,37,,'],
		['a repeated header', 'date,flow,bbt\n2026-03-01,heavy,36.5\ndate,flow,bbt\n2026-03-14,,37'],
		['placeholders', 'date,flow,bbt,mood\n2026-03-01,heavy,36.5,-\n2026-03-14,N/A,37,'],
		['°F', 'date,flow,Temp (°F)\n2026-03-01,heavy,97.7\n2026-03-14,,98.6 °F'],
		[
			'full-width characters',
			'date,flow,bbt\n2026-03-01,ｈｅａｖｙ,３６.５\n２０２６-03-14,,37\u00a0℃',
		],
		['newest first', 'date,flow,bbt\n2026-03-14,,37\n2026-03-01,heavy,36.5'],
		[
			'several of these',
			'\ufeffLog;;\r\n\r\nDATE;Flow;BBT\r\n01.03.2026;Heavy;97,7\r\n;;\r\n14.03.2026;;98,6\r\n',
		],
	])('gives the same records with %s', async (_, text) => {
		expect(await parseCsv(text)).toEqual(expected);
	});
});

describe('dates', () => {
	it.each([
		'2026/3/14',
		'20260314',
		'2026-03-14T23:30:00Z',
		'2026-03-14 00:00:00',
		'3/14/2026',
		'3/14/26 7:30 PM',
		'14/03/2026',
		'14.3.26',
		'14-Mar-26',
		'14 March 2026',
		'Mar. 14, 2026',
		'Saturday, March 14th, 2026',
		'46095',
	])('reads %s', async (dateText) => {
		expect(await listImportedDates(`Period start\n"${dateText}"`)).toEqual(['2026-03-14']);
	});

	it.each([
		['day first', '03/04/2026\n25/04/2026', ['2026-04-03', '2026-04-25']],
		['month first', '03/04/2026\n04/25/2026', ['2026-03-04', '2026-04-25']],
	])('infers %s from another row', async (_, rows, expected) => {
		expect(await listImportedDates(`Period start\n${rows}`)).toEqual(expected);
	});

	it.each([
		['both orders fit', '03/04/2026\n04/05/2026'],
		['only one order avoids future dates', '03/04/2026\n04/12/2026'],
		['rows disagree', '03/04/2026\n25/04/2026\n05/25/2026'],
	])('asks for the order when %s', async (_, rows) => {
		await expect(parseCsv(`Period start\n${rows}`)).rejects.toMatchObject({
			code: 'ambiguous_date_order',
			details: { value: '03/04/2026', dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
		});
	});

	it.each([
		['dayFirst', '2026-04-03'],
		['monthFirst', '2026-03-04'],
	])('follows the answer %s', async (dateOrder, expected) => {
		expect(await listImportedDates('Period start\n03/04/2026', dateOrder)).toEqual([expected]);
	});

	it('does not ask when both orders give the same date', async () => {
		expect(await listImportedDates('Period start\n03/03/2026')).toEqual(['2026-03-03']);
	});
});

describe('skipped rows', () => {
	it.each([
		['2026-02-30,heavy,36.5', 'invalidDate', '2026-02-30'],
		['1926-03-02,heavy,', 'invalidDate', '1926-03-02'],
		['March 2,heavy,', 'invalidDate', 'March 2'],
		['2026-06-16,heavy,36.5', 'futureDate', '2026-06-16'],
		['2026-03-02,constructor,', 'unknownValue', 'flow: constructor'],
		['2026-03-02,4,', 'unknownValue', 'flow: 4'],
		['2026-03-02,,40', 'outOfRange', 'bbt: 40'],
		['2026-03-02,,36,6', 'extraCells', '2026-03-02,,36,6'],
	])('reports %s as %s', async (rowText, reason, value) => {
		const result = await parseCsv(`date,flow,bbt\n2026-03-01,heavy,\n${rowText}`);

		expect(result).toMatchObject({
			dayLogs: [{ date: '2026-03-01' }],
			skippedRows: [{ reason, value, row: 3 }],
		});
	});

	it('keeps the other values of a row with one invalid value', async () => {
		const { dayLogs } = await parseCsv('date,flow,bbt\n2026-03-01,heavy,40');

		expect(dayLogs).toMatchObject([{ flow: 'heavy', bbtC: null }]);
	});

	it('reports a column that it does not read', async () => {
		const { skippedRows } = await parseCsv('date,flow,Weight\n2026-03-01,heavy,60');

		expect(skippedRows).toEqual([{ reason: 'unknownColumn', value: 'Weight' }]);
	});

	it.each(['2026-02-27', '2062-03-05', 'ongoing'])(
		'keeps only the start of a period that ends %s',
		async (endText) => {
			const result = await parseCsv(`start,end\n2026-03-01,${endText}`);

			expect(result).toMatchObject({
				dayLogs: [{ date: '2026-03-01' }],
				skippedRows: [{ reason: 'invalidRange', row: 2 }],
			});
		},
	);

	it('reports a note that it cuts to the limit', async () => {
		const result = await parseCsv(`date,note\n2026-03-01,${'a'.repeat(999)}🙂`);

		expect(result).toMatchObject({
			dayLogs: [{ notes: 'a'.repeat(999) }],
			skippedRows: [{ reason: 'truncatedText', row: 2 }],
		});
	});
});

it('applies the flow of a period row to each of its days', async () => {
	const { dayLogs } = await parseCsv('start,end,flow\n2026-03-01,2026-03-02,light');

	expect(dayLogs.map(({ flow }) => flow)).toEqual(['light', 'light']);
});

it('removes NUL characters, which the server refuses', async () => {
	const { dayLogs } = await parseCsv('date,note\n2026-03-01,a\0b');

	expect(dayLogs[0].notes).toBe('ab');
});

it('names the row of an unclosed quote', async () => {
	const text = 'date,flow,note\n2026-03-01,heavy,\n2026-03-02,heavy,"ouch\n2026-03-03,light,';

	await expect(parseCsv(text)).rejects.toMatchObject({
		code: 'invalid_quotes',
		details: { row: 3 },
	});
});
