/**
 * @param {object} [overrides]
 * @returns {import('@/api/client').Schemas['OwnedShare']} An accepted share of period days.
 */
export function buildOwnedShare(overrides) {
	return {
		id: 'share-1',
		label: 'Sam',
		parts: ['period'],
		status: 'active',
		version: 1,
		inviteExpiresAt: '2026-06-22T19:00:00.000Z',
		isInviteExpired: false,
		...overrides,
	};
}
