import { z } from 'zod';

const environmentSchema = z.object({
	DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
	HASH_SECRET: z.string().min(32),
	SMTP_URL: z.url({ protocol: /^smtps?$/ }),
	MAIL_FROM: z.string().min(3),
	PORT: z.coerce.number().int().min(0).max(65535).default(3000),
	LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
	TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
	SIGN_UPS_PER_HOUR: z.coerce.number().int().min(1).default(100),
	EMAIL_CODES_PER_ADDRESS_HOUR: z.coerce.number().int().min(1).default(5),
	EMAIL_CODES_PER_CLIENT_HOUR: z.coerce.number().int().min(1).default(30),
	ORDERS_PER_CLIENT_HOUR: z.coerce.number().int().min(1).default(20),
	CONSULT_PRICE_CENTS: z.coerce.number().int().min(1).default(1500),
	PAYMENT_GATEWAY_MODULE: z.string().optional(),
	PAYMENT_TIMEOUT_MS: z.coerce.number().int().min(1).default(8000),
	ASSISTANT_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
	ASSISTANT_MODEL_NAME: z.string().default('default'),
	ASSISTANT_MODEL_TIMEOUT_MS: z.coerce.number().int().min(1).max(9000).default(7000),
});

/** @typedef {z.infer<typeof environmentSchema>} Config */

/**
 * @param {Record<string, string | undefined>} environment
 * @returns {Config}
 * @throws {Error} Naming each missing or invalid variable.
 */
export function parseConfig(environment) {
	const result = environmentSchema.safeParse(environment);
	if (!result.success) {
		throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
	}
	return result.data;
}
