/** `process.env` over the defaults for development, tests and benchmarks. */
export const devEnvironment = {
	DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/sorrel_dev',
	HASH_SECRET: 'development-only-hash-secret-0000',
	SIGN_UPS_PER_HOUR: '100000',
	LOG_LEVEL: 'warn',
	...process.env,
};
