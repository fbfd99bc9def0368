import { z } from 'zod';

import {
	DEVICE_TYPES,
	INTERVAL_METHODS,
	MAX_METHOD_NAME_LENGTH,
	METHOD_TYPES,
	REGIMENS_BY_TYPE,
	SCHEDULE_DAYS_RANGE,
} from '@/constants/birthControl';
import { getCycleDayCount, isIntervalMethod } from '@/lib/birthControl/methods';
import { countDaysBetween, shiftDate } from '@/lib/dates';
import { parseDecimal } from '@/lib/numbers';
import { i18n } from '@/locales/i18n';

import { createIntegerSchema, createTextSchema } from './fields';

/** @typedef {z.input<typeof birthControlSchema>} MethodFormValues */

const DEFAULT_REMINDER_TIME = '09:00';
const scheduleDaysSchema = createIntegerSchema(SCHEDULE_DAYS_RANGE);

function getScheduleDays(values) {
	if (!isIntervalMethod(values)) return getCycleDayCount(values);
	return DEVICE_TYPES.includes(values.type)
		? countDaysBetween(values.startDate, values.replacementDate)
		: parseDecimal(values.intervalDays);
}

function checkRegimen({ type, regimen }, context) {
	if (!REGIMENS_BY_TYPE[type] || REGIMENS_BY_TYPE[type].includes(regimen)) return;
	const message = i18n.t(`birthControl.form.regimenRequired.${type}`);
	context.addIssue({ code: 'custom', path: ['regimen'], message });
}

function checkScheduleDays(values, context) {
	if (scheduleDaysSchema.safeParse(getScheduleDays(values)).success) return;
	const fieldName = DEVICE_TYPES.includes(values.type) ? 'replacementDate' : 'intervalDays';
	const message = i18n.t(`birthControl.form.invalid.${fieldName}`, SCHEDULE_DAYS_RANGE);
	context.addIssue({ code: 'custom', path: [fieldName], message });
}

export const birthControlSchema = z
	.object({
		type: z.enum(METHOD_TYPES),
		regimen: z.string().nullable(),
		name: createTextSchema(MAX_METHOD_NAME_LENGTH),
		startDate: z.iso.date(),
		intervalDays: z.string(),
		replacementDate: z.iso.date(),
		reminderTime: z.iso.time({ precision: -1 }),
	})
	.superRefine(checkRegimen)
	.superRefine(checkScheduleDays)
	.transform((values) => ({
		type: values.type,
		regimen: values.regimen,
		name: values.name || null,
		startDate: values.startDate,
		scheduleDays: getScheduleDays(values),
		reminderTime: values.reminderTime,
	}));

/**
 * @param {z.output<typeof birthControlSchema>} method
 * @returns {MethodFormValues}
 */
export function toMethodFormValues({ type, regimen, name, startDate, scheduleDays, reminderTime }) {
	return {
		type,
		regimen,
		name: name ?? '',
		startDate,
		intervalDays: String(scheduleDays),
		replacementDate: shiftDate(startDate, scheduleDays),
		reminderTime,
	};
}

/**
 * @param {MethodFormValues['type']} type
 * @param {string} today
 * @returns {MethodFormValues} No regimen is preselected, since a wrong one skips reminders.
 */
export function createMethodFormValues(type, today) {
	const method = { type, regimen: null, name: null, startDate: today };
	return toMethodFormValues({
		...method,
		scheduleDays: INTERVAL_METHODS[type]?.defaultDays ?? getCycleDayCount(method),
		reminderTime: DEFAULT_REMINDER_TIME,
	});
}
