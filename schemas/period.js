import { z } from 'zod';

import { MAX_PERIOD_RANGE_DAYS } from '@/constants/cycle';
import { countDaysBetween } from '@/lib/dates';
import { i18n } from '@/locales/i18n';

export const periodSchema = z.object({
	range: z
		.object({ startDate: z.iso.date(), endDate: z.iso.date() }, i18n.t('calendar.period.required'))
		.refine(
			({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_PERIOD_RANGE_DAYS,
			i18n.t('calendar.period.tooLong', { maxDays: MAX_PERIOD_RANGE_DAYS }),
		),
});
