import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IntakeStep from '@/components/consult/intake/IntakeStep';
import OfflineNotice from '@/components/network/OfflineNotice';
import Button from '@/components/ui/button';
import ListGroup from '@/components/ui/list-group';
import Notice from '@/components/ui/notice';
import RadioRow from '@/components/ui/radio-row';
import { CONSULT_REASONS, REASON_STYLES } from '@/constants/consult';
import { useConsultDraft } from '@/hooks/consults/useConsultDraft';
import { useConsultOffer, useConsults } from '@/hooks/consults/useConsults';
import { findOpenConsult } from '@/lib/consult/findOpenConsult';
import { formatPrice } from '@/lib/formatPrice';

/** The `reason` parameter preselects a reason. */
export default function ReasonStep() {
	const { t } = useTranslation();
	const router = useRouter();
	const params = useLocalSearchParams();
	const { selectReason } = useConsultDraft();
	const { data: offer } = useConsultOffer();
	const openConsult = findOpenConsult(useConsults().data);
	const [reason, setReason] = useState(CONSULT_REASONS.find((id) => id === params.reason));
	const [isSubmitted, setIsSubmitted] = useState(false);

	function handleContinue() {
		setIsSubmitted(true);
		if (!reason) return;
		selectReason(reason);
		router.navigate('/consult/new/safety');
	}

	return (
		<IntakeStep
			step="reason"
			errorMessage={isSubmitted && !reason ? t('consult.validation.reason') : null}
			footer={<Button label={t('common.continue')} onPress={handleContinue} />}
		>
			<OfflineNotice />
			{openConsult && (
				<Notice message={t('consult.errors.consult_open')}>
					<Button
						variant="surface"
						label={t('consult.openVisit')}
						onPress={() => router.replace(`/consults/${openConsult.id}`)}
					/>
				</Notice>
			)}
			{offer && !(offer.isPaymentAvailable && offer.isStateCovered) && (
				<Notice tone="warning" message={t('consult.offer.unavailable')} />
			)}
			<ListGroup
				footnote={offer && t('consult.offer.price', { price: formatPrice(offer.priceCents) })}
			>
				{CONSULT_REASONS.map((id) => (
					<RadioRow
						key={id}
						title={t(`consult.reasons.${id}`)}
						subtitle={t(`consult.reasonHints.${id}`)}
						isSelected={id === reason}
						onPress={() => setReason(id)}
						{...REASON_STYLES[id]}
					/>
				))}
			</ListGroup>
		</IntakeStep>
	);
}
