import { z } from 'zod';

import { i18n } from '@/locales/i18n';

import { createTextSchema } from './fields';
import { stateSchema } from './state';

const lineSchema = createTextSchema(100);

export const addressSchema = z.object({
	name: lineSchema.min(1, i18n.t('shop.address.errors.name')),
	line1: lineSchema.min(1, i18n.t('shop.address.errors.line1')),
	line2: lineSchema,
	city: lineSchema.min(1, i18n.t('shop.address.errors.city')),
	state: stateSchema,
	zip: z
		.string()
		.trim()
		.regex(/^\d{5}(-?\d{4})?$/, i18n.t('shop.address.errors.zip')),
});
