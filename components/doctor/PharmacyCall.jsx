import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { confirmPrescriptionSent, withdrawPrescription } from '@/api/doctors';
import DetailList from '@/components/consult/DetailList';
import PharmacyCard from '@/components/consult/PharmacyCard';
import PrescriptionCard from '@/components/consult/PrescriptionCard';
import RequestButton from '@/components/consult/RequestButton';
import Screen from '@/components/layout/Screen';
import Button from '@/components/ui/button';
import CallButton from '@/components/ui/call-button';
import Card from '@/components/ui/card';
import Notice from '@/components/ui/notice';
import { useGoBack } from '@/hooks/useGoBack';
import { formatMediumDate } from '@/lib/formatDates';

/**
 * What a doctor reads to the pharmacist, and the confirmation that marks the prescription as sent.
 *
 * @param {{ consult: import('@/api/client').Schemas['Consult'], prescriptionId: string }} props
 */
export default function PharmacyCall({ consult, prescriptionId }) {
	const { t } = useTranslation();
	const goBack = useGoBack();
	// The patient can change the pharmacy during the call, which the doctor has to acknowledge.
	const [pharmacy, setPharmacy] = useState(consult.pharmacy);
	const { intake, doctor } = consult;
	const prescription = consult.prescriptions.find(({ id }) => id === prescriptionId);

	if (!prescription) {
		return (
			<Screen title={t('doctor.call.title')}>
				<Notice message={t('doctor.call.withdrawn')} />
			</Screen>
		);
	}

	const footer = shallowEqual(pharmacy, consult.pharmacy) ? (
		<RequestButton
			feature="doctor"
			label={t('doctor.call.markSent')}
			confirmation={{
				title: t('doctor.call.confirmTitle', { name: pharmacy.name }),
				message: t('doctor.call.confirmMessage'),
				confirmLabel: t('doctor.call.confirm'),
			}}
			sendRequest={(client) => confirmPrescriptionSent(client, { prescriptionId, pharmacy })}
			onSuccess={goBack}
		/>
	) : (
		<Notice tone="danger" message={t('doctor.errors.pharmacy_changed')}>
			<Button
				variant="surface"
				label={t('doctor.call.showNewPharmacy')}
				onPress={() => setPharmacy(consult.pharmacy)}
			/>
		</Notice>
	);

	return (
		<Screen title={t('doctor.call.title')} footer={footer}>
			<PharmacyCard pharmacy={pharmacy}>
				<CallButton variant="surface" label={t('consult.pharmacy.call')} phone={pharmacy.phone} />
			</PharmacyCard>
			<PrescriptionCard prescription={prescription}>
				<DetailList
					entries={[
						[t('doctor.prescribe.rxcui'), prescription.rxcui],
						[t('doctor.call.npi'), doctor.npi],
					]}
				/>
			</PrescriptionCard>
			<Card title={t('consult.labels.patient')}>
				<DetailList
					entries={[
						[t('consult.labels.name'), intake.name],
						[t('consult.labels.birthDate'), formatMediumDate(intake.birthDate)],
						[t('consult.labels.phone'), intake.phone],
						[t('consult.labels.allergies'), intake.allergies],
					]}
				/>
			</Card>
			<RequestButton
				feature="doctor"
				variant="dangerGhost"
				label={t('doctor.call.withdraw')}
				confirmation={{
					title: t('doctor.call.withdrawTitle'),
					message: t('doctor.call.withdrawMessage'),
					confirmLabel: t('doctor.call.withdrawConfirm'),
					isDestructive: true,
				}}
				sendRequest={(client) => withdrawPrescription(client, prescriptionId)}
				onSuccess={goBack}
			/>
		</Screen>
	);
}
