import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { LOW_STOCK_THRESHOLD } from '@/constants/shop';
import { formatPrice } from '@/lib/formatPrice';

import CategoryPicture from './CategoryPicture';
import StockBadge from './StockBadge';
import { useAddToCart } from './useAddToCart';

/**
 * One cell of the two-column product grid.
 *
 * @param {{ product: import('@/constants/shop').Product }} props
 */
export default function ProductCard({ product }) {
	const { t } = useTranslation();
	const router = useRouter();
	const { cartQty, addUnit } = useAddToCart(product);
	const { id, name, category, priceCents, stock } = product;

	return (
		<View className="w-1/2 px-1.5">
			<Pressable
				role="button"
				onPress={() => router.push(`/products/${id}`)}
				className="gap-0.5 active:opacity-70"
			>
				<CategoryPicture category={category} productId={id} className="mb-1.5 h-40 rounded-2xl" />
				<Text className="text-sm font-medium">{name}</Text>
				<View className="flex-row flex-wrap items-center gap-x-2">
					<Text className="font-bold">{formatPrice(priceCents)}</Text>
					{cartQty > 0 && (
						<Text className="text-xs font-semibold text-primary">
							{t('shop.inCart', { qty: cartQty })}
						</Text>
					)}
				</View>
				{stock <= LOW_STOCK_THRESHOLD && (
					<StockBadge stock={stock} className="absolute left-2 top-2 bg-background" />
				)}
			</Pressable>
			{stock > 0 && (
				<IconButton
					icon="add"
					label={t('shop.addNamed', { name })}
					onPress={addUnit}
					className="absolute right-3 top-[110px] bg-background"
				/>
			)}
		</View>
	);
}
