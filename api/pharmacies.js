/** @typedef {import('./client').ApiClient} ApiClient */
/** @typedef {import('./client').Schemas} Schemas */

/**
 * @param {ApiClient} client
 * @param {string} query
 * @returns {Promise<Schemas['Pharmacy'][]>} The active pharmacies that match.
 */
export async function searchPharmacies(client, query) {
	const { data } = await client.get('/pharmacies', { params: { query } });
	return data.pharmacies;
}

/**
 * @param {ApiClient} client An admin's client.
 * @param {string} query
 * @returns {Promise<Schemas['Pharmacy'][]>} The matches, including inactive ones.
 */
export async function searchAllPharmacies(client, query) {
	const { data } = await client.get('/admin/pharmacies', { params: { query } });
	return data.pharmacies;
}

/**
 * @param {ApiClient} client An admin's client.
 * @param {string} pharmacyId
 * @returns {Promise<Schemas['Pharmacy']>}
 */
export async function fetchPharmacy(client, pharmacyId) {
	const { data } = await client.get(`/admin/pharmacies/${encodeURIComponent(pharmacyId)}`);
	return data;
}

/**
 * @param {ApiClient} client An admin's client.
 * @param {Schemas['PharmacyFields'] & { id?: string }} pharmacy Created if it has no `id`.
 * @returns {Promise<Schemas['Pharmacy']>}
 */
export async function savePharmacy(client, { id, ...fields }) {
	const { data } = id
		? await client.put(`/admin/pharmacies/${id}`, fields)
		: await client.post('/admin/pharmacies', fields);
	return data;
}
