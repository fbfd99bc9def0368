import { tzOffset } from '@date-fns/tz';
import { z } from 'zod';

import {
	MAX_METHOD_NAME_LENGTH,
	METHOD_TYPES,
	REGIMENS_BY_TYPE,
	SCHEDULE_DAYS_RANGE,
} from '@/constants/birthControl';
import {
	CYCLE_LENGTH_RANGE,
	LUTEAL_LENGTH_RANGE,
	PERIOD_LENGTH_RANGE,
	PMS_DAYS_RANGE,
	TEMPERATURE_UNITS,
	TRACKED_CATEGORIES,
} from '@/constants/cycle';
import {
	BBT_CELSIUS_RANGE,
	DISCHARGE_TYPES,
	EXERCISE_MINUTES_RANGE,
	FLOW_LEVELS,
	MAX_CUSTOM_SYMPTOM_COUNT,
	MAX_NOTES_LENGTH,
	MAX_SYMPTOM_COUNT,
	MAX_SYMPTOM_LENGTH,
	MIN_LOG_DATE,
	MOODS,
	OVULATION_TEST_RESULTS,
	PREGNANCY_TEST_RESULTS,
	SEX_VALUES,
	SLEEP_HOURS_RANGE,
} from '@/constants/dayLog';
import { DEFAULT_REMINDERS, LEAD_DAYS_RANGE } from '@/constants/reminders';
import { PRODUCTS } from '@/constants/timer';
import { cleanText } from '@/lib/import/cleanText';

export const BACKUP_FORMAT = 'sorrel-export';
export const BACKUP_VERSION = 1;

// The limits of the sync API, which a restored record must also pass.
const MAX_EXCLUDED_CYCLE_COUNT = 1000;
const MAX_TIME_ZONE_LENGTH = 64;
const MAX_MESSAGE_LENGTH = 4000;
const MAX_DETAILS_LENGTH = 2000;
const TIMER_HOURS_RANGE = { min: 1, max: 24 };

const dateSchema = z.iso.date().refine((date) => date >= MIN_LOG_DATE);
const timestampSchema = z.iso
	.datetime({ offset: true })
	.refine((timestamp) => timestamp >= MIN_LOG_DATE)
	.transform((timestamp) => new Date(timestamp).toISOString());
const timeOfDaySchema = z.iso.time({ precision: z.TimePrecision.Minute });
const timeZoneSchema = z
	.string()
	.min(1)
	.max(MAX_TIME_ZONE_LENGTH)
	.refine((name) => !Number.isNaN(tzOffset(name, new Date(0))));

function limitNumber(numberSchema, { min, max }) {
	return numberSchema.min(min).max(max);
}

function createStoredTextSchema(maxLength) {
	return z
		.string()
		.max(maxLength)
		.transform((text) => cleanText(text, maxLength));
}

const symptomSchema = createStoredTextSchema(MAX_SYMPTOM_LENGTH);

const textListSchema = z.array(z.string()).optional();
const answerDetailsSchema = z
	.looseObject({
		contacts: textListSchema,
		warningSigns: textListSchema,
		suggestions: textListSchema,
		sourceName: z.string().nullish(),
	})
	.refine((details) => JSON.stringify(details).length <= MAX_DETAILS_LENGTH);

/** The exported fields of each settings slice. Permission state belongs to one phone, and stays. */
export const SETTINGS_SCHEMAS = {
	settings: z.object({
		avgCycleLen: limitNumber(z.int(), CYCLE_LENGTH_RANGE),
		avgPeriodLen: limitNumber(z.int(), PERIOD_LENGTH_RANGE),
		lutealLen: limitNumber(z.int(), LUTEAL_LENGTH_RANGE),
		pmsDays: limitNumber(z.int(), PMS_DAYS_RANGE),
		trackedCategories: z.array(z.enum(TRACKED_CATEGORIES)).max(TRACKED_CATEGORIES.length),
		excludedCycleStartDates: z.array(dateSchema).max(MAX_EXCLUDED_CYCLE_COUNT),
		useOvulationSigns: z.boolean(),
		isPaused: z.boolean(),
		customSymptoms: z.array(symptomSchema).max(MAX_CUSTOM_SYMPTOM_COUNT),
		temperatureUnit: z.enum(TEMPERATURE_UNITS),
		updatedAt: timestampSchema,
	}),
	preferences: z.object({
		appearance: z.enum(['system', 'light', 'dark']),
		confirmedCycleStartDates: z.array(dateSchema),
		endedPeriodStartDate: dateSchema.nullable(),
	}),
	reminderSettings: z.object({ isDetailed: z.boolean() }),
	assistantSettings: z.object({ isSummaryEnabled: z.boolean() }),
};

/** The exported fields of one record of each collection. */
export const RECORD_SCHEMAS = {
	dayLogs: z.object({
		date: dateSchema,
		isPeriod: z.boolean(),
		flow: z.enum(FLOW_LEVELS).nullable(),
		symptoms: z.array(symptomSchema).max(MAX_SYMPTOM_COUNT),
		mood: z.enum(MOODS).nullable(),
		sex: z.enum(SEX_VALUES).nullable(),
		exerciseMin: limitNumber(z.int(), EXERCISE_MINUTES_RANGE).nullable(),
		sleepHours: limitNumber(z.number(), SLEEP_HOURS_RANGE).nullable(),
		bbtC: limitNumber(z.number(), BBT_CELSIUS_RANGE).nullable(),
		discharge: z.enum(DISCHARGE_TYPES).nullable(),
		ovulationTest: z.enum(OVULATION_TEST_RESULTS).nullable(),
		pregnancyTest: z.enum(PREGNANCY_TEST_RESULTS).nullable(),
		notes: createStoredTextSchema(MAX_NOTES_LENGTH).nullable(),
		source: z.enum(['manual', 'import']),
		updatedAt: timestampSchema,
	}),
	birthControls: z.object({
		id: z.uuid(),
		type: z.enum(METHOD_TYPES),
		regimen: z.enum(Object.values(REGIMENS_BY_TYPE).flat()).nullable(),
		name: createStoredTextSchema(MAX_METHOD_NAME_LENGTH).nullable(),
		startDate: dateSchema,
		scheduleDays: limitNumber(z.int(), SCHEDULE_DAYS_RANGE),
		reminderTime: timeOfDaySchema,
		timeZone: timeZoneSchema,
		trackedSince: timestampSchema,
		active: z.boolean(),
		updatedAt: timestampSchema,
	}),
	doses: z.object({
		birthControlId: z.uuid(),
		dueDate: dateSchema,
		status: z.enum(['due', 'taken', 'missed']),
		takenAt: timestampSchema.nullable(),
		updatedAt: timestampSchema,
	}),
	timers: z.object({
		id: z.uuid(),
		product: z.enum(PRODUCTS),
		startedAt: timestampSchema,
		limitHours: limitNumber(z.number(), TIMER_HOURS_RANGE),
		endedAt: timestampSchema.nullable(),
		updatedAt: timestampSchema,
	}),
	reminders: z.object({
		id: z.enum(DEFAULT_REMINDERS.map(({ id }) => id)),
		kind: z.enum(['log', 'period', 'pms', 'ovulation', 'fertile', 'bc', 'timer']),
		time: timeOfDaySchema,
		leadDays: limitNumber(z.int(), LEAD_DAYS_RANGE).nullable(),
		enabled: z.boolean(),
		updatedAt: timestampSchema,
	}),
	assistantMessages: z.object({
		id: z.uuid(),
		role: z.enum(['user', 'assistant']),
		text: createStoredTextSchema(MAX_MESSAGE_LENGTH),
		details: answerDetailsSchema.nullable(),
		createdAt: timestampSchema,
		updatedAt: timestampSchema,
	}),
};

/** The file around the records. One invalid record must not prevent restoring the others. */
export const backupSchema = z.looseObject({
	version: z.literal(BACKUP_VERSION),
	exportedAt: timestampSchema,
	...Object.fromEntries(Object.keys(RECORD_SCHEMAS).map((name) => [name, z.array(z.unknown())])),
});
