import { useTranslation } from 'react-i18next';

import { discardConsult } from '@/api/consults';
import Screen from '@/components/layout/Screen';
import OfflineNotice from '@/components/network/OfflineNotice';
import OnlineButton from '@/components/network/OnlineButton';
import Notice from '@/components/ui/notice';
import { useConsultPayment } from '@/hooks/consults/useConsultPayment';
import { useGoBack } from '@/hooks/useGoBack';
import { formatPrice } from '@/lib/formatPrice';

import IntakeSummary from './IntakeSummary';
import PharmacyCard from './PharmacyCard';
import RedFlagAdvice from './RedFlagAdvice';
import RequestButton from './RequestButton';

/** @param {{ consult: import('@/api/client').Schemas['Consult'] }} props */
export default function UnpaidConsult({ consult }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult' });
	const goBack = useGoBack();
	const { startPayment, isPaying, failureMessage } = useConsultPayment();
	const { id, reason, intake, pharmacy, priceCents } = consult;

	const footer = (
		<>
			{failureMessage ? <Notice tone="danger" message={failureMessage} className="p-3" /> : null}
			<OnlineButton
				label={t('pay', { price: formatPrice(priceCents) })}
				isLoading={isPaying}
				onPress={() =>
					startPayment({ id, reason, intake, pharmacy, expectedPriceCents: priceCents })
				}
			/>
		</>
	);

	return (
		<Screen title={t('visitTitle')} footer={footer}>
			<OfflineNotice />
			<RedFlagAdvice redFlags={intake.redFlags} />
			<Notice icon="card" title={t('unpaid.title')} message={t('unpaid.message')} />
			<IntakeSummary reason={reason} intake={intake} />
			<PharmacyCard pharmacy={pharmacy} />
			<RequestButton
				variant="dangerGhost"
				icon="trash-outline"
				label={t('unpaid.discard')}
				confirmation={{
					title: t('unpaid.discardTitle'),
					message: t('unpaid.discardMessage'),
					confirmLabel: t('unpaid.discardConfirm'),
					isDestructive: true,
				}}
				sendRequest={(client) => discardConsult(client, id)}
				onSuccess={goBack}
			/>
		</Screen>
	);
}
