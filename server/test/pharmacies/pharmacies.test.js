import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { seedPharmacies } from '../../dev/seeds/pharmacies.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const FIELDS = {
	name: 'Corner Drug',
	address: '1 Main Street, Reno, NV 89501',
	phone: '(775) 555-0199',
	hours: 'Open 24 hours',
	active: true,
};

const server = setUpTestServer();
let user;
let admin;

beforeEach(async () => {
	await server.pool.query('DELETE FROM pharmacies');
	await seedPharmacies(server.pool);
	user = await server.createUser();
	admin = await server.createUser({ role: 'admin' });
});

async function searchNames(query) {
	const { body } = await user.request.get('/pharmacies').query({ query }).expect(200);
	return body.pharmacies.map((pharmacy) => pharmacy.name);
}

async function createPharmacy(overrides) {
	const { body } = await admin.request
		.post('/admin/pharmacies')
		.send({ ...FIELDS, ...overrides })
		.expect(201);
	return body;
}

describe('GET /pharmacies', () => {
	it.each([undefined, '', '  '])('lists every pharmacy for the query %j', async (query) => {
		expect(await searchNames(query)).toHaveLength(6);
	});

	it('matches words of the name and the address in any order and case', async () => {
		expect(await searchNames('oakland PHARMACY')).toEqual(['Alder Street Pharmacy']);
	});

	it('accepts an unencoded comma', async () => {
		const { body } = await user.request.get('/pharmacies?query=austin,tx');

		expect(body.pharmacies).toMatchObject([{ name: 'Bluebonnet Drug' }]);
	});

	it.each(['%', '_', '\\'])('treats %s as text', async (character) => {
		await createPharmacy({ name: `A${character}B` });

		expect(await searchNames(character)).toEqual([`A${character}B`]);
	});

	it('omits an inactive pharmacy', async () => {
		await createPharmacy({ active: false });

		expect(await searchNames('Reno')).toEqual([]);
	});

	it('returns at most 50 matches', async () => {
		await server.pool.query(
			`INSERT INTO pharmacies (name, address, phone, hours)
			SELECT 'Chain', number, '555-0100', 'Open' FROM generate_series(1, 51) AS number`,
		);

		expect(await searchNames('Chain')).toHaveLength(50);
	});

	it.each(['a'.repeat(101), '\0'])('refuses the invalid query %#', async (query) => {
		const response = await user.request.get('/pharmacies').query({ query });

		expect(response.status).toBe(400);
		expect(response.body.error.message).toContain('query');
	});
});

describe('/admin/pharmacies', () => {
	it('lists an inactive pharmacy', async () => {
		const pharmacy = await createPharmacy({ active: false });

		const { body } = await admin.request.get('/admin/pharmacies').query({ query: 'Reno' });

		expect(body.pharmacies).toEqual([pharmacy]);
	});

	it('returns one pharmacy', async () => {
		const { id } = await createPharmacy();

		const { body } = await admin.request.get(`/admin/pharmacies/${id}`);

		expect(body).toEqual({ id, ...FIELDS });
	});

	it('applies an update', async () => {
		const { id } = await createPharmacy();

		await admin.request.put(`/admin/pharmacies/${id}`).send({ ...FIELDS, name: 'Main Drug' });

		expect(await searchNames('Reno')).toEqual(['Main Drug']);
	});

	it('records each change in the audit table', async () => {
		const { id } = await createPharmacy();
		await admin.request.put(`/admin/pharmacies/${id}`).send(FIELDS);

		const { rows } = await server.pool.query(
			'SELECT actor_id, action FROM audit_events WHERE subject_id = $1 ORDER BY id',
			[id],
		);

		expect(rows).toEqual([
			{ actor_id: admin.id, action: 'pharmacy.create' },
			{ actor_id: admin.id, action: 'pharmacy.update' },
		]);
	});

	it('answers 404 for an unknown pharmacy', async () => {
		const response = await admin.request.put(`/admin/pharmacies/${randomUUID()}`).send(FIELDS);

		expect(response.status).toBe(404);
	});

	it('refuses a blank name', async () => {
		const response = await admin.request.post('/admin/pharmacies').send({ ...FIELDS, name: ' ' });

		expect(response.status).toBe(400);
		expect(response.body.error.message).toContain('name');
	});

	it('refuses a user who is not an admin', async () => {
		const response = await user.request.post('/admin/pharmacies').send(FIELDS);

		expect(response.status).toBe(403);
	});
});
