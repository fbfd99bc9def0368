import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import Screen from '@/components/layout/Screen';
import ScrollBody from '@/components/layout/ScrollBody';
import OfflineNotice from '@/components/network/OfflineNotice';
import QueryView from '@/components/network/QueryView';
import { usePullToRefresh } from '@/components/network/usePullToRefresh';

/** @typedef {import('@/constants/shop').Order} Order */

/**
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult<Order>} props.query
 * @param {import('react').ReactNode} props.footer
 * @param {(order: Order) => import('react').ReactNode} props.children
 */
export default function OrderScreenFrame({ query, footer, children }) {
	const { t } = useTranslation();
	const refreshProps = usePullToRefresh(query);
	const title = query.data && t('shop.order.title', { number: query.data.number });

	return (
		<Screen title={title} footer={footer} isScrollable={false}>
			<QueryView query={query} hasGutter>
				{(order) => (
					<ScrollBody refreshControl={<RefreshControl {...refreshProps} />}>
						<OfflineNotice />
						{children(order)}
					</ScrollBody>
				)}
			</QueryView>
		</Screen>
	);
}
