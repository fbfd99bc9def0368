import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '@/components/ui/card';
import Text from '@/components/ui/text';
import { formatPrice } from '@/lib/formatPrice';
import { countUnits } from '@/lib/shop/cart';

import CategoryPicture from './CategoryPicture';
import Totals from './Totals';

/** @param {{ items: import('@/constants/shop').CartItem[], totalCents: number }} props */
export default function ItemsCard({ items, totalCents }) {
	const { t } = useTranslation();
	return (
		<Card title={t('shop.itemCount', { count: countUnits(items) })}>
			{items.map(({ productId, name, category, qty, priceCents }) => (
				<View key={productId} accessible className="flex-row items-center gap-3">
					<CategoryPicture
						category={category}
						productId={productId}
						className="h-14 w-14 rounded-xl"
					/>
					<View className="flex-1">
						<Text className="text-sm font-medium">{name}</Text>
						<Text variant="secondary">
							{t('shop.qtyAtPrice', { qty, price: formatPrice(priceCents) })}
						</Text>
					</View>
					<Text className="text-sm font-medium">{formatPrice(qty * priceCents)}</Text>
				</View>
			))}
			<View className="h-px bg-border" />
			<Totals totalCents={totalCents} />
		</Card>
	);
}
