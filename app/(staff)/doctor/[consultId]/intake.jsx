import { useTranslation } from 'react-i18next';

import ConsultLoader from '@/components/consult/ConsultLoader';
import IntakeSummary from '@/components/consult/IntakeSummary';
import PharmacyCard from '@/components/consult/PharmacyCard';
import Screen from '@/components/layout/Screen';

export default function IntakeScreen() {
	const { t } = useTranslation();
	return (
		<ConsultLoader feature="doctor">
			{({ reason, intake, pharmacy }) => (
				<Screen title={t('doctor.visit.intake')}>
					<IntakeSummary reason={reason} intake={intake} />
					<PharmacyCard pharmacy={pharmacy} />
				</Screen>
			)}
		</ConsultLoader>
	);
}
