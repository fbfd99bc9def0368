import { z } from 'zod';

const environmentSchema = z.object({
	DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
	HASH_SECRET: z.string().min(32),
	PORT: z.coerce.number().int().min(0).max(65535).default(3000),
	LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
	TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
	SIGN_UPS_PER_HOUR: z.coerce.number().int().min(1).default(100),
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
