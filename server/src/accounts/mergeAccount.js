import { ApiError } from '../errors.js';
import { lockUserOrders } from '../orders/repository.js';
import { cancelOrder } from '../orders/status.js';
import { disconnectUser } from '../realtime/socketServer.js';
import { redeemEmailCode } from './emailCodes.js';
import { deleteUser, lockUser, transferServerRecords } from './repository.js';
import { createSession } from './service.js';

/**
 * Signs in, moves the anonymous account's server-only records to that account, and deletes it.
 *
 * @param {import('../app.js').Dependencies} dependencies
 * @param {string} sourceUserId
 * @param {import('./emailCodes.js').CodeSubmission} submission
 * @returns {Promise<import('./service.js').SignInResult>}
 */
export async function mergeAccount(dependencies, sourceUserId, submission) {
	const signInResult = await redeemEmailCode(dependencies, submission, async (client) => {
		const sourceUser = await lockUser(client, sourceUserId);
		if (!sourceUser?.isAnonymous)
			throw new ApiError('invalid_status', 'The account is not anonymous');

		// An account holds at most one unpaid order.
		const [unpaidOrder] = await lockUserOrders(client, sourceUserId, ['pending']);
		if (unpaidOrder) await cancelOrder(client, unpaidOrder, 'user');

		const session = await createSession(client, submission.email);
		await transferServerRecords(client, { sourceUserId, targetUserId: session.user.id });
		await deleteUser(client, sourceUserId);
		return session;
	});
	disconnectUser(dependencies.io, sourceUserId);
	return signInResult;
}
