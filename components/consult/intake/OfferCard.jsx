import { useTranslation } from 'react-i18next';

import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Notice from '@/components/ui/notice';
import { US_STATES } from '@/constants/usStates';
import { formatPrice } from '@/lib/formatPrice';

/** @param {{ offer: import('@/api/client').Schemas['ConsultOffer'], state: string }} props */
export default function OfferCard({ offer, state }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.offer' });
	const stateName = US_STATES[state];

	if (!offer.isPaymentAvailable) return <Notice tone="warning" message={t('unavailable')} />;
	if (!offer.isStateCovered) {
		return <Notice tone="warning" message={t('stateNotCovered', { stateName })} />;
	}
	return (
		<ListGroup>
			<ListRow
				icon="card"
				title={t('total', { price: formatPrice(offer.priceCents) })}
				subtitle={t('totalHint')}
			/>
			<ListRow
				icon={offer.isDoctorOnline ? 'checkmark-circle' : 'time'}
				tone={offer.isDoctorOnline ? 'fertile' : 'warning'}
				title={t(offer.isDoctorOnline ? 'doctorOnline' : 'doctorOffline', { stateName })}
				subtitle={t('refundHint')}
			/>
		</ListGroup>
	);
}
