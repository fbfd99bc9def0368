import { useTranslation } from 'react-i18next';

import SupportContact from '@/components/account/SupportContact';
import ChangePharmacyButton from '@/components/consult/ChangePharmacyButton';
import ConsultLoader from '@/components/consult/ConsultLoader';
import IntakeSummary from '@/components/consult/IntakeSummary';
import PharmacyCard from '@/components/consult/PharmacyCard';
import StatusBadge from '@/components/consult/StatusBadge';
import Screen from '@/components/layout/Screen';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { formatDateTime } from '@/lib/formatDates';
import { formatPrice } from '@/lib/formatPrice';

export default function ConsultDetailsScreen() {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.details' });
	return (
		<ConsultLoader feature="consult">
			{(consult) => (
				<Screen title={t('title')}>
					<ListGroup footnote={t('referenceHint')}>
						<ListRow title={t('status')} accessory={<StatusBadge status={consult.status} />} />
						<ListRow title={t('started')} value={formatDateTime(consult.createdAt)} />
						<ListRow title={t('price')} value={formatPrice(consult.priceCents)} />
						<ListRow title={t('reference')} value={consult.reference} />
					</ListGroup>
					<SupportContact />
					<PharmacyCard pharmacy={consult.pharmacy}>
						<ChangePharmacyButton consult={consult} />
					</PharmacyCard>
					<IntakeSummary reason={consult.reason} intake={consult.intake} />
				</Screen>
			)}
		</ConsultLoader>
	);
}
