import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { releaseConsult } from '@/api/doctors';
import ConsultChat from '@/components/consult/ConsultChat';
import PrescriptionCard from '@/components/consult/PrescriptionCard';
import RequestButton from '@/components/consult/RequestButton';
import Screen from '@/components/layout/Screen';
import Badge from '@/components/ui/badge';
import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import Text from '@/components/ui/text';
import { useConsultChat } from '@/hooks/consults/useConsultChat';
import { useGoBack } from '@/hooks/useGoBack';
import { formatDateTime } from '@/lib/formatDates';

import PatientOverview from './PatientOverview';

const ACTION_PROPS = { variant: 'secondary', className: 'min-h-11 grow px-3' };

/** @param {{ consult: import('@/api/client').Schemas['Consult'] }} props */
export default function DoctorChat({ consult }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'doctor.visit' });
	const router = useRouter();
	const goBack = useGoBack();
	const chat = useConsultChat(consult.id);
	const openScreen = (path) => router.push(`/doctor/${consult.id}/${path}`);

	function renderPrescription(prescription) {
		const { id, pharmacy, sentAt } = prescription;
		return (
			<PrescriptionCard prescription={prescription}>
				{sentAt ? (
					<Text variant="secondary">
						{t('phonedIn', { name: pharmacy.name, time: formatDateTime(sentAt) })}
					</Text>
				) : (
					<Button label={t('phoneIn')} onPress={() => openScreen(`call?prescriptionId=${id}`)} />
				)}
			</PrescriptionCard>
		);
	}

	return (
		<Screen
			title={consult.intake.name}
			isScrollable={false}
			actions={<Button variant="ghost" label={t('intake')} onPress={() => openScreen('intake')} />}
		>
			{consult.intake.redFlags.length > 0 && (
				<Badge tone="danger" label={t('redFlagReminder')} className="mx-4 mb-2 items-center" />
			)}
			{consult.status === 'active' && (
				<View className="flex-row flex-wrap gap-2 border-b border-border px-4 pb-3">
					<Button
						{...ACTION_PROPS}
						label={t('prescribe')}
						onPress={() => openScreen('prescribe')}
					/>
					<Button {...ACTION_PROPS} label={t('close')} onPress={() => openScreen('close')} />
					<RequestButton
						{...ACTION_PROPS}
						feature="doctor"
						label={t('release')}
						confirmation={{
							title: t('releaseTitle'),
							message: t('releaseMessage'),
							confirmLabel: t('releaseConfirm'),
							isDestructive: true,
						}}
						sendRequest={(client) => releaseConsult(client, consult.id)}
						onSuccess={goBack}
					/>
				</View>
			)}
			<ConsultChat
				consult={consult}
				chat={chat}
				ownRole="doctor"
				renderPrescription={renderPrescription}
				header={<PatientOverview consult={consult} />}
				footer={
					<>
						{consult.status === 'refunded' && <Notice message={t('refunded')} />}
						<Button variant="secondary" label={t('backToQueue')} onPress={goBack} />
					</>
				}
			/>
		</Screen>
	);
}
