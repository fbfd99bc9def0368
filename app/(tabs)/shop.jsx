import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import TabScreen from '@/components/layout/TabScreen';
import QueryView from '@/components/network/QueryView';
import CartButton from '@/components/shop/CartButton';
import ProductCatalog from '@/components/shop/ProductCatalog';
import IconButton from '@/components/ui/icon-button';
import { useClearPaidCart } from '@/hooks/shop/useOrderPayment';
import { useProducts } from '@/hooks/shop/useProducts';

export default function ShopScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const query = useProducts();
	useClearPaidCart();

	const actions = (
		<>
			<IconButton
				icon="receipt-outline"
				label={t('shop.orders.title')}
				onPress={() => router.push('/orders')}
			/>
			<CartButton />
		</>
	);
	return (
		<TabScreen title={t('common.tabs.shop')} actions={actions} isScrollable={false}>
			<QueryView query={query} hasGutter>
				{() => <ProductCatalog query={query} />}
			</QueryView>
		</TabScreen>
	);
}
