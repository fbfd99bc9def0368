import { parseDecimal } from '../../numbers';
import { NO_FIELDS, toPeriodFields, toSymptomFields } from '../entries';
import { normalizeName } from '../names';
import { findColumnIndexes, getDateIndex } from '../table/columns';
import { createDateParser } from '../table/dateCells';
import { isEmptyCell, parseBooleanCell, parseValueCell } from '../table/valueCells';

// Column names are normalized: `bleedingvalue` is drip's `bleeding.value`. Arrays are indexed by
// drip's numeric value.
const BLEEDING_FIELDS = [
	toSymptomFields('spotting'),
	toPeriodFields('light'),
	toPeriodFields('medium'),
	toPeriodFields('heavy'),
];
const FEELING_FIELDS = [
	{ discharge: 'dry' },
	NO_FIELDS,
	{ discharge: 'watery' },
	{ discharge: 'eggwhite' },
];
const TEXTURE_FIELDS = [NO_FIELDS, { discharge: 'creamy' }, { discharge: 'eggwhite' }];

// drip also doubles quotes in unquoted fields, where a CSV parser leaves them doubled.
function parseNote(text) {
	const wasQuoted = /[,\n]/.test(text);
	return { notes: wasQuoted ? text : text.replaceAll('""', '"') };
}

const VALUE_COLUMNS = [
	{
		name: 'bleedingvalue',
		excludedBy: 'bleedingexclude',
		parse: (text) => BLEEDING_FIELDS[parseDecimal(text)],
	},
	{
		name: 'temperaturevalue',
		excludedBy: 'temperatureexclude',
		parse: (text) => parseValueCell('bbtC', text),
	},
	{
		name: 'mucusfeeling',
		excludedBy: 'mucusexclude',
		parse: (text) => FEELING_FIELDS[parseDecimal(text)],
	},
	{
		name: 'mucustexture',
		excludedBy: 'mucusexclude',
		parse: (text) => TEXTURE_FIELDS[parseDecimal(text)],
	},
	{ name: 'notevalue', parse: parseNote },
];

const BOOLEAN_COLUMNS = Object.entries({
	paincramps: toSymptomFields('cramps'),
	painovulationpain: toSymptomFields('ovulationPain'),
	painheadache: toSymptomFields('headache'),
	painbackache: toSymptomFields('backache'),
	painnausea: toSymptomFields('nausea'),
	paintenderbreasts: toSymptomFields('tenderBreasts'),
	painmigraine: toSymptomFields('migraine'),
	moodhappy: { mood: 'happy' },
	moodsad: { mood: 'sad' },
	moodstressed: { mood: 'stressed' },
	moodbalanced: { mood: 'calm' },
	moodfine: { mood: 'calm' },
	moodanxious: { mood: 'anxious' },
	moodenergetic: { mood: 'energetic' },
	moodfatigue: toSymptomFields('fatigue'),
	moodangry: { mood: 'irritable' },
});

const CONTRACEPTIVES = ['condom', 'pill', 'iud', 'patch', 'ring', 'implant', 'diaphragm'];

function mapSex(isChecked) {
	if (!isChecked('sexpartner')) return NO_FIELDS;
	if (CONTRACEPTIVES.some((name) => isChecked(`sex${name}`))) return { sex: 'protected' };
	// `sex.none` means no contraceptive.
	return { sex: isChecked('sexnone') ? 'unprotected' : 'unknown' };
}

/**
 * @param {import('../table/readTable').Table} table
 * @returns {boolean}
 */
export function isDripExport({ headers }) {
	return headers.map(normalizeName).includes('bleedingvalue');
}

/** @type {typeof import('./spreadsheet').parseSpreadsheet} */
export function parseDrip({ headers, rows, skippedRows }, dateOptions) {
	const indexesByName = new Map(headers.map((header, index) => [normalizeName(header), index]));
	const dateIndex = getDateIndex(findColumnIndexes(headers));
	const parseDate = createDateParser(
		rows.map(({ cells }) => cells[dateIndex]),
		dateOptions,
	);

	function mapRow({ row, cells }) {
		const date = parseDate(cells[dateIndex]);
		const getCell = (name) => cells[indexesByName.get(name)] ?? '';
		const isChecked = (name) => parseBooleanCell(getCell(name)) === true;

		const entries = [];
		function addEntry(name, fields) {
			const label = `${headers[indexesByName.get(name)]}: ${getCell(name)}`;
			entries.push({ row, date, fields, label });
		}

		for (const { name, excludedBy, parse } of VALUE_COLUMNS) {
			if (!isEmptyCell(getCell(name)) && !isChecked(excludedBy))
				addEntry(name, parse(getCell(name)));
		}
		for (const [name, fields] of BOOLEAN_COLUMNS) {
			const value = parseBooleanCell(getCell(name));
			if (value !== false) addEntry(name, value ? fields : undefined);
		}
		addEntry('sexpartner', mapSex(isChecked));
		return entries;
	}

	return { entries: rows.flatMap(mapRow), skippedRows };
}
