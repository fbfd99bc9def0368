import { z } from 'zod';

import { i18n } from '@/locales/i18n';

export const shipmentSchema = z.object({
	// Carriers print tracking numbers in groups.
	trackingNumber: z
		.string()
		.overwrite((text) => text.replace(/\s/g, ''))
		.regex(/^[A-Za-z0-9-]{6,40}$/, i18n.t('admin.shipment.trackingError')),
});
