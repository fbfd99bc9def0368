import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import OfflineNotice from '@/components/network/OfflineNotice';
import OnlineButton from '@/components/network/OnlineButton';
import CartItemCard from '@/components/shop/CartItemCard';
import ShopEmptyState from '@/components/shop/ShopEmptyState';
import Totals from '@/components/shop/Totals';
import Card from '@/components/ui/card';
import { getTotalCents } from '@/lib/shop/cart';
import { selectCart } from '@/store/cartSlice';

export default function CartScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const { items } = useSelector(selectCart);

	if (items.length === 0) {
		return (
			<Screen title={t('shop.cart.title')}>
				<ShopEmptyState subject="cart" />
			</Screen>
		);
	}
	return (
		<Screen
			title={t('shop.cart.title')}
			footer={
				<OnlineButton label={t('shop.cart.checkOut')} onPress={() => router.push('/checkout')} />
			}
		>
			<OfflineNotice />
			{items.map((item) => (
				<CartItemCard key={item.productId} item={item} />
			))}
			<Card>
				<Totals totalCents={getTotalCents(items)} />
			</Card>
		</Screen>
	);
}
