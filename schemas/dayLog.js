import { z } from 'zod';

import {
	BBT_CELSIUS_RANGE,
	DISCHARGE_TYPES,
	EXERCISE_MINUTES_RANGE,
	FLOW_LEVELS,
	MAX_NOTES_LENGTH,
	MAX_SYMPTOM_COUNT,
	MAX_SYMPTOM_LENGTH,
	OVULATION_TEST_RESULTS,
	PREGNANCY_TEST_RESULTS,
	SEX_VALUES,
	SLEEP_HOURS_RANGE,
	SYMPTOMS,
} from '@/constants/dayLog';
import { convertFromCelsius, convertToCelsius } from '@/lib/temperature';
import { i18n } from '@/locales/i18n';
import { getSymptomLabel } from '@/locales/labels';

import { createIntegerSchema, createOptionalNumberSchema, createTextSchema } from './fields';

function createDecimalSchema({ min, max }, message) {
	return z.number(message).min(min, message).max(max, message);
}

function createTemperatureSchema(unit) {
	const min = convertFromCelsius(BBT_CELSIUS_RANGE.min, unit);
	const max = convertFromCelsius(BBT_CELSIUS_RANGE.max, unit);
	const message = i18n.t('dayLog.validation.temperature', {
		min: min.toFixed(1),
		max: max.toFixed(1),
		unit: i18n.t(`common.units.${unit}`),
	});
	return createDecimalSchema({ min, max }, message);
}

/** Returns the known symptom that `text` names, in any letter case, or else `text`. */
function resolveSymptom(text, customSymptoms) {
	const isMatch = (symptom) => getSymptomLabel(symptom).toLowerCase() === text.toLowerCase();
	return [...SYMPTOMS, ...customSymptoms].find(isMatch) ?? text;
}

/**
 * @param {import('@/constants/cycle').CycleSettings} settings
 * @returns {z.ZodType} Parses the form's values into the fields of a `DayLog`.
 */
export function createDayLogSchema({ temperatureUnit, customSymptoms }) {
	const sleepMessage = i18n.t('dayLog.validation.sleep', SLEEP_HOURS_RANGE);
	return z
		.object({
			isPeriod: z.boolean(),
			flow: z.enum(FLOW_LEVELS).nullable(),
			// One element is reserved for `newSymptom`.
			symptoms: z
				.array(z.string())
				.max(
					MAX_SYMPTOM_COUNT - 1,
					i18n.t('dayLog.validation.symptomCount', { maxCount: MAX_SYMPTOM_COUNT - 1 }),
				),
			newSymptom: createTextSchema(MAX_SYMPTOM_LENGTH),
			mood: z.string().nullable(),
			sex: z.enum(SEX_VALUES).nullable(),
			exerciseMin: createOptionalNumberSchema(createIntegerSchema(EXERCISE_MINUTES_RANGE)),
			sleepHours: createOptionalNumberSchema(createDecimalSchema(SLEEP_HOURS_RANGE, sleepMessage)),
			temperature: createOptionalNumberSchema(createTemperatureSchema(temperatureUnit)),
			discharge: z.enum(DISCHARGE_TYPES).nullable(),
			ovulationTest: z.enum(OVULATION_TEST_RESULTS).nullable(),
			pregnancyTest: z.enum(PREGNANCY_TEST_RESULTS).nullable(),
			notes: createTextSchema(MAX_NOTES_LENGTH),
		})
		.transform(({ symptoms, newSymptom, temperature, notes, ...fields }) => ({
			...fields,
			symptoms: newSymptom
				? [...new Set([...symptoms, resolveSymptom(newSymptom, customSymptoms)])]
				: symptoms,
			bbtC: temperature === null ? null : convertToCelsius(temperature, temperatureUnit),
			notes: notes || null,
		}));
}

/**
 * @param {import('@/constants/dayLog').DayLog} dayLog
 * @param {'celsius' | 'fahrenheit'} temperatureUnit
 * @returns {object} The form's values for `dayLog`.
 */
export function toDayLogFormValues({ bbtC, ...fields }, temperatureUnit) {
	return {
		...fields,
		exerciseMin: String(fields.exerciseMin ?? ''),
		sleepHours: String(fields.sleepHours ?? ''),
		temperature: bbtC === null ? '' : String(convertFromCelsius(bbtC, temperatureUnit)),
		notes: fields.notes ?? '',
		newSymptom: '',
	};
}
