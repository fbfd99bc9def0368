import { deleteExpiredEmailCodes } from './emailCodeRepository.js';

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {import('graphile-worker').TaskList}
 */
export function createAccountTasks({ pool }) {
	return { deleteExpiredEmailCodes: () => deleteExpiredEmailCodes(pool) };
}
