/** @typedef {import('../database/pool.js').Database} Database */
/** @typedef {{ name: string, address: string, phone: string, hours: string, active: boolean }} PharmacyFields */
/** @typedef {PharmacyFields & { id: string }} Pharmacy */

const MAX_MATCH_COUNT = 50;
const PHARMACY_COLUMNS = 'id, name, address, phone, hours, active';

function buildSubstringPattern(word) {
	return `%${word.replace(/[%_\\]/g, '\\$&')}%`;
}

/**
 * @param {Database} database
 * @param {{ query?: string, includeInactive?: boolean }} filter Every word of `query` must occur
 *   in the name or the address.
 * @returns {Promise<Pharmacy[]>}
 */
export async function searchPharmacies(database, { query = '', includeInactive = false }) {
	// `lower` takes the array's text form, because the planner cannot estimate a subquery's patterns.
	const { rows } = await database.query(
		`SELECT ${PHARMACY_COLUMNS} FROM pharmacies
		WHERE (active OR $2) AND search_text LIKE ALL (lower($1::text)::text[])
		ORDER BY name, address, id LIMIT $3`,
		[query.split(/[\s,]+/).map(buildSubstringPattern), includeInactive, MAX_MATCH_COUNT],
	);
	return rows;
}

/**
 * @param {Database} database
 * @param {string} pharmacyId
 * @returns {Promise<Pharmacy | null>}
 */
export async function findPharmacy(database, pharmacyId) {
	const { rows } = await database.query(
		`SELECT ${PHARMACY_COLUMNS} FROM pharmacies WHERE id = $1`,
		[pharmacyId],
	);
	return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {PharmacyFields} fields
 * @returns {Promise<Pharmacy>}
 */
export async function insertPharmacy(database, { name, address, phone, hours, active }) {
	const { rows } = await database.query(
		`INSERT INTO pharmacies (name, address, phone, hours, active) VALUES ($1, $2, $3, $4, $5)
		RETURNING ${PHARMACY_COLUMNS}`,
		[name, address, phone, hours, active],
	);
	return rows[0];
}

/**
 * @param {Database} database
 * @param {string} pharmacyId
 * @param {PharmacyFields} fields
 * @returns {Promise<Pharmacy | null>} Null if `pharmacyId` is unknown.
 */
export async function updatePharmacy(database, pharmacyId, fields) {
	const { name, address, phone, hours, active } = fields;
	const { rows } = await database.query(
		`UPDATE pharmacies SET name = $2, address = $3, phone = $4, hours = $5, active = $6
		WHERE id = $1 RETURNING ${PHARMACY_COLUMNS}`,
		[pharmacyId, name, address, phone, hours, active],
	);
	return rows[0] ?? null;
}
