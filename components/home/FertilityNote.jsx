import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Text from '@/components/ui/text';
import { selectHasHormonalMethod } from '@/store/selectors/birthControl';
import { selectIsTracked } from '@/store/settingsSlice';

/** The caution that accompanies the fertile window, or the reason that the window is hidden. */
export default function FertilityNote() {
	const { t } = useTranslation();
	const isTracked = useSelector((state) => selectIsTracked(state, 'fertility'));
	const hasHormonalMethod = useSelector(selectHasHormonalMethod);
	if (!isTracked) return null;

	return (
		<Text variant="caption" className="px-2 pb-2">
			{t(hasHormonalMethod ? 'birthControl.fertilityHidden' : 'calendar.notBirthControl')}
		</Text>
	);
}
