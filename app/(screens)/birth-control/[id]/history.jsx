import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import DoseHistory from '@/components/birthControl/DoseHistory';
import MissingMethod from '@/components/birthControl/MissingMethod';
import Screen from '@/components/layout/Screen';
import { selectMethod } from '@/store/selectors/birthControl';

export default function DoseHistoryScreen() {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams();
	const method = useSelector((state) => selectMethod(state, id));

	return (
		<Screen title={t('birthControl.history.title')} isScrollable={false}>
			{method ? <DoseHistory method={method} /> : <MissingMethod />}
		</Screen>
	);
}
