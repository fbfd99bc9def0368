import { selectIsTracked } from '../settingsSlice';
import { selectHasHormonalMethod } from './birthControl';

/**
 * @param {object} state
 * @returns {boolean} Whether the fertile window and ovulation are shown.
 */
export function selectIsFertilityVisible(state) {
	return selectIsTracked(state, 'fertility') && !selectHasHormonalMethod(state);
}
