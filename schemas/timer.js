import { z } from 'zod';

import { LIMIT_RANGES } from '@/constants/timer';
import { toTimestamp } from '@/lib/timeZones';
import { i18n } from '@/locales/i18n';

import { createIntegerSchema } from './fields';

/**
 * @param {keyof typeof LIMIT_RANGES} product
 * @param {string} timeZone The zone of the form's `date` and `time`.
 * @returns {z.ZodType<{ startedAt: string, limitHours: number }>}
 */
export function createTimerSchema(product, timeZone) {
	return z
		.object({
			date: z.iso.date(),
			time: z.iso.time({ precision: -1 }),
			limitHours: createIntegerSchema(LIMIT_RANGES[product]),
		})
		.refine(({ date, time }) => toTimestamp(date, time, timeZone) <= Date.now(), {
			path: ['time'],
			message: i18n.t('timer.edit.futureStart'),
		})
		.transform(({ date, time, limitHours }) => ({
			startedAt: new Date(toTimestamp(date, time, timeZone)).toISOString(),
			limitHours,
		}));
}
