import { z } from 'zod';

import {
	MIN_PATIENT_AGE,
	NONE_OPTION,
	QUESTION_IDS_BY_REASON,
	QUESTIONS,
	REFILL_RANGE,
} from '@/constants/consult';
import { calculateAge } from '@/lib/consult/birthDate';
import { isDateString, toDateString } from '@/lib/dates';
import { i18n } from '@/locales/i18n';

import {
	createIntegerSchema,
	createRequiredTextSchema,
	createTextSchema,
	US_PHONE_PATTERN,
} from './fields';
import { pharmacySchema } from './pharmacy';
import { stateSchema } from './state';

const MIN_BIRTH_DATE = '1900-01-01';

const t = i18n.getFixedT(null, null, 'consult.validation');

const ANSWER_SCHEMAS = {
	checklist: z.array(z.string()).min(1, t('checklist')),
	choice: z.string().min(1, t('choice')),
	text: createTextSchema(500),
};

const birthDateSchema = z
	.string()
	.transform((text) => text.replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$1-$2'))
	.refine(
		(date) => isDateString(date) && date >= MIN_BIRTH_DATE && date <= toDateString(new Date()),
		{ error: t('birthDate'), abort: true },
	)
	.refine(
		(date) => calculateAge(date, new Date()) >= MIN_PATIENT_AGE,
		t('minAge', { age: MIN_PATIENT_AGE }),
	);

export const safetySchema = z.object({
	redFlags: ANSWER_SCHEMAS.checklist.transform((ids) => ids.filter((id) => id !== NONE_OPTION)),
});

/**
 * @param {string} reason
 * @returns {z.ZodObject} It drops the answers to other reasons' questions.
 */
export function createAnswersSchema(reason) {
	const entries = QUESTION_IDS_BY_REASON[reason].map((id) => [
		id,
		ANSWER_SCHEMAS[QUESTIONS[id].type],
	]);
	return z.object(Object.fromEntries(entries));
}

export const patientSchema = z.object({
	name: createRequiredTextSchema(100, t('name')),
	birthDate: birthDateSchema,
	state: stateSchema,
	phone: z
		.string()
		.trim()
		.refine((phone) => phone === '' || US_PHONE_PATTERN.test(phone), t('phone')),
	allergies: createRequiredTextSchema(500, t('allergies')),
	medicines: createRequiredTextSchema(500, t('medicines')),
	conditions: createTextSchema(500),
	hasConsented: z.literal(true, t('consent')),
});

export const typedPharmacySchema = pharmacySchema.pick({ name: true, address: true, phone: true });

export const prescriptionSchema = z.object({
	drugName: createRequiredTextSchema(200, t('drugName')),
	rxcui: z
		.string()
		.trim()
		.regex(/^\d{1,8}$/, t('rxcui')),
	dose: createRequiredTextSchema(500, t('dose')),
	quantity: createRequiredTextSchema(50, t('quantity')),
	refills: createIntegerSchema(REFILL_RANGE),
});

export const closingSchema = z.object({ summary: createRequiredTextSchema(2000, t('summary')) });
