import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Card from '@/components/ui/card';
import Text from '@/components/ui/text';
import { formatMediumDate } from '@/lib/formatDates';
import { formatPrice } from '@/lib/formatPrice';
import { countUnits } from '@/lib/shop/cart';

import CategoryPicture from './CategoryPicture';
import OrderBadges from './OrderBadges';

const MAX_PICTURE_COUNT = 3;

/** @param {{ order: import('@/constants/shop').Order, onPress: () => void }} props */
export default function OrderCard({ order, onPress }) {
	const { t } = useTranslation();
	return (
		<Pressable role="button" onPress={onPress} className="active:opacity-70">
			<Card
				title={t('shop.order.title', { number: order.number })}
				subtitle={formatMediumDate(order.createdAt)}
				accessory={<OrderBadges order={order} />}
			>
				<View className="flex-row items-center gap-2">
					{order.items.slice(0, MAX_PICTURE_COUNT).map(({ productId, category }) => (
						<CategoryPicture
							key={productId}
							category={category}
							productId={productId}
							className="h-12 w-12 rounded-xl"
						/>
					))}
					<View className="flex-1 items-end">
						<Text variant="label">{formatPrice(order.totalCents)}</Text>
						<Text variant="secondary">
							{t('shop.itemCount', { count: countUnits(order.items) })}
						</Text>
					</View>
				</View>
			</Card>
		</Pressable>
	);
}
