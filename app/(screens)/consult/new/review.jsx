import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import IntakeStep from '@/components/consult/intake/IntakeStep';
import OfferCard from '@/components/consult/intake/OfferCard';
import IntakeSummary from '@/components/consult/IntakeSummary';
import PharmacyCard from '@/components/consult/PharmacyCard';
import RedFlagAdvice from '@/components/consult/RedFlagAdvice';
import OnlineButton from '@/components/network/OnlineButton';
import QueryView from '@/components/network/QueryView';
import Notice from '@/components/ui/notice';
import { ADULT_AGE } from '@/constants/consult';
import { useConsultDraft } from '@/hooks/consults/useConsultDraft';
import { useConsultPayment } from '@/hooks/consults/useConsultPayment';
import { useConsultOffer } from '@/hooks/consults/useConsults';
import { calculateAge } from '@/lib/consult/birthDate';
import { formatPrice } from '@/lib/formatPrice';

export default function ReviewStep() {
	const { t } = useTranslation();
	const { id, reason, pharmacy, getIntake, markPaid } = useConsultDraft();
	const intake = getIntake();
	const offerQuery = useConsultOffer(intake?.state);
	const { startPayment, isPaying, failureMessage } = useConsultPayment(markPaid);
	if (!intake || !pharmacy) return <Redirect href="/consult/new" />;

	const offer = offerQuery.data;
	const payButton = offer?.isPaymentAvailable && offer.isStateCovered && (
		<OnlineButton
			label={t('consult.pay', { price: formatPrice(offer.priceCents) })}
			isLoading={isPaying}
			onPress={() =>
				startPayment({ id, reason, intake, pharmacy, expectedPriceCents: offer.priceCents })
			}
		/>
	);

	return (
		<IntakeStep step="review" errorMessage={failureMessage} footer={payButton}>
			<RedFlagAdvice redFlags={intake.redFlags} />
			<QueryView query={offerQuery}>
				{() => <OfferCard offer={offer} state={intake.state} />}
			</QueryView>
			{calculateAge(intake.birthDate, new Date()) < ADULT_AGE && (
				<Notice tone="warning" message={t('consult.steps.review.minor')} />
			)}
			<Notice
				icon="lock-closed"
				title={t('consult.steps.review.privacyTitle')}
				message={t('consult.steps.review.privacy')}
			/>
			<IntakeSummary reason={reason} intake={intake} />
			<PharmacyCard pharmacy={pharmacy} />
		</IntakeStep>
	);
}
