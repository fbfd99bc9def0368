import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { extendWait, refundConsult } from '@/api/consults';
import OfflineNotice from '@/components/network/OfflineNotice';
import PermissionNotice from '@/components/reminders/PermissionNotice';
import EmptyState from '@/components/ui/empty-state';
import { formatPrice } from '@/lib/formatPrice';

import ChangePharmacyButton from './ChangePharmacyButton';
import PharmacyCard from './PharmacyCard';
import RedFlagAdvice from './RedFlagAdvice';
import RequestButton from './RequestButton';

/** @param {{ consult: import('@/api/client').Schemas['Consult'] }} props */
export default function WaitingRoom({ consult }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.waiting' });
	const price = formatPrice(consult.priceCents);
	const requestRefund = (client) => refundConsult(client, consult.id);

	// With no push service, only an open app learns at once that a doctor has joined.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });

	return (
		<>
			<OfflineNotice />
			<RedFlagAdvice redFlags={consult.intake.redFlags} />
			{consult.isWaitOverdue ? (
				<EmptyState
					icon="time"
					tone="warning"
					title={t('overdueTitle')}
					message={t('overdueMessage', { price })}
				>
					<RequestButton
						label={t('keepWaiting')}
						sendRequest={(client) => extendWait(client, consult.id)}
					/>
					<RequestButton variant="secondary" label={t('refund')} sendRequest={requestRefund} />
				</EmptyState>
			) : (
				<EmptyState icon="hourglass" title={t('title')} message={t('message')}>
					<RequestButton
						variant="ghost"
						label={t('cancel')}
						confirmation={{
							title: t('cancelTitle'),
							message: t('cancelMessage', { price }),
							confirmLabel: t('refund'),
							cancelLabel: t('keepWaiting'),
						}}
						sendRequest={requestRefund}
					/>
				</EmptyState>
			)}
			<PermissionNotice deniedMessage={t('notificationsDenied')} />
			<PharmacyCard pharmacy={consult.pharmacy}>
				<ChangePharmacyButton consult={consult} />
			</PharmacyCard>
		</>
	);
}
