import { cancelOpenConsults, exportConsults } from '../consults/accountData.js';
import { runTransaction } from '../database/transaction.js';
import { cancelOpenOrders, exportOrders } from '../orders/accountData.js';
import { disconnectUser } from '../realtime/socketServer.js';
import { exportShares } from '../shares/accountData.js';
import { deleteUser, lockUser } from './repository.js';

/** @typedef {import('./repository.js').User} User */

/**
 * @param {import('pg').Pool} pool
 * @param {User} user
 * @returns {Promise<{ account: User, consults: object[], orders: object[], shares: object[] }>}
 */
export async function exportAccount(pool, user) {
	const [consults, orders, shares] = await Promise.all([
		exportConsults(pool, user.id),
		exportOrders(pool, user.id),
		exportShares(pool, user.id),
	]);
	return { account: user, consults, orders, shares };
}

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function deleteAccount({ pool, io }, userId) {
	await runTransaction(pool, async (client) => {
		await lockUser(client, userId);
		await cancelOpenConsults(client, userId);
		await cancelOpenOrders(client, userId);
		await deleteUser(client, userId);
	});
	disconnectUser(io, userId);
}
