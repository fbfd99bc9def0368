import { lockUserOrders } from './repository.js';
import { cancelOrder } from './status.js';
import { lockItemProducts } from './stock.js';

export { countUnshippedOrders, listAllUserOrders as exportOrders } from './repository.js';

/**
 * Cancels and refunds each order that has not shipped.
 *
 * @param {import('pg').PoolClient} client The transaction that has locked the user, and then deletes it.
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function cancelOpenOrders(client, userId) {
	const orders = await lockUserOrders(client, userId, ['pending', 'paid']);
	const items = orders.flatMap((order) => order.items);
	await lockItemProducts(client, items);
	for (const order of orders) await cancelOrder(client, order, 'user');
}
