import { z } from 'zod';

import { MAX_SHARE_LABEL_LENGTH, SHARE_PARTS } from '@/constants/sharing';
import { parseInviteCode } from '@/lib/sharing/inviteCodes';
import { i18n } from '@/locales/i18n';

import { createRequiredTextSchema } from './fields';

const labelSchema = createRequiredTextSchema(
	MAX_SHARE_LABEL_LENGTH,
	i18n.t('sharing.validation.label'),
);

export const shareSchema = z.object({
	label: labelSchema,
	parts: z.array(z.enum(SHARE_PARTS)).min(1, i18n.t('sharing.validation.parts')),
	version: z.int().optional(),
});

export const inviteSchema = z.object({
	inviteCode: z
		.string()
		.transform(parseInviteCode)
		.pipe(z.string(i18n.t('sharing.validation.inviteCode'))),
	label: labelSchema,
});
