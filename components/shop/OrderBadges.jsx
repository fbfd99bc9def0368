import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from '@/components/ui/badge';

const STATUS_TONES = {
	pending: 'warning',
	paid: 'primary',
	shipped: 'pms',
	delivered: 'fertile',
	cancelled: 'danger',
};

/** @param {{ order: import('@/constants/shop').Order }} props */
export default function OrderBadges({ order: { status, isRefunded } }) {
	const { t } = useTranslation();
	return (
		<View className="items-end gap-1">
			<Badge tone={STATUS_TONES[status]} label={t(`shop.statuses.${status}`)} />
			{isRefunded && <Badge tone="warning" label={t('shop.order.refunded')} />}
		</View>
	);
}
