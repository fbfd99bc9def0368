import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import Button from '@/components/ui/button';
import Stepper from '@/components/ui/stepper';
import { updateCartItems } from '@/store/cartSlice';

import { useAddToCart } from './useAddToCart';

// The stepper has no maximum, so that `addUnit` can explain a limit.
const QTY_RANGE = { min: 0, max: Infinity };

/** @param {{ product: import('@/constants/shop').Product }} props */
export default function AddToCartBar({ product }) {
	const { t } = useTranslation();
	const router = useRouter();
	const dispatch = useDispatch();
	const { cartQty, addUnit } = useAddToCart(product);

	function changeQty(qty) {
		if (qty > cartQty) addUnit();
		else dispatch(updateCartItems([{ productId: product.id, qty }]));
	}

	if (product.stock === 0 && cartQty === 0)
		return <Button label={t('shop.stock.soldOut')} disabled />;
	if (cartQty === 0) return <Button icon="cart" label={t('shop.add')} onPress={addUnit} />;
	return (
		<View className="flex-row items-center gap-3">
			<View className="rounded-full border border-border">
				<Stepper
					label={t('shop.qty', { name: product.name })}
					value={cartQty}
					range={QTY_RANGE}
					onChange={changeQty}
				/>
			</View>
			<Button label={t('shop.cart.view')} onPress={() => router.push('/cart')} className="flex-1" />
		</View>
	);
}
