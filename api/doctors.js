/** @typedef {import('./client').ApiClient} ApiClient */
/** @typedef {import('./client').Schemas} Schemas */

/** @type {(client: ApiClient) => Promise<Schemas['QueuedConsult'][]>} */
export async function fetchQueue(client) {
	const { data } = await client.get('/doctor/queue');
	return data;
}

/** @type {(client: ApiClient) => Promise<Schemas['AssignedConsult'][]>} */
export async function fetchAssignedConsults(client) {
	const { data } = await client.get('/doctor/consults');
	return data;
}

/** @type {(client: ApiClient) => Promise<Schemas['FormularyDrug'][]>} */
export async function fetchFormulary(client) {
	const { data } = await client.get('/doctor/formulary');
	return data;
}

/** @type {(client: ApiClient, consultId: string) => Promise<void>} */
export async function claimConsult(client, consultId) {
	await client.post(`/doctor/consults/${consultId}/claim`);
}

/** @type {(client: ApiClient, consultId: string) => Promise<void>} */
export async function releaseConsult(client, consultId) {
	await client.post(`/doctor/consults/${consultId}/release`);
}

/**
 * @param {ApiClient} client
 * @param {{ consultId: string } & Schemas['ClosingSummary']} closing
 * @returns {Promise<void>}
 */
export async function closeConsult(client, { consultId, summary }) {
	await client.post(`/doctor/consults/${consultId}/close`, { summary });
}

/**
 * @param {ApiClient} client
 * @param {{ consultId: string } & Schemas['PrescriptionRequest']} request
 * @returns {Promise<void>}
 */
export async function createPrescription(client, { consultId, ...prescription }) {
	await client.post(`/doctor/consults/${consultId}/prescriptions`, prescription);
}

/** @type {(client: ApiClient, prescriptionId: string) => Promise<void>} */
export async function withdrawPrescription(client, prescriptionId) {
	await client.delete(`/doctor/prescriptions/${prescriptionId}`);
}

/**
 * @param {ApiClient} client
 * @param {{ prescriptionId: string } & Schemas['PrescriptionCall']} call
 * @returns {Promise<void>}
 */
export async function confirmPrescriptionSent(client, { prescriptionId, pharmacy }) {
	await client.post(`/doctor/prescriptions/${prescriptionId}/sent`, { pharmacy });
}
