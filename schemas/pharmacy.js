import { z } from 'zod';

import { i18n } from '@/locales/i18n';

import { createTextSchema } from './fields';

const US_PHONE_DIGIT_COUNT = 10;

export const pharmacySchema = z.object({
	name: createTextSchema(100).min(1, i18n.t('pharmacies.validation.name')),
	address: createTextSchema(200).min(1, i18n.t('pharmacies.validation.address')),
	phone: createTextSchema(30).refine(
		(phone) => phone.replace(/\D/g, '').length >= US_PHONE_DIGIT_COUNT,
		i18n.t('pharmacies.validation.phone'),
	),
	hours: createTextSchema(120).min(1, i18n.t('pharmacies.validation.hours')),
	active: z.boolean(),
});
