import { NO_FIELDS, toPeriodFields, toSymptomFields, toText } from '../entries';
import { findByName } from '../names';

// Keyed by category, then by option. It holds the option names of both Clue formats.
const FIELDS_BY_OPTION = {
	period: {
		light: toPeriodFields('light'),
		medium: toPeriodFields('medium'),
		heavy: toPeriodFields('heavy'),
		very_heavy: toPeriodFields('heavy'),
		spotting: toSymptomFields('spotting'),
		none: NO_FIELDS,
	},
	spotting: { red: toSymptomFields('spotting'), brown: toSymptomFields('spotting') },
	pain: {
		period_cramps: toSymptomFields('cramps'),
		cramps: toSymptomFields('cramps'),
		lower_back: toSymptomFields('backache'),
		breast_tenderness: toSymptomFields('tenderBreasts'),
		tender_breasts: toSymptomFields('tenderBreasts'),
		headache: toSymptomFields('headache'),
		migraine: toSymptomFields('migraine'),
		migraine_with_aura: toSymptomFields('migraine'),
		ovulation: toSymptomFields('ovulationPain'),
		ovulation_pain: toSymptomFields('ovulationPain'),
		pain_free: NO_FIELDS,
	},
	feelings: {
		happy: { mood: 'happy' },
		sad: { mood: 'sad' },
		angry: { mood: 'irritable' },
		anxious: { mood: 'anxious' },
		sensitive: { mood: 'sensitive' },
		mood_swings: { mood: 'moodSwings' },
	},
	energy: {
		energetic: { mood: 'energetic' },
		fully_energized: { mood: 'energetic' },
		tired: toSymptomFields('fatigue'),
		exhausted: toSymptomFields('fatigue'),
	},
	digestion: { nauseous: toSymptomFields('nausea'), bloated: toSymptomFields('bloating') },
	sex_life: {
		protected: { sex: 'protected' },
		protected_sex: { sex: 'protected' },
		unprotected: { sex: 'unprotected' },
		unprotected_sex: { sex: 'unprotected' },
		withdrawal: { sex: 'unprotected' },
		no_sex_today: { sex: 'none' },
	},
	discharge: {
		none: { discharge: 'dry' },
		sticky: { discharge: 'sticky' },
		creamy: { discharge: 'creamy' },
		egg_white: { discharge: 'eggwhite' },
	},
	tests: {
		ovulation_positive: { ovulationTest: 'positive' },
		ovulation_test_pos: { ovulationTest: 'positive' },
		ovulation_negative: { ovulationTest: 'negative' },
		ovulation_test_neg: { ovulationTest: 'negative' },
	},
};

/**
 * @param {string} date
 * @param {string} category
 * @param {unknown} option
 * @returns {import('../entries').ImportEntry}
 */
export function mapClueOption(date, category, option) {
	const fields = findByName(findByName(FIELDS_BY_OPTION, category), toText(option));
	return { date, fields, label: `${category}: ${toText(option)}` };
}
