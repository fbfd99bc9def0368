/** @typedef {import('./client').ApiClient} ApiClient */
/** @typedef {import('./client').Schemas} Schemas */

/**
 * @param {ApiClient} client
 * @returns {Promise<Schemas['Product'][]>}
 */
export async function fetchProducts(client) {
	const { data } = await client.get('/products');
	return data.products;
}

/**
 * @param {ApiClient} client
 * @param {string} productId
 * @returns {Promise<Schemas['Product']>}
 */
export async function fetchProduct(client, productId) {
	const { data } = await client.get(`/products/${encodeURIComponent(productId)}`);
	return data;
}

/**
 * @param {ApiClient} client
 * @returns {Promise<Schemas['Product'][]>} Including inactive products.
 */
export async function fetchAdminProducts(client) {
	const { data } = await client.get('/admin/products');
	return data.products;
}

/**
 * @param {ApiClient} client
 * @param {Schemas['NewProduct']} fields
 * @returns {Promise<Schemas['Product']>}
 */
export async function createProduct(client, fields) {
	const { data } = await client.post('/admin/products', fields);
	return data;
}

/**
 * @param {ApiClient} client
 * @param {Schemas['ProductChanges'] & { productId: string }} request
 * @returns {Promise<Schemas['Product']>}
 */
export async function updateProduct(client, { productId, ...changes }) {
	const { data } = await client.patch(`/admin/products/${productId}`, changes);
	return data;
}

/**
 * @param {ApiClient} client
 * @param {{ productId: string, qty: number }} request A negative `qty` removes units.
 * @returns {Promise<Schemas['Product']>}
 */
export async function restockProduct(client, { productId, qty }) {
	const { data } = await client.post(`/admin/products/${productId}/restock`, { qty });
	return data;
}
