import Papa from 'papaparse';

import { createFileInput } from '@/test/importFixtures';

import { createDayLog } from '../../dayLogs';
import { parseImportFile } from '../../import/parseImportFile';
import { buildDayLogCsv } from '../buildDayLogCsv';

const FORMULAS = ['=1+1', '+1', '-1+1', '@SUM(A1)', '=A1\nsecond line', '＝1+1'];

function exportRow(fields) {
	const csv = buildDayLogCsv([createDayLog({ date: '2026-03-01', ...fields })]);
	return Papa.parse(csv, { header: true, delimiter: ',' }).data[0];
}

async function exportAndImport(dayLogs) {
	const result = await parseImportFile(createFileInput('logs.csv', buildDayLogCsv(dayLogs)));
	return result.dayLogs;
}

it.each([...FORMULAS, '\t=1+1', ' =1+1'])('exports the note %j as text', (notes) => {
	expect(exportRow({ notes }).notes).toBe(`'${notes}`);
});

it('exports a custom symptom as text', () => {
	expect(exportRow({ symptoms: ['=1+1'] }).symptoms).toBe("'=1+1");
});

it('starts with a BOM', () => {
	expect(buildDayLogCsv([]).startsWith('\ufeffdate,period,flow,')).toBe(true);
});

it('imports every exported field unchanged', async () => {
	const { dayLogs } = await parseImportFile(createFileInput('sorrel-logs.csv'));

	expect(await exportAndImport(dayLogs)).toEqual(dayLogs);
});

it.each([...FORMULAS, "'tis fine", 'a "b", c; d', 'N/A', '???', 'Café 🙂'])(
	'imports the exported text %j unchanged',
	async (text) => {
		const dayLog = createDayLog({
			date: '2026-03-01',
			notes: text,
			symptoms: [text, 'cramps'],
			source: 'import',
		});

		expect(await exportAndImport([dayLog])).toEqual([dayLog]);
	},
);
