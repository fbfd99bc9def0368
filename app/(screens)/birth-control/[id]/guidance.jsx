import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import MissedDoseGuidance from '@/components/birthControl/MissedDoseGuidance';
import MissingMethod from '@/components/birthControl/MissingMethod';
import ConsultButton from '@/components/consult/ConsultButton';
import Screen from '@/components/layout/Screen';
import { selectMethod } from '@/store/selectors/birthControl';

export default function GuidanceScreen() {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams();
	const method = useSelector((state) => selectMethod(state, id));

	return (
		<Screen
			title={t('birthControl.guidance.title')}
			footer={<ConsultButton reason="birth_control" />}
		>
			{method ? <MissedDoseGuidance method={method} /> : <MissingMethod />}
		</Screen>
	);
}
