import { z } from 'zod';

import { i18n } from '@/locales/i18n';

const MAX_EMAIL_LENGTH = 254;
const emailMessage = i18n.t('account.validation.email');

export const emailFormSchema = z.object({
	email: z
		.string()
		.trim()
		.toLowerCase()
		.pipe(z.email(emailMessage).max(MAX_EMAIL_LENGTH, emailMessage)),
});

export const codeFormSchema = z.object({
	code: z
		.string()
		.transform((text) => text.replace(/\D/g, ''))
		.pipe(z.string().length(6, i18n.t('account.validation.code'))),
});
