import { runTransaction } from '../database/transaction.js';
import { deleteDoctor, upsertDoctor } from '../doctors/repository.js';
import { releaseAssignedConsults } from '../doctors/service.js';
import { insertAuditEvent } from './audit.js';

/** @typedef {import('pg').Pool} Pool */

async function lockUserByEmail(client, email) {
	const { rows } = await client.query(
		'SELECT id, role FROM users WHERE email = $1 FOR NO KEY UPDATE',
		[email],
	);
	return rows[0] ?? null;
}

async function changeRole(client, user, role) {
	if (user.role === role) return;

	if (user.role === 'doctor') {
		await releaseAssignedConsults(client, user.id);
		await deleteDoctor(client, user.id);
	}
	await client.query('UPDATE users SET role = $2 WHERE id = $1', [user.id, role]);
	// The app learns its role when it signs in.
	await client.query('DELETE FROM access_tokens WHERE user_id = $1', [user.id]);
	await insertAuditEvent(client, { actorId: null, action: `role.${role}`, subjectId: user.id });
}

async function grantRole(client, email, role) {
	await client.query('INSERT INTO users (email) VALUES ($1) ON CONFLICT DO NOTHING', [email]);
	const user = await lockUserByEmail(client, email);
	await changeRole(client, user, role);
	return user.id;
}

/**
 * Creates the account if it is missing. Repeating the call updates the credentials.
 *
 * @param {Pool} pool
 * @param {string} email In lowercase.
 * @param {Omit<import('../doctors/repository.js').Doctor, 'id'>} credentials
 * @returns {Promise<void>}
 */
export function grantDoctorRole(pool, email, credentials) {
	return runTransaction(pool, async (client) => {
		await upsertDoctor(client, { ...credentials, id: await grantRole(client, email, 'doctor') });
	});
}

/**
 * Creates the account if it is missing.
 *
 * @param {Pool} pool
 * @param {string} email In lowercase.
 * @returns {Promise<void>}
 */
export async function grantAdminRole(pool, email) {
	await runTransaction(pool, (client) => grantRole(client, email, 'admin'));
}

/**
 * @param {Pool} pool
 * @param {string} email In lowercase.
 * @returns {Promise<void>} Rejects unless the account is a doctor or an admin.
 */
export function revokeStaffRole(pool, email) {
	return runTransaction(pool, async (client) => {
		const user = await lockUserByEmail(client, email);
		if (!user || user.role === 'user') throw new Error(`No doctor or admin has email ${email}`);
		await changeRole(client, user, 'user');
	});
}
