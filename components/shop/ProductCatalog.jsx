import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ItemList from '@/components/layout/ItemList';
import OfflineNotice from '@/components/network/OfflineNotice';
import { usePullToRefresh } from '@/components/network/usePullToRefresh';
import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import Icon from '@/components/ui/icon';
import SearchInput from '@/components/ui/search-input';
import Text from '@/components/ui/text';
import { searchProducts } from '@/lib/shop/searchProducts';

import CategoryFilter from './CategoryFilter';
import ProductCard from './ProductCard';
import { getCategoryLabel } from './shopText';

/** @param {{ query: ReturnType<typeof import('@/hooks/shop/useProducts').useProducts> }} props `query` has data. */
export default function ProductCatalog({ query }) {
	const { t } = useTranslation();
	const refreshProps = usePullToRefresh(query);
	const [searchText, setSearchText] = useState('');
	const [category, setCategory] = useState(null);

	function clearFilters() {
		setSearchText('');
		setCategory(null);
	}

	const header = (
		<View className="gap-4">
			<OfflineNotice />
			<SearchInput label={t('shop.search')} value={searchText} onChangeText={setSearchText} />
			<CategoryFilter category={category} onChange={setCategory} />
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<Text variant="heading">
					{category ? getCategoryLabel(category) : t('shop.allProducts')}
				</Text>
				<View className="flex-row items-center gap-1.5">
					<Icon name="cube-outline" size={18} color="fertile" />
					<Text className="text-sm font-semibold text-fertile">{t('shop.freeDelivery')}</Text>
				</View>
			</View>
		</View>
	);
	const emptyState =
		query.data.length === 0 ? (
			<EmptyState
				icon="bag-handle"
				title={t('shop.empty.title')}
				message={t('shop.empty.message')}
			/>
		) : (
			<EmptyState
				icon="search"
				title={t('shop.noMatches.title')}
				message={t('shop.noMatches.message')}
			>
				<Button variant="secondary" label={t('shop.noMatches.action')} onPress={clearFilters} />
			</EmptyState>
		);

	return (
		<ItemList
			data={searchProducts(query.data, { searchText, category, getCategoryLabel })}
			numColumns={2}
			columnWrapperClassName="-mx-1.5"
			keyboardDismissMode="on-drag"
			renderItem={({ item }) => <ProductCard product={item} />}
			ListHeaderComponent={header}
			ListEmptyComponent={emptyState}
			{...refreshProps}
		/>
	);
}
