import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import PagedList from '@/components/network/PagedList';

import OrderCard from './OrderCard';

/**
 * @param {object} props
 * @param {import('@/hooks/shop/useOrders').OrdersQuery} props.query
 * @param {string} props.basePath Each card opens `basePath/orderId`.
 * @param {import('react').ReactElement} props.emptyState
 */
export default function OrderList({ query, basePath, emptyState }) {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<PagedList
			query={query}
			emptyState={emptyState}
			loadMoreLabel={t('shop.orders.showOlder')}
			renderItem={({ item }) => (
				<OrderCard order={item} onPress={() => router.push(`${basePath}/${item.id}`)} />
			)}
		/>
	);
}
