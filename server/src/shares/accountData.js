import { listOwnedCalendars } from './ownerRepository.js';
import { listFollowedShares } from './viewerRepository.js';

/**
 * @param {import('../database/pool.js').Database} database
 * @param {string} userId
 * @returns {Promise<object[]>} The user's own shares with their dates, then the shares that the
 *   user follows, without the other person's dates.
 */
export async function exportShares(database, userId) {
	const ownedShares = await listOwnedCalendars(database, userId);
	const followedShares = await listFollowedShares(database, userId);
	return [
		...ownedShares.map((share) => ({ role: 'owner', ...share })),
		...followedShares.map((share) => ({ role: 'viewer', ...share })),
	];
}
