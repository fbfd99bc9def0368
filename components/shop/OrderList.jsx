import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ItemList from '@/components/layout/ItemList';
import OfflineNotice from '@/components/network/OfflineNotice';
import QueryView from '@/components/network/QueryView';
import Notice from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/locales/getErrorMessage';

import OnlineButton from './OnlineButton';
import OrderCard from './OrderCard';
import { usePullToRefresh } from './usePullToRefresh';

/**
 * @param {object} props
 * @param {import('@/hooks/shop/orders').OrdersQuery} props.query
 * @param {string} props.basePath Each card opens `basePath/orderId`.
 * @param {import('react').ReactElement} props.emptyState
 */
export default function OrderList({ query, basePath, emptyState }) {
	const { t } = useTranslation();
	const router = useRouter();
	const isOnline = useIsOnline();
	const refreshProps = usePullToRefresh(query);

	const footer = (
		<View className="gap-4">
			{query.isFetchNextPageError && (
				<Notice tone="danger" message={getErrorMessage(query.error)} />
			)}
			<OnlineButton
				variant="secondary"
				label={t('shop.orders.showOlder')}
				isLoading={query.isFetchingNextPage}
				onPress={() => query.fetchNextPage()}
			/>
		</View>
	);
	return (
		<QueryView query={query} hasGutter>
			{(orders) => (
				<ItemList
					data={orders}
					keyboardDismissMode="on-drag"
					renderItem={({ item }) => (
						<OrderCard order={item} onPress={() => router.push(`${basePath}/${item.id}`)} />
					)}
					ListHeaderComponent={isOnline ? null : <OfflineNotice />}
					ListEmptyComponent={emptyState}
					ListFooterComponent={query.hasNextPage ? footer : null}
					{...refreshProps}
				/>
			)}
		</QueryView>
	);
}
