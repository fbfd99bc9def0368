export const FLOW_LEVELS = ['light', 'medium', 'heavy'];
export const SEX_VALUES = ['none', 'protected', 'unprotected', 'unknown'];
export const DISCHARGE_TYPES = ['dry', 'sticky', 'creamy', 'eggwhite', 'watery'];
export const OVULATION_TEST_RESULTS = ['negative', 'positive', 'peak'];
export const PREGNANCY_TEST_RESULTS = ['negative', 'positive'];

export const SYMPTOMS = [
	'spotting',
	'cramps',
	'headache',
	'migraine',
	'backache',
	'bloating',
	'tenderBreasts',
	'acne',
	'fatigue',
	'nausea',
	'cravings',
	'insomnia',
	'constipation',
	'diarrhea',
	'dizziness',
	'hotFlashes',
	'pelvicPain',
	'ovulationPain',
];

export const MOODS = [
	'happy',
	'calm',
	'energetic',
	'sensitive',
	'sad',
	'anxious',
	'stressed',
	'irritable',
	'moodSwings',
];

export const BBT_CELSIUS_RANGE = { min: 35, max: 38.5 };
export const SLEEP_HOURS_RANGE = { min: 0, max: 24 };
export const EXERCISE_MINUTES_RANGE = { min: 0, max: 1440 };
export const FEVER_CELSIUS = 38;
export const MIN_LOG_DATE = '1950-01-01';

// These limits keep one year of logs within one readable storage row on Android.
export const MAX_NOTES_LENGTH = 1000;
export const MAX_SYMPTOM_LENGTH = 30;
export const MAX_SYMPTOM_COUNT = 40;

// The day log offers this many of the most recently added custom symptoms.
export const MAX_CUSTOM_SYMPTOM_COUNT = 30;

/**
 * @typedef {object} DayLog
 * @property {string} date `YYYY-MM-DD`; the record's key.
 * @property {boolean} isPeriod
 * @property {'light' | 'medium' | 'heavy' | null} flow
 * @property {string[]} symptoms Members of `SYMPTOMS`, or the text of a custom symptom.
 * @property {string | null} mood
 * @property {'none' | 'protected' | 'unprotected' | 'unknown' | null} sex
 * @property {number | null} exerciseMin
 * @property {number | null} sleepHours
 * @property {number | null} bbtC At most three decimals.
 * @property {'dry' | 'sticky' | 'creamy' | 'eggwhite' | 'watery' | null} discharge
 * @property {'negative' | 'positive' | 'peak' | null} ovulationTest
 * @property {'negative' | 'positive' | null} pregnancyTest
 * @property {string | null} notes
 * @property {'manual' | 'import'} source
 */

export const EMPTY_DAY_LOG_FIELDS = {
	isPeriod: false,
	flow: null,
	symptoms: [],
	mood: null,
	sex: null,
	exerciseMin: null,
	sleepHours: null,
	bbtC: null,
	discharge: null,
	ovulationTest: null,
	pregnancyTest: null,
	notes: null,
};
