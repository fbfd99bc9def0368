/**
 * @param {import('./client').ApiClient} client
 * @param {string} paymentId
 * @returns {Promise<import('./client').Schemas['Payment']>}
 */
export async function settlePayment(client, paymentId) {
	const { data } = await client.post(`/payments/${paymentId}/settle`);
	return data;
}
