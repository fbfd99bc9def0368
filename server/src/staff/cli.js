import { parseArgs } from 'node:util';

import { z } from 'zod';

import { createPool } from '../database/pool.js';
import { createLogger } from '../logger.js';
import { credentialsSchema } from './credentials.js';
import { grantAdminRole, grantDoctorRole, revokeStaffRole } from './roles.js';

const USAGE = `Usage, with DATABASE_URL set:
  npm run staff -- grant-doctor EMAIL --name NAME --certification BOARD --npi NPI --states CA,NY
  npm run staff -- grant-admin EMAIL
  npm run staff -- revoke EMAIL`;

const OPTIONS = {
	name: { type: 'string' },
	certification: { type: 'string' },
	npi: { type: 'string' },
	states: { type: 'string' },
};

async function runCommand(pool) {
	const { positionals, values } = parseArgs({ options: OPTIONS, allowPositionals: true });
	if (positionals.length !== 2 || !process.env.DATABASE_URL) throw new Error(USAGE);

	const email = z.email().toLowerCase().parse(positionals[1]);
	switch (positionals[0]) {
		case 'grant-doctor':
			await grantDoctorRole(pool, email, credentialsSchema.parse(values));
			return `Granted the doctor role to ${email}`;
		case 'grant-admin':
			await grantAdminRole(pool, email);
			return `Granted the admin role to ${email}`;
		case 'revoke':
			await revokeStaffRole(pool, email);
			return `Revoked the staff role of ${email}`;
		default:
			throw new Error(USAGE);
	}
}

const pool = createPool(process.env.DATABASE_URL, createLogger('error'));
try {
	console.log(await runCommand(pool));
} catch (error) {
	console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message || error.code);
	process.exitCode = 1;
} finally {
	await pool.end();
}
