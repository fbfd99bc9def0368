import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsFertilityVisible } from '@/store/selectors/fertility';

/** @returns {string[]} Common questions, limited to what the user tracks. */
export function useQuickPrompts() {
	const { t } = useTranslation();
	const isFertilityVisible = useSelector(selectIsFertilityVisible);
	const names = [
		'nextPeriod',
		'cycleLength',
		'cramps',
		isFertilityVisible ? 'ovulation' : 'products',
	];
	return names.map((name) => t(`assistant.prompts.${name}`));
}
