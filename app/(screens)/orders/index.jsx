import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import OrderList from '@/components/shop/OrderList';
import ShopEmptyState from '@/components/shop/ShopEmptyState';
import { useOrders } from '@/hooks/shop/useOrders';
import { selectProfile } from '@/store/profileSlice';

function OrderHistory() {
	const query = useOrders();
	return (
		<OrderList query={query} basePath="/orders" emptyState={<ShopEmptyState subject="orders" />} />
	);
}

export default function OrdersScreen() {
	const { t } = useTranslation();
	// Without an account there are no orders, and the request would create an account.
	const hasAccount = useSelector(selectProfile).userId !== null;
	return (
		<Screen title={t('shop.orders.title')} isScrollable={false}>
			{hasAccount ? <OrderHistory /> : <ShopEmptyState subject="orders" />}
		</Screen>
	);
}
