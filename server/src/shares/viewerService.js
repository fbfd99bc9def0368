import { lockUser } from '../accounts/repository.js';
import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { hashWithSecret } from '../hashing.js';
import {
	attachViewer,
	detachViewer,
	findShareView,
	listFollowedShares,
	lockInvitedShare,
} from './viewerRepository.js';

/** @typedef {import('../app.js').Dependencies} Dependencies */
/** @typedef {import('./viewerRepository.js').FollowKey} FollowKey */

const MAX_FOLLOWED_SHARE_COUNT = 20;

/**
 * @param {Dependencies} dependencies
 * @param {{ viewerId: string, inviteCode: string, label: string }} acceptance
 * @returns {Promise<import('./viewerRepository.js').FollowedShare>}
 */
export function acceptInvite({ pool, config }, { viewerId, inviteCode, label }) {
	const inviteHash = hashWithSecret(inviteCode, config.HASH_SECRET);

	return runTransaction(pool, async (client) => {
		const user = await lockUser(client, viewerId);
		if (!user) throw new ApiError('unauthorized', 'The account was deleted');
		const share = await lockInvitedShare(client, { inviteHash, viewerId });
		if (!share) throw new ApiError('invalid_code', 'inviteCode is unknown, used or expired');
		if (share.ownerId === viewerId) {
			throw new ApiError('forbidden', 'The owner of a share cannot accept its inviteCode');
		}
		const followedShares = await listFollowedShares(client, viewerId);
		if (followedShares.filter(({ id }) => id !== share.id).length >= MAX_FOLLOWED_SHARE_COUNT) {
			throw new ApiError(
				'limit_reached',
				`A user follows at most ${MAX_FOLLOWED_SHARE_COUNT} shares`,
			);
		}
		await attachViewer(client, { viewerId, shareId: share.id, label });
		return { id: share.id, label, status: 'active', parts: share.parts };
	});
}

/**
 * @param {Dependencies} dependencies
 * @param {FollowKey} key
 * @returns {Promise<import('./viewerRepository.js').ShareView>}
 */
export async function getShareView({ pool }, key) {
	const view = await findShareView(pool, key);
	if (!view) throw new ApiError('not_found', 'The user does not follow this shareId');
	if (!view.calendar) throw new ApiError('share_revoked', 'Access to this shareId has ended');
	return view;
}

/**
 * @param {Dependencies} dependencies
 * @param {FollowKey} key
 * @returns {Promise<void>}
 */
export async function unfollowShare({ pool }, key) {
	const wasFollowed = await runTransaction(pool, (client) => detachViewer(client, key));
	if (!wasFollowed) throw new ApiError('not_found', 'The user does not follow this shareId');
}
