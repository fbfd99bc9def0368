import { useTranslation } from 'react-i18next';

import { refundConsultAsAdmin } from '@/api/consults';
import Card from '@/components/ui/card';
import { showToast } from '@/components/ui/toast';
import { formatDateTime } from '@/lib/formatDates';
import { formatPrice } from '@/lib/formatPrice';

import RequestButton from './RequestButton';
import StatusBadge from './StatusBadge';

/** @param {{ consult: import('@/api/client').Schemas['BilledConsult'] }} props */
export default function BilledConsultCard({ consult }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.admin' });
	const { id, reference, status, paidAt } = consult;
	const price = formatPrice(consult.priceCents);

	return (
		<Card
			title={reference}
			subtitle={`${price} · ${formatDateTime(paidAt)}`}
			accessory={<StatusBadge status={status} />}
		>
			{status !== 'refunded' && (
				<RequestButton
					variant="surface"
					label={t('refund')}
					aria-label={t('refundLabel', { reference })}
					confirmation={{
						title: t('refundTitle', { reference }),
						message: t(status === 'closed' ? 'refundMessage' : 'refundOpenMessage'),
						confirmLabel: t('refundConfirm', { price }),
						isDestructive: true,
					}}
					sendRequest={(client) => refundConsultAsAdmin(client, id)}
					onSuccess={() => showToast(t('refunded', { reference }))}
				/>
			)}
		</Card>
	);
}
