import { useTranslation } from 'react-i18next';

import Notice from '@/components/ui/notice';
import { formatPrice } from '@/lib/formatPrice';

/**
 * Tells the buyer what happened to the order, or what happens next.
 *
 * @param {{ order: import('@/constants/shop').Order }} props
 */
export default function OrderStatusNotice({
	order: { status, cancelReason, isRefunded, totalCents },
}) {
	const { t } = useTranslation();
	const refundMessage = t('shop.order.refundMessage', { price: formatPrice(totalCents) });

	if (status === 'cancelled') {
		return (
			<Notice
				title={t(`shop.cancelReasons.${cancelReason}`)}
				message={isRefunded ? refundMessage : t('shop.order.notCharged')}
			/>
		);
	}
	if (isRefunded) return <Notice message={refundMessage} />;
	if (status === 'pending')
		return <Notice tone="warning" icon="time" message={t('shop.order.unpaid')} />;
	if (status === 'paid') {
		return (
			<Notice
				tone="fertile"
				icon="checkmark-circle"
				title={t('shop.order.confirmedTitle')}
				message={t('shop.order.confirmedMessage')}
			/>
		);
	}
	return null;
}
