import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AdminProductCard from '@/components/admin/AdminProductCard';
import AdminTabScreen from '@/components/admin/AdminTabScreen';
import ItemList from '@/components/layout/ItemList';
import OfflineNotice from '@/components/network/OfflineNotice';
import QueryView from '@/components/network/QueryView';
import { usePullToRefresh } from '@/components/network/usePullToRefresh';
import { getCategoryLabel } from '@/components/shop/shopText';
import EmptyState from '@/components/ui/empty-state';
import FloatingAddButton from '@/components/ui/floating-add-button';
import SearchInput from '@/components/ui/search-input';
import { useAdminProducts } from '@/hooks/shop/useProducts';
import { useIsOnline } from '@/hooks/useIsOnline';
import { searchProducts } from '@/lib/shop/searchProducts';

export default function AdminProductsScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const isOnline = useIsOnline();
	const query = useAdminProducts();
	const refreshProps = usePullToRefresh(query);
	const [searchText, setSearchText] = useState('');
	const isSearching = searchText.trim() !== '';
	const emptyKey = isSearching ? 'admin.products.noMatch' : 'admin.products.empty';

	const filters = (
		<SearchInput label={t('shop.search')} value={searchText} onChangeText={setSearchText} />
	);

	return (
		<AdminTabScreen name="products" filters={filters}>
			<QueryView query={query} hasGutter>
				{(products) => (
					<ItemList
						data={searchProducts(products, { searchText, getCategoryLabel })}
						keyboardDismissMode="on-drag"
						renderItem={({ item }) => <AdminProductCard product={item} />}
						ListHeaderComponent={isOnline ? null : <OfflineNotice />}
						ListEmptyComponent={
							<EmptyState
								icon={isSearching ? 'search' : 'pricetags'}
								title={t(`${emptyKey}.title`)}
								message={t(`${emptyKey}.message`)}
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
		</AdminTabScreen>
	);
}
