import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { countUnits } from '@/lib/shop/cart';
import { selectCart } from '@/store/cartSlice';

/** Opens the cart, and shows its number of units. */
export default function CartButton() {
	const { t } = useTranslation();
	const router = useRouter();
	const count = countUnits(useSelector(selectCart).items);

	return (
		<View>
			<IconButton
				icon="cart-outline"
				label={t('shop.cart.open', { count })}
				onPress={() => router.push('/cart')}
			/>
			{count > 0 && (
				<View
					aria-hidden
					className="pointer-events-none absolute right-0 top-0 min-w-5 items-center rounded-full bg-primary px-1 py-0.5"
				>
					<Text maxFontSizeMultiplier={1.3} className="text-xs font-bold text-on-accent">
						{count}
					</Text>
				</View>
			)}
		</View>
	);
}
