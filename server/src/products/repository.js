/** @typedef {import('../database/pool.js').Database} Database */

/**
 * @typedef {object} Product
 * @property {string} id
 * @property {string} name
 * @property {string} description
 * @property {string} category
 * @property {number} priceCents
 * @property {number} stock Units that no order has reserved.
 * @property {boolean} active
 */

const PRODUCT_COLUMNS = `id, name, description, category, price_cents AS "priceCents", stock, active`;

/**
 * @param {Database} database
 * @param {{ includeInactive?: boolean }} [options]
 * @returns {Promise<Product[]>}
 */
export async function listProducts(database, { includeInactive = false } = {}) {
	const { rows } = await database.query(
		`SELECT ${PRODUCT_COLUMNS} FROM products WHERE active OR $1 ORDER BY lower(name), id`,
		[includeInactive],
	);
	return rows;
}

/**
 * @param {Database} database
 * @param {string} productId
 * @returns {Promise<Product | null>}
 */
export async function findActiveProduct(database, productId) {
	const { rows } = await database.query(
		`SELECT ${PRODUCT_COLUMNS} FROM products WHERE id = $1 AND active`,
		[productId],
	);
	return rows[0] ?? null;
}

/**
 * Locks in id order. To avoid deadlocks, a transaction's first call names all of its products.
 *
 * @param {Database} database
 * @param {string[]} productIds
 * @returns {Promise<Product[]>}
 */
export async function lockProducts(database, productIds) {
	const { rows } = await database.query(
		`SELECT ${PRODUCT_COLUMNS} FROM products WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
		[productIds],
	);
	return rows;
}

/**
 * @param {Database} database
 * @param {Omit<Product, 'id' | 'active'>} product
 * @returns {Promise<Product>}
 */
export async function insertProduct(database, { name, description, category, priceCents, stock }) {
	const { rows } = await database.query(
		`INSERT INTO products (name, description, category, price_cents, stock)
		VALUES ($1, $2, $3, $4, $5) RETURNING ${PRODUCT_COLUMNS}`,
		[name, description, category, priceCents, stock],
	);
	return rows[0];
}

/**
 * @param {Database} database
 * @param {string} productId
 * @param {Partial<Omit<Product, 'id' | 'stock'>>} changes
 * @returns {Promise<Product | null>}
 */
export async function updateProduct(database, productId, changes) {
	const { name, description, category, priceCents, active } = changes;
	const { rows } = await database.query(
		`UPDATE products SET
			name = coalesce($2, name), description = coalesce($3, description),
			category = coalesce($4, category), price_cents = coalesce($5, price_cents),
			active = coalesce($6, active)
		WHERE id = $1 RETURNING ${PRODUCT_COLUMNS}`,
		[productId, name, description, category, priceCents, active],
	);
	return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} productId
 * @param {number} qty Negative to subtract.
 * @returns {Promise<Product>}
 */
export async function addStock(database, productId, qty) {
	const { rows } = await database.query(
		`UPDATE products SET stock = stock + $2 WHERE id = $1 RETURNING ${PRODUCT_COLUMNS}`,
		[productId, qty],
	);
	return rows[0];
}
