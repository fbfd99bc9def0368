import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from '@/components/ui/badge';
import ListRow from '@/components/ui/list-row';
import { REASON_STYLES } from '@/constants/consult';

/** @param {{ consult: import('@/api/client').Schemas['AssignedConsult'] }} props */
export default function AssignedConsultRow({ consult }) {
	const { t } = useTranslation();
	const router = useRouter();
	const { id, reason, patientName, isAwaitingReply, unsentPrescriptionCount } = consult;
	const hasUnsentPrescription = unsentPrescriptionCount > 0;
	const badges = (
		<View className="items-end gap-1">
			{isAwaitingReply && <Badge label={t('doctor.queue.awaitingReply')} />}
			{hasUnsentPrescription && (
				<Badge
					tone="warning"
					label={t('doctor.queue.unsent', { count: unsentPrescriptionCount })}
				/>
			)}
		</View>
	);

	return (
		<ListRow
			{...REASON_STYLES[reason]}
			title={patientName}
			subtitle={t(`consult.reasons.${reason}`)}
			accessory={isAwaitingReply || hasUnsentPrescription ? badges : undefined}
			onPress={() => router.push(`/doctor/${id}`)}
		/>
	);
}
