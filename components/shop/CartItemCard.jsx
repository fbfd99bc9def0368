import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import Card from '@/components/ui/card';
import IconButton from '@/components/ui/icon-button';
import Stepper from '@/components/ui/stepper';
import Text from '@/components/ui/text';
import { MAX_ITEM_QTY } from '@/constants/shop';
import { formatPrice } from '@/lib/formatPrice';
import { updateCartItems } from '@/store/cartSlice';

import CategoryPicture from './CategoryPicture';

/** @param {{ item: import('@/constants/shop').CartItem }} props */
export default function CartItemCard({ item }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { productId, name, category, priceCents } = item;
	const setQty = (qty) => dispatch(updateCartItems([{ productId, qty }]));

	return (
		<Card className="flex-row p-3">
			<CategoryPicture category={category} productId={productId} className="h-24 w-24 rounded-xl" />
			<View className="flex-1">
				<Text variant="label">{name}</Text>
				<Text variant="secondary">{t('shop.unitPrice', { price: formatPrice(priceCents) })}</Text>
				<View className="mt-2 flex-row items-center justify-between">
					<Stepper
						label={t('shop.qty', { name })}
						value={item.qty}
						range={{ min: 1, max: MAX_ITEM_QTY }}
						onChange={setQty}
					/>
					<IconButton
						icon="trash-outline"
						color="muted"
						label={t('shop.cart.remove', { name })}
						onPress={() => setQty(0)}
					/>
				</View>
				{item.qty === MAX_ITEM_QTY && (
					<Text variant="caption" className="mt-1">
						{t('shop.limits.qty', { maxQty: MAX_ITEM_QTY })}
					</Text>
				)}
			</View>
		</Card>
	);
}
