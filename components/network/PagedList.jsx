import { View } from 'react-native';

import ItemList from '@/components/layout/ItemList';
import Notice from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/locales/getErrorMessage';

import OfflineNotice from './OfflineNotice';
import OnlineButton from './OnlineButton';
import QueryView from './QueryView';
import { usePullToRefresh } from './usePullToRefresh';

/**
 * @param {object} props
 * @param {import('@tanstack/react-query').UseInfiniteQueryResult<object[]>} props.query Its data is the items of all loaded pages.
 * @param {import('react-native').ListRenderItem<any>} props.renderItem
 * @param {import('react').ReactElement} props.emptyState
 * @param {string} props.loadMoreLabel
 */
export default function PagedList({ query, renderItem, emptyState, loadMoreLabel }) {
	const isOnline = useIsOnline();
	const refreshProps = usePullToRefresh(query);

	const footer = (
		<View className="gap-4">
			{query.isFetchNextPageError && (
				<Notice tone="danger" message={getErrorMessage(query.error)} />
			)}
			<OnlineButton
				variant="secondary"
				label={loadMoreLabel}
				isLoading={query.isFetchingNextPage}
				onPress={() => query.fetchNextPage()}
			/>
		</View>
	);
	return (
		<QueryView query={query} hasGutter>
			{(items) => (
				<ItemList
					data={items}
					keyboardDismissMode="on-drag"
					renderItem={renderItem}
					ListHeaderComponent={isOnline ? null : <OfflineNotice />}
					ListEmptyComponent={emptyState}
					ListFooterComponent={query.hasNextPage ? footer : null}
					{...refreshProps}
				/>
			)}
		</QueryView>
	);
}
