import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

import { findUserByEmail } from '../../src/accounts/repository.js';
import {
	createActiveConsult,
	createDoctor,
	fetchConsult,
	postDoctorAction,
	postPrescription,
} from '../support/consults.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

function runCommand(...commandArguments) {
	const env = { DATABASE_URL: server.config.DATABASE_URL };
	return promisify(execFile)(process.execPath, ['src/staff/cli.js', ...commandArguments], { env });
}

function grantDoctor(email, { npi = '1234567893', states = 'ak, HI' } = {}) {
	const options = ['--name', 'Dr. Ruiz', '--certification', 'ABOG', '--npi', npi];
	return runCommand('grant-doctor', email, ...options, '--states', states);
}

describe('grant-doctor', () => {
	it('creates a doctor with the given credentials', async () => {
		await grantDoctor('Ruiz@Sorrel.test');

		const { rows } = await server.pool.query(
			`SELECT role, name, states FROM users JOIN doctors ON user_id = id
			WHERE email = 'ruiz@sorrel.test'`,
		);

		expect(rows).toEqual([{ role: 'doctor', name: 'Dr. Ruiz', states: ['AK', 'HI'] }]);
	});

	it.each([
		[{ npi: '1234567890' }, 'Invalid check digit'],
		[{ states: 'ZZ' }, 'Expected a two-letter US state code'],
	])('refuses %j', async (options, expectedMessage) => {
		await expect(grantDoctor('invalid@sorrel.test', options)).rejects.toThrow(expectedMessage);
	});
});

describe('grant-admin', () => {
	it('promotes an existing account', async () => {
		const { id } = await server.createUser({ email: 'support@sorrel.test' });

		await runCommand('grant-admin', 'support@sorrel.test');

		const user = await findUserByEmail(server.pool, 'support@sorrel.test');
		expect(user).toMatchObject({ id, role: 'admin' });
	});
});

describe('revoke', () => {
	it('signs the doctor out', async () => {
		const doctor = await createDoctor(server);

		await runCommand('revoke', doctor.email);

		await doctor.request.get('/doctor/queue').expect(401);
	});

	it("returns the doctor's active consult to the queue", async () => {
		const consult = await createActiveConsult(server);

		await runCommand('revoke', consult.doctor.email);

		expect(await fetchConsult(consult)).toMatchObject({ status: 'waiting', doctor: null });
	});

	it('returns a closed consult with an unsent prescription to the queue', async () => {
		const consult = await createActiveConsult(server);
		await postPrescription(consult);
		await postDoctorAction(consult, 'close', { summary: 'Rest.' });

		await runCommand('revoke', consult.doctor.email);

		expect(await fetchConsult(consult)).toMatchObject({ status: 'waiting', prescriptions: [] });
	});

	it("keeps the doctor's name on a closed consult", async () => {
		const consult = await createActiveConsult(server);
		await postDoctorAction(consult, 'close', { summary: 'Rest.' });

		await runCommand('revoke', consult.doctor.email);

		expect((await fetchConsult(consult)).doctor.name).toBe('Dr. Ito');
	});

	it('fails for an address that is not staff', async () => {
		await expect(runCommand('revoke', 'unknown@sorrel.test')).rejects.toThrow('No doctor or admin');
	});
});

it('prints the usage for an unknown command', async () => {
	await expect(runCommand('promote', 'a@sorrel.test')).rejects.toThrow('Usage');
});
