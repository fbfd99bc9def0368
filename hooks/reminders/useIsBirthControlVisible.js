import { useSelector } from 'react-redux';

import { selectBirthControls } from '@/store/birthControlsSlice';
import { selectIsTracked } from '@/store/settingsSlice';

/** @returns {boolean} True while the category is tracked, or a method still sends reminders. */
export function useIsBirthControlVisible() {
	return useSelector(
		(state) =>
			selectIsTracked(state, 'birthControl') ||
			selectBirthControls(state).some((method) => method.active),
	);
}
