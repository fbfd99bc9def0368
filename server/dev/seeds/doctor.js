import { US_STATE_CODES } from '../../src/staff/credentials.js';
import { grantDoctorRole } from '../../src/staff/roles.js';

/**
 * @param {import('pg').Pool} pool
 * @returns {Promise<void>}
 */
export function seedDoctor(pool) {
	return grantDoctorRole(pool, 'doctor@sorrel.test', {
		name: 'Dr. Dana Okafor',
		certification: 'American Board of Family Medicine',
		npi: '1234567893',
		states: US_STATE_CODES,
	});
}
