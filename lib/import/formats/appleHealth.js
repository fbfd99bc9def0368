import { SaxesParser } from 'saxes';

import {
	getDatePart,
	NO_FIELDS,
	toPeriodFields,
	toSymptomFields,
	toTemperatureFields,
} from '../entries';
import { filterHealthRecords } from '../filterHealthRecords';
import { ImportError } from '../ImportError';
import { findByName } from '../names';
import { decodeChunks } from '../readText';

// Keyed by type name, then by the value without its prefix.
const FIELDS_BY_VALUE = {
	MenstrualFlow: {
		Unspecified: toPeriodFields(),
		Light: toPeriodFields('light'),
		Medium: toPeriodFields('medium'),
		Heavy: toPeriodFields('heavy'),
		None: NO_FIELDS,
	},
	CervicalMucusQuality: {
		Dry: { discharge: 'dry' },
		Sticky: { discharge: 'sticky' },
		Creamy: { discharge: 'creamy' },
		Watery: { discharge: 'watery' },
		EggWhite: { discharge: 'eggwhite' },
	},
	// EstrogenSurge is absent: it precedes the LH surge, and would place ovulation too early.
	OvulationTestResult: {
		Negative: { ovulationTest: 'negative' },
		Positive: { ovulationTest: 'positive' },
		LuteinizingHormoneSurge: { ovulationTest: 'positive' },
	},
	PregnancyTestResult: {
		Negative: { pregnancyTest: 'negative' },
		Positive: { pregnancyTest: 'positive' },
	},
};

// These types apply unless their value ends in NotPresent.
const FIELDS_BY_TYPE = {
	IntermenstrualBleeding: toSymptomFields('spotting'),
	AbdominalCramps: toSymptomFields('cramps'),
	Acne: toSymptomFields('acne'),
	Bloating: toSymptomFields('bloating'),
	BreastPain: toSymptomFields('tenderBreasts'),
	Constipation: toSymptomFields('constipation'),
	Diarrhea: toSymptomFields('diarrhea'),
	Dizziness: toSymptomFields('dizziness'),
	Fatigue: toSymptomFields('fatigue'),
	Headache: toSymptomFields('headache'),
	HotFlashes: toSymptomFields('hotFlashes'),
	LowerBackPain: toSymptomFields('backache'),
	Nausea: toSymptomFields('nausea'),
	PelvicPain: toSymptomFields('pelvicPain'),
	SleepChanges: toSymptomFields('insomnia'),
	MoodChanges: { mood: 'moodSwings' },
};

const CATEGORY_TYPE_NAMES = [
	...Object.keys(FIELDS_BY_VALUE),
	...Object.keys(FIELDS_BY_TYPE),
	'SexualActivity',
];
const TYPE_IDENTIFIERS = [
	...CATEGORY_TYPE_NAMES.map((name) => `HKCategoryTypeIdentifier${name}`),
	'HKQuantityTypeIdentifierBasalBodyTemperature',
];

const PROTECTION_KEY = 'HKSexualActivityProtectionUsed';
const SEX_BY_PROTECTION = { 0: 'unprotected', 1: 'protected' };

function mapValue(typeName, value) {
	if (typeName === 'BasalBodyTemperature') return toTemperatureFields(value);
	if (typeName === 'SexualActivity') return { sex: 'unknown' };
	if (value.endsWith('NotPresent')) return NO_FIELDS;
	return FIELDS_BY_TYPE[typeName] ?? findByName(FIELDS_BY_VALUE[typeName], value);
}

function mapRecord({ type, value = '', startDate = '', endDate = startDate }) {
	const [, typeName] = type.split('TypeIdentifier');
	// iOS 18 renamed the prefix of flow values from MenstrualFlow to VaginalBleeding.
	const shortValue = value.replace(/^HKCategoryValue(VaginalBleeding)?/, '').replace(typeName, '');
	return {
		date: getDatePart(startDate),
		endDate: typeName === 'MenstrualFlow' ? getDatePart(endDate) : undefined,
		time: startDate.split(' ')[1],
		fields: mapValue(typeName, shortValue),
		label: [typeName, shortValue].join(': '),
	};
}

/**
 * @param {AsyncIterable<Uint8Array>} chunks An export.xml.
 * @returns {Promise<import('../entries').ImportEntry[]>}
 */
export async function parseAppleHealth(chunks) {
	const entries = [];
	const parser = new SaxesParser({ fragment: true });
	parser.on('error', (cause) => {
		throw new ImportError('damaged_file', { cause });
	});
	parser.on('opentag', ({ name, attributes }) => {
		if (name === 'Record' && TYPE_IDENTIFIERS.includes(attributes.type)) {
			entries.push(mapRecord(attributes));
		} else if (attributes.key === PROTECTION_KEY && entries.at(-1)?.fields?.sex) {
			entries.at(-1).fields.sex =
				findByName(SEX_BY_PROTECTION, attributes.value ?? '') ?? 'unknown';
		}
	});

	const recordChunks = filterHealthRecords(chunks, TYPE_IDENTIFIERS);
	for await (const text of decodeChunks(recordChunks)) parser.write(text);
	parser.close();
	return entries;
}
