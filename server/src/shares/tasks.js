import { clearExpiredCalendar } from './ownerRepository.js';

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {import('graphile-worker').TaskList}
 */
export function createShareTasks({ pool }) {
	return {
		/** Deletes the dates of an invite that nobody accepted. */
		async expireInvite({ shareId }) {
			await clearExpiredCalendar(pool, shareId);
		},
	};
}
