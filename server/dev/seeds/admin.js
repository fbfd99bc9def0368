/**
 * @param {import('pg').Pool} pool
 * @returns {Promise<void>}
 */
export async function seedAdmin(pool) {
	await pool.query(
		`INSERT INTO users (email, role) VALUES ('admin@sorrel.test', 'admin') ON CONFLICT DO NOTHING`,
	);
}
