/** @typedef {import('../database/pool.js').Database} Database */

/**
 * @typedef {{ productId: string, name: string, category: string, qty: number, priceCents: number }} OrderItem
 */

/**
 * @typedef {object} Order Its other properties are those of `Order` in openapi/orders.yaml.
 * @property {string} id
 * @property {number} number
 * @property {'pending' | 'paid' | 'shipped' | 'delivered' | 'cancelled'} status
 * @property {OrderItem[]} items
 * @property {object} address
 * @property {number} totalCents
 */

/** @typedef {{ orderId: string, userId?: string }} OrderKey Without `userId`, any user's order matches. */
/** @typedef {{ orders: Order[], nextCursor: number | null }} OrderPage */

const PAGE_SIZE = 20;

const SELECT_ORDERS = `
	SELECT id, number, status, address, total_cents AS "totalCents",
		tracking_number AS "trackingNumber", cancel_reason AS "cancelReason",
		created_at AS "createdAt", paid_at AS "paidAt", shipped_at AS "shippedAt",
		delivered_at AS "deliveredAt", cancelled_at AS "cancelledAt",
		payment_id AS "paymentId", coalesce(is_refunded, false) AS "isRefunded",
		(
			SELECT json_agg(item ORDER BY name) FROM (
				SELECT product_id AS "productId", name, category, qty, price_cents AS "priceCents"
				FROM order_items WHERE order_id = orders.id
			) item
		) AS items
	FROM orders LEFT JOIN (
		SELECT subject_id, id AS payment_id, status = 'refunded' AS is_refunded
		FROM payments WHERE purpose = 'order' AND status <> 'declined'
	) payment ON subject_id = orders.id`;

async function queryPage(database, condition, values) {
	const { rows } = await database.query(
		`${SELECT_ORDERS} WHERE ${condition} ORDER BY number DESC LIMIT ${PAGE_SIZE + 1}`,
		values,
	);
	const orders = rows.slice(0, PAGE_SIZE);
	return { orders, nextCursor: rows.length > PAGE_SIZE ? orders.at(-1).number : null };
}

/**
 * Omits an unpaid order that a later one replaced, unless its payment had to be refunded.
 *
 * @param {Database} database
 * @param {{ userId: string, cursor?: number }} filter
 * @returns {Promise<OrderPage>}
 */
export function listUserOrderPage(database, { userId, cursor }) {
	return queryPage(
		database,
		`user_id = $1 AND ($2::bigint IS NULL OR number < $2)
		AND (cancel_reason IS DISTINCT FROM 'replaced' OR is_refunded)`,
		[userId, cursor],
	);
}

/**
 * @param {Database} database
 * @param {{ status?: Order['status'], number?: number, cursor?: number }} filter
 * @returns {Promise<OrderPage>}
 */
export function listAdminOrderPage(database, { status, number, cursor }) {
	return queryPage(
		database,
		`($1::text IS NULL OR status = $1) AND ($2::bigint IS NULL OR number = $2)
		AND ($3::bigint IS NULL OR number < $3)`,
		[status, number, cursor],
	);
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<Order[]>} Oldest first.
 */
export async function listAllUserOrders(database, userId) {
	const { rows } = await database.query(`${SELECT_ORDERS} WHERE user_id = $1 ORDER BY number`, [
		userId,
	]);
	return rows;
}

/**
 * @param {Database} database
 * @param {OrderKey} key
 * @returns {Promise<Order | null>}
 */
export async function findOrder(database, { orderId, userId }) {
	const { rows } = await database.query(
		`${SELECT_ORDERS} WHERE id = $1 AND ($2::uuid IS NULL OR user_id = $2)`,
		[orderId, userId],
	);
	return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {OrderKey} key
 * @returns {Promise<Order | null>}
 */
export async function lockOrder(database, key) {
	await database.query('SELECT FROM orders WHERE id = $1 FOR UPDATE', [key.orderId]);
	return findOrder(database, key);
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {Order['status'][]} statuses
 * @returns {Promise<Order[]>}
 */
export async function lockUserOrders(database, userId, statuses) {
	const { rows } = await database.query(
		`${SELECT_ORDERS} WHERE user_id = $1 AND status = ANY ($2) FOR UPDATE OF orders`,
		[userId, statuses],
	);
	return rows;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<number>} The number of orders that are paid and have not shipped.
 */
export async function countUnshippedOrders(database, userId) {
	const { rows } = await database.query(
		`SELECT count(*) FROM orders WHERE user_id = $1 AND status = 'paid'`,
		[userId],
	);
	return rows[0].count;
}

/**
 * @param {Database} database
 * @param {Pick<Order, 'id' | 'items' | 'address' | 'totalCents'> & { userId: string }} order
 * @returns {Promise<boolean>} False if `id` is taken.
 */
export async function insertOrder(database, { id, userId, items, address, totalCents }) {
	const { rowCount } = await database.query(
		`INSERT INTO orders (id, user_id, address, total_cents) VALUES ($1, $2, $3, $4)
		ON CONFLICT (id) DO NOTHING`,
		[id, userId, address, totalCents],
	);
	if (rowCount === 0) return false;

	await database.query(
		`INSERT INTO order_items (order_id, product_id, name, category, qty, price_cents)
		SELECT $1, * FROM jsonb_to_recordset($2)
			AS item ("productId" uuid, name text, category text, qty integer, "priceCents" integer)`,
		[id, JSON.stringify(items)],
	);
	return true;
}

/**
 * @param {Database} database
 * @param {string} orderId
 * @param {object} address
 * @returns {Promise<void>}
 */
export async function updateOrderAddress(database, orderId, address) {
	await database.query('UPDATE orders SET address = $2 WHERE id = $1', [orderId, address]);
}

/**
 * @param {Database} database
 * @param {string} orderId
 * @param {{ status: Order['status'], trackingNumber?: string, cancelReason?: string }} change
 * @returns {Promise<void>}
 */
export async function updateOrderStatus(
	database,
	orderId,
	{ status, trackingNumber, cancelReason },
) {
	await database.query(
		`UPDATE orders SET
			status = $2, tracking_number = coalesce(tracking_number, $3), cancel_reason = $4,
			paid_at = CASE WHEN $2 = 'paid' THEN now() ELSE paid_at END,
			shipped_at = CASE WHEN $2 = 'shipped' THEN now() ELSE shipped_at END,
			delivered_at = CASE WHEN $2 = 'delivered' THEN now() END,
			cancelled_at = CASE WHEN $2 = 'cancelled' THEN now() END
		WHERE id = $1`,
		[orderId, status, trackingNumber, cancelReason],
	);
}
