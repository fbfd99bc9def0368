/** `process.env` over the defaults for development, tests and benchmarks. */
export const devEnvironment = {
	DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/sorrel_dev',
	HASH_SECRET: 'development-only-hash-secret-0000',
	SIGN_UPS_PER_HOUR: '100000',
	EMAIL_CODES_PER_ADDRESS_HOUR: '100000',
	EMAIL_CODES_PER_CLIENT_HOUR: '100000',
	ORDERS_PER_CLIENT_HOUR: '100000',
	SMTP_URL: 'smtp://127.0.0.1:1025',
	MAIL_FROM: 'Sorrel <hello@sorrel.test>',
	LOG_LEVEL: 'warn',
	...process.env,
};
