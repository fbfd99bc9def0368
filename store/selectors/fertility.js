import { selectIsTracked } from '../settingsSlice';

/**
 * @param {object} state
 * @returns {boolean} Whether the fertile window and ovulation are shown.
 */
export function selectIsFertilityVisible(state) {
	return selectIsTracked(state, 'fertility');
}
