import labels from '@/locales/en/dayLog.json';

import { parseDecimal } from '../../numbers';
import {
	NO_FIELDS,
	toNotesFields,
	toPeriodFields,
	toSleepFields,
	toSymptomFields,
	toTemperatureFields,
} from '../entries';
import { normalizeName } from '../names';

const EMPTY_CELL = /^([-–—?]*|#?n\/?a|null|nan)$/i;
const TRUE_CELL = /^(yes|y|true|x|1|✓|✔)$/i;
const FALSE_CELL = /^(no|n|false|none|0)$/i;
const DURATION_CELL = /^(\d\d?):([0-5]\d)(:00)?$/;

/** Maps each identifier, its English label and each synonym to the identifier. */
function buildVocabulary(labelsByIdentifier, synonyms = {}) {
	const names = Object.entries(labelsByIdentifier).flatMap(([identifier, label]) => [
		[normalizeName(identifier), identifier],
		[normalizeName(label), identifier],
	]);
	return new Map([...names, ...Object.entries(synonyms)]);
}

const VOCABULARIES = {
	flow: buildVocabulary(labels.flow, {
		verylight: 'light',
		moderate: 'medium',
		normal: 'medium',
		veryheavy: 'heavy',
	}),
	symptoms: buildVocabulary(labels.symptoms, {
		cramping: 'cramps',
		backpain: 'backache',
		bloated: 'bloating',
		sorebreasts: 'tenderBreasts',
		tired: 'fatigue',
	}),
	mood: buildVocabulary(labels.mood, { angry: 'irritable', moody: 'moodSwings' }),
	sex: buildVocabulary(labels.sex),
	discharge: buildVocabulary(labels.discharge),
	ovulationTest: buildVocabulary(labels.ovulationTest, { neg: 'negative', pos: 'positive' }),
	pregnancyTest: buildVocabulary(labels.pregnancyTest, { neg: 'negative', pos: 'positive' }),
};

const FIELDS_BY_FLOW_NUMBER = [
	NO_FIELDS,
	toPeriodFields('light'),
	toPeriodFields('medium'),
	toPeriodFields('heavy'),
];

function findIdentifier(fieldName, text) {
	return VOCABULARIES[fieldName].get(normalizeName(text));
}

function parseChoice(fieldName, text) {
	const identifier = findIdentifier(fieldName, text);
	if (identifier) return { [fieldName]: identifier };
	return FALSE_CELL.test(text) ? NO_FIELDS : undefined;
}

function parsePeriod(text) {
	if (FALSE_CELL.test(text)) return NO_FIELDS;
	if (TRUE_CELL.test(text)) return toPeriodFields();
	if (normalizeName(text) === 'spotting') return toSymptomFields('spotting');
	const flow = findIdentifier('flow', text);
	return flow ? toPeriodFields(flow) : FIELDS_BY_FLOW_NUMBER[parseDecimal(text)];
}

function parseSymptoms(text) {
	if (FALSE_CELL.test(text)) return NO_FIELDS;
	const names = text.split(/[,;|\n]/);
	return { symptoms: names.map((name) => findIdentifier('symptoms', name) ?? name.trim()) };
}

function parseSex(text) {
	if (FALSE_CELL.test(text)) return { sex: 'none' };
	return TRUE_CELL.test(text) ? { sex: 'unknown' } : parseChoice('sex', text);
}

function parseExercise(text) {
	const minutes = parseDecimal(text.replace(/min(ute)?s?$/i, ''));
	return Number.isNaN(minutes) ? undefined : { exerciseMin: Math.round(minutes) };
}

function parseSleep(text) {
	const duration = DURATION_CELL.exec(text);
	if (duration) return toSleepFields(Number(duration[1]) * 60 + Number(duration[2]));
	const sleepHours = parseDecimal(text.replace(/(h|hrs?|hours?)$/i, ''));
	return Number.isNaN(sleepHours) ? undefined : { sleepHours };
}

const CELL_PARSERS = {
	isPeriod: parsePeriod,
	// In a flow column, 1 means light rather than true.
	flow: (text) => FIELDS_BY_FLOW_NUMBER[parseDecimal(text)] ?? parsePeriod(text),
	symptoms: parseSymptoms,
	mood: (text) => parseChoice('mood', text),
	sex: parseSex,
	exerciseMin: parseExercise,
	sleepHours: parseSleep,
	// NFKC turns the ordinal sign º, often typed for °, into the letter o.
	bbtC: (text) => toTemperatureFields(text.replace(/(°|o|deg)? ?[cf]?$/i, '')),
	discharge: (text) => parseChoice('discharge', text),
	ovulationTest: (text) => parseChoice('ovulationTest', text),
	pregnancyTest: (text) => parseChoice('pregnancyTest', text),
};

/**
 * @param {string} text
 * @returns {boolean} Whether `text` is blank or a placeholder such as N/A.
 */
export function isEmptyCell(text) {
	return EMPTY_CELL.test(text);
}

/**
 * @param {string} text
 * @returns {boolean | undefined} False for an empty cell, and undefined if `text` cannot be read.
 */
export function parseBooleanCell(text) {
	if (TRUE_CELL.test(text)) return true;
	return isEmptyCell(text) || FALSE_CELL.test(text) ? false : undefined;
}

/**
 * @param {string} fieldName The day log field that the cell's column holds.
 * @param {string} text
 * @returns {import('../entries').DayLogFields | undefined} Undefined if `text` cannot be read.
 */
export function parseValueCell(fieldName, text) {
	if (isEmptyCell(text)) return NO_FIELDS;
	if (fieldName === 'notes') return toNotesFields(text);
	// NFKC replaces full-width digits, no-break spaces and ℃.
	return CELL_PARSERS[fieldName](text.normalize('NFKC'));
}
