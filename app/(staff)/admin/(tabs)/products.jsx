import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AdminProductCard from '@/components/admin/AdminProductCard';
import ItemList from '@/components/layout/ItemList';
import TabScreen from '@/components/layout/TabScreen';
import OfflineNotice from '@/components/network/OfflineNotice';
import QueryView from '@/components/network/QueryView';
import { usePullToRefresh } from '@/components/network/usePullToRefresh';
import { getCategoryLabel } from '@/components/shop/shopText';
import EmptyState from '@/components/ui/empty-state';
import FloatingAddButton from '@/components/ui/floating-add-button';
import SearchInput from '@/components/ui/search-input';
import { useAdminProducts } from '@/hooks/shop/products';
import { searchProducts } from '@/lib/shop/searchProducts';

export default function AdminProductsScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const query = useAdminProducts();
	const refreshProps = usePullToRefresh(query);
	const [searchText, setSearchText] = useState('');

	const header = (
		<View className="gap-4">
			<OfflineNotice />
			<SearchInput label={t('shop.search')} value={searchText} onChangeText={setSearchText} />
		</View>
	);
	return (
		<TabScreen title={t('admin.tabs.products')} isScrollable={false}>
			<QueryView query={query} hasGutter>
				{(products) => (
					<ItemList
						data={searchProducts(products, { searchText, getCategoryLabel })}
						keyboardDismissMode="on-drag"
						renderItem={({ item }) => <AdminProductCard product={item} />}
						ListHeaderComponent={header}
						ListEmptyComponent={
							<EmptyState
								icon="pricetags"
								title={t('shop.noMatches.title')}
								message={t('admin.products.emptyMessage')}
							/>
						}
						{...refreshProps}
					/>
				)}
			</QueryView>
			<FloatingAddButton
				label={t('admin.products.add')}
				onPress={() => router.push('/admin/product')}
			/>
		</TabScreen>
	);
}
