/** @typedef {import('./client').ApiClient} ApiClient */
/** @typedef {import('./client').Schemas} Schemas */

/**
 * @param {ApiClient} publicClient
 * @param {string} [state]
 * @returns {Promise<Schemas['ConsultOffer']>}
 */
export async function fetchConsultOffer(publicClient, state) {
	const { data } = await publicClient.post('/consult-offer', { state });
	return data;
}

/**
 * @param {ApiClient} client
 * @returns {Promise<Schemas['ConsultSummary'][]>}
 */
export async function fetchConsults(client) {
	const { data } = await client.get('/consults');
	return data;
}

/**
 * @param {ApiClient} client
 * @param {Schemas['ConsultRequest']} request
 * @returns {Promise<Schemas['ConsultCheckout']>}
 */
export async function requestConsult(client, request) {
	const { data } = await client.post('/consults', request);
	return data;
}

/**
 * @param {ApiClient} client
 * @param {string} consultId
 * @returns {Promise<Schemas['Consult']>}
 */
export async function fetchConsult(client, consultId) {
	const { data } = await client.get(`/consults/${encodeURIComponent(consultId)}`);
	return data;
}

/**
 * @param {ApiClient} client
 * @param {string} consultId
 * @param {number} after A sequence.
 * @returns {Promise<Schemas['ChatMessage'][]>}
 */
export async function fetchMessages(client, consultId, after) {
	const path = `/consults/${encodeURIComponent(consultId)}/messages`;
	const { data } = await client.get(path, { params: { after } });
	return data;
}

/** @type {(client: ApiClient, consultId: string) => Promise<void>} */
export async function discardConsult(client, consultId) {
	await client.delete(`/consults/${consultId}`);
}

/**
 * @param {ApiClient} client
 * @param {{ consultId: string, pharmacy: Schemas['ConsultPharmacy'] }} change
 * @returns {Promise<void>}
 */
export async function changePharmacy(client, { consultId, pharmacy }) {
	await client.put(`/consults/${consultId}/pharmacy`, pharmacy);
}

/** @type {(client: ApiClient, consultId: string) => Promise<void>} */
export async function extendWait(client, consultId) {
	await client.post(`/consults/${consultId}/wait`);
}

/** @type {(client: ApiClient, consultId: string) => Promise<void>} */
export async function refundConsult(client, consultId) {
	await client.post(`/consults/${consultId}/refund`);
}

/**
 * @param {ApiClient} client
 * @param {{ cursor: number | null, reference: string | null }} params
 * @returns {Promise<Schemas['BilledConsultPage']>}
 */
export async function fetchBilledConsults(client, params) {
	const { data } = await client.get('/admin/consults', { params });
	return data;
}

/** @type {(client: ApiClient, consultId: string) => Promise<void>} */
export async function refundConsultAsAdmin(client, consultId) {
	await client.post(`/admin/consults/${consultId}/refund`);
}
