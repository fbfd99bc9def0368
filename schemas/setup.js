import { z } from 'zod';

import { CYCLE_LENGTH_RANGE, PERIOD_LENGTH_RANGE, TRACKED_CATEGORIES } from '@/constants/cycle';

import { createIntegerSchema } from './fields';

export const setupSchema = z.object({
	isNewToPeriods: z.boolean(),
	avgCycleLen: createIntegerSchema(CYCLE_LENGTH_RANGE),
	avgPeriodLen: createIntegerSchema(PERIOD_LENGTH_RANGE),
	periodStartDates: z.array(z.iso.date()),
	trackedCategories: z.array(z.enum(TRACKED_CATEGORIES)),
});
