import { insertPharmacy } from '../../src/pharmacies/repository.js';

// Fictional: the numbers 555-0100 to 555-0199 are never assigned.
const SAMPLE_PHARMACIES = [
	{
		name: 'Alder Street Pharmacy',
		address: '120 Alder Street, Oakland, CA 94607',
		phone: '(510) 555-0101',
		hours: 'Every day, 8 AM to 9 PM',
	},
	{
		name: 'Bluebonnet Drug',
		address: '48 Larkspur Road, Austin, TX 78704',
		phone: '(512) 555-0112',
		hours: 'Monday to Saturday, 9 AM to 7 PM',
	},
	{
		name: 'Harbor Light Pharmacy',
		address: '905 Tern Avenue, Brooklyn, NY 11231',
		phone: '(718) 555-0123',
		hours: 'Open 24 hours',
	},
	{
		name: 'Juniper Community Pharmacy',
		address: '2210 Juniper Boulevard, Los Angeles, CA 90026',
		phone: '(213) 555-0134',
		hours: 'Open 24 hours',
	},
	{
		name: 'Lakeside Apothecary',
		address: '77 Heron Place, Chicago, IL 60613',
		phone: '(773) 555-0145',
		hours: 'Monday to Friday, 8 AM to 8 PM',
	},
	{
		name: 'Sawgrass Family Pharmacy',
		address: '310 Egret Drive, Tampa, FL 33606',
		phone: '(813) 555-0156',
		hours: 'Every day, 9 AM to 6 PM',
	},
];

/**
 * Fills an empty directory with sample pharmacies.
 *
 * @param {import('pg').Pool} pool
 * @returns {Promise<void>}
 */
export async function seedPharmacies(pool) {
	const { rowCount } = await pool.query('SELECT FROM pharmacies LIMIT 1');
	if (rowCount > 0) return;
	for (const fields of SAMPLE_PHARMACIES) await insertPharmacy(pool, { ...fields, active: true });
}
