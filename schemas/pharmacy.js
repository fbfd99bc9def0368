import { z } from 'zod';

import { i18n } from '@/locales/i18n';

import { createRequiredTextSchema, US_PHONE_PATTERN } from './fields';

export const pharmacySchema = z.object({
	name: createRequiredTextSchema(100, i18n.t('pharmacies.validation.name')),
	address: createRequiredTextSchema(200, i18n.t('pharmacies.validation.address')),
	phone: z.string().trim().regex(US_PHONE_PATTERN, i18n.t('pharmacies.validation.phone')),
	hours: createRequiredTextSchema(120, i18n.t('pharmacies.validation.hours')),
	active: z.boolean(),
});
