/** @typedef {import('./client').ApiClient} ApiClient */
/** @typedef {import('./client').Schemas} Schemas */

// `orderId` can come from a link.
function getOrderPath(orderId) {
	return `/orders/${encodeURIComponent(orderId)}`;
}

/**
 * @param {ApiClient} client
 * @param {Pick<Schemas['Order'], 'id' | 'items' | 'address'>} order
 * @returns {Promise<Schemas['OrderCheckout']>}
 */
export async function placeOrder(client, { id, items, address }) {
	const { data } = await client.post('/orders', {
		id,
		items: items.map(({ productId, qty, priceCents }) => ({ productId, qty, priceCents })),
		address,
	});
	return data;
}

/**
 * @param {ApiClient} client
 * @param {{ cursor: number | null }} params
 * @returns {Promise<Schemas['OrderPage']>}
 */
export async function fetchOrders(client, params) {
	const { data } = await client.get('/orders', { params });
	return data;
}

/**
 * @param {ApiClient} client
 * @param {string} orderId
 * @returns {Promise<Schemas['Order']>}
 */
export async function fetchOrder(client, orderId) {
	const { data } = await client.get(getOrderPath(orderId));
	return data;
}

/**
 * @param {ApiClient} client
 * @param {string} orderId
 * @returns {Promise<Schemas['Order']>}
 */
export async function cancelOrder(client, orderId) {
	const { data } = await client.post(`${getOrderPath(orderId)}/cancel`);
	return data;
}

/**
 * @param {ApiClient} client
 * @param {{ status?: Schemas['OrderStatus'], number?: number, cursor: number | null }} params
 * @returns {Promise<Schemas['OrderPage']>}
 */
export async function fetchAdminOrders(client, params) {
	const { data } = await client.get('/admin/orders', { params });
	return data;
}

/**
 * @param {ApiClient} client
 * @param {string} orderId
 * @returns {Promise<Schemas['Order']>}
 */
export async function fetchAdminOrder(client, orderId) {
	const { data } = await client.get(`/admin${getOrderPath(orderId)}`);
	return data;
}

/**
 * @param {ApiClient} client
 * @param {Schemas['OrderStatusChange'] & { orderId: string }} request
 * @returns {Promise<Schemas['Order']>}
 */
export async function changeOrderStatus(client, { orderId, ...change }) {
	const { data } = await client.post(`/admin${getOrderPath(orderId)}/status`, change);
	return data;
}

/**
 * @param {ApiClient} client
 * @param {string} orderId
 * @returns {Promise<Schemas['Order']>}
 */
export async function refundOrder(client, orderId) {
	const { data } = await client.post(`/admin${getOrderPath(orderId)}/refund`);
	return data;
}
