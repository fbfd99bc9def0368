import { selectProfile } from '../profileSlice';

/**
 * @param {object} state
 * @returns {string} The path of the user's first screen. Navigating to a protected one does nothing.
 */
export function selectStartPath(state) {
	const { role, isOnboarded, isViewer } = selectProfile(state);
	if (role !== 'user') return `/${role}`;
	if (isOnboarded) return '/';
	return isViewer ? '/following' : '/welcome';
}
