import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Screen from '@/components/layout/Screen';
import ScrollBody from '@/components/layout/ScrollBody';
import Button from '@/components/ui/button';
import CallButton from '@/components/ui/call-button';
import ListRow from '@/components/ui/list-row';
import Notice from '@/components/ui/notice';
import Text from '@/components/ui/text';
import { useConsultChat } from '@/hooks/consults/useConsultChat';
import { formatDateTime } from '@/lib/formatDates';

import ChangePharmacyButton from './ChangePharmacyButton';
import ConsultChat from './ConsultChat';
import PrescriptionCard from './PrescriptionCard';
import RefundNotice from './RefundNotice';
import WaitingRoom from './WaitingRoom';

/**
 * The patient's waiting room, chat and record.
 *
 * @param {{ consult: import('@/api/client').Schemas['Consult'] }} props
 */
export default function PaidConsult({ consult }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult' });
	const router = useRouter();
	const chat = useConsultChat(consult.id);
	const { doctor, status, pharmacy } = consult;

	function renderPrescription(prescription) {
		const { id, sentAt } = prescription;
		return (
			<PrescriptionCard key={id} prescription={prescription}>
				{sentAt ? (
					<>
						<Text>{t('prescription.sentMessage', { name: pharmacy.name })}</Text>
						<Text variant="secondary">
							{[formatDateTime(sentAt), pharmacy.address, pharmacy.hours]
								.filter(Boolean)
								.join('\n')}
						</Text>
						<CallButton variant="surface" label={t('pharmacy.call')} phone={pharmacy.phone} />
					</>
				) : (
					<>
						<Text>{t('prescription.unsentMessage', { name: pharmacy.name })}</Text>
						<ChangePharmacyButton consult={consult} />
					</>
				)}
			</PrescriptionCard>
		);
	}

	return (
		<Screen
			title={t('visitTitle')}
			isScrollable={false}
			actions={
				<Button
					variant="ghost"
					label={t('details.action')}
					className="px-2"
					onPress={() => router.push(`/consults/${consult.id}/details`)}
				/>
			}
		>
			{doctor && (
				<View className="border-b border-border">
					<ListRow
						icon="medkit"
						title={doctor.name}
						subtitle={t('chat.certification', { certification: doctor.certification })}
					/>
				</View>
			)}
			{status === 'waiting' ? (
				<ScrollBody>
					<WaitingRoom consult={consult} />
					{consult.prescriptions.map(renderPrescription)}
				</ScrollBody>
			) : (
				<ConsultChat
					consult={consult}
					chat={chat}
					ownRole="patient"
					renderPrescription={renderPrescription}
					header={doctor && <Notice icon="lock-closed" message={t('chat.intro')} />}
					footer={status === 'refunded' && <RefundNotice consult={consult} />}
				/>
			)}
		</Screen>
	);
}
