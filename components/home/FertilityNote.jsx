import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Text from '@/components/ui/text';
import { selectIsFertilityVisible } from '@/store/selectors/fertility';

/** The caution that accompanies the fertile window. */
export default function FertilityNote() {
	const { t } = useTranslation();
	const isFertilityVisible = useSelector(selectIsFertilityVisible);
	if (!isFertilityVisible) return null;

	return (
		<Text variant="caption" className="px-2 pb-2">
			{t('calendar.notBirthControl')}
		</Text>
	);
}
