import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatOptions } from '@/components/consult/consultText';
import DetailList from '@/components/consult/DetailList';
import Badge from '@/components/ui/badge';
import Card from '@/components/ui/card';
import Notice from '@/components/ui/notice';
import { ADULT_AGE } from '@/constants/consult';
import { US_STATES } from '@/constants/usStates';
import { calculateAge } from '@/lib/consult/birthDate';

/**
 * What a doctor must know before replying or prescribing.
 *
 * @param {{ consult: import('@/api/client').Schemas['Consult'] }} props
 */
export default function PatientOverview({ consult }) {
	const { t } = useTranslation();
	const { birthDate, state, redFlags, allergies, medicines, answers } = consult.intake;
	const age = calculateAge(birthDate, consult.createdAt);
	const pregnancyEntries = ['pregnancyChance', 'pregnancyTest']
		.filter((id) => id in answers)
		.map((id) => [t(`consult.labels.${id}`), formatOptions([answers[id]])]);

	return (
		<View className="gap-3">
			{redFlags.length > 0 && (
				<Notice
					tone="danger"
					title={t('doctor.visit.redFlags')}
					message={formatOptions(redFlags)}
				/>
			)}
			<Card
				title={t(`consult.reasons.${consult.reason}`)}
				subtitle={t('doctor.visit.demographics', { age, stateName: US_STATES[state] })}
				accessory={age < ADULT_AGE && <Badge tone="warning" label={t('doctor.visit.minor')} />}
			>
				<DetailList
					entries={[
						[t('consult.labels.allergies'), allergies],
						[t('consult.labels.medicines'), medicines],
						...pregnancyEntries,
					]}
				/>
			</Card>
		</View>
	);
}
