import { useTranslation } from 'react-i18next';

import Card from '@/components/ui/card';
import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { useCopyText } from '@/components/ui/use-copy-text';

import ItemsCard from './ItemsCard';
import OrderBadges from './OrderBadges';
import OrderTimeline from './OrderTimeline';
import { formatAddress } from './shopText';

function TrackingCard({ trackingNumber }) {
	const { t } = useTranslation();
	const copyText = useCopyText(t('shop.tracking.copied'));

	return (
		<Card
			title={t('shop.tracking.title')}
			subtitle={trackingNumber}
			accessory={
				<IconButton
					icon="copy-outline"
					label={t('shop.tracking.copy')}
					onPress={() => copyText(trackingNumber)}
				/>
			}
		/>
	);
}

/**
 * The cards of an order that both its buyer and an admin see.
 *
 * @param {{ order: import('@/constants/shop').Order }} props
 */
export default function OrderDetails({ order }) {
	const { t } = useTranslation();
	return (
		<>
			<Card title={t('shop.order.status')} accessory={<OrderBadges order={order} />}>
				<OrderTimeline order={order} />
			</Card>
			{order.trackingNumber ? <TrackingCard trackingNumber={order.trackingNumber} /> : null}
			<ItemsCard items={order.items} totalCents={order.totalCents} />
			<Card title={t('shop.address.title')}>
				<Text selectable>{formatAddress(order.address)}</Text>
			</Card>
		</>
	);
}
