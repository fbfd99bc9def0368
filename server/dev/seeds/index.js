import { seedAdmin } from './admin.js';
import { seedDemoUser } from './demoUser.js';
import { seedDoctor } from './doctor.js';
import { seedPharmacies } from './pharmacies.js';
import { seedProducts } from './products.js';

/**
 * Adds the test logins and sample data that are missing.
 *
 * @param {import('pg').Pool} pool
 * @returns {Promise<void>}
 */
export async function seedDatabase(pool) {
	await seedDoctor(pool);
	await seedAdmin(pool);
	await seedProducts(pool);
	await seedPharmacies(pool);
	await seedDemoUser(pool);
}
