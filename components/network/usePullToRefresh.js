import { useState } from 'react';

import { showToast } from '@/components/ui/toast';
import { getErrorMessage } from '@/locales/getErrorMessage';

/**
 * `query.isRefetching` would also show the spinner for a refetch that the user did not request.
 *
 * @param {import('@tanstack/react-query').UseQueryResult} query
 * @returns {{ refreshing: boolean, onRefresh: () => Promise<void> }} Props for a list.
 */
export function usePullToRefresh(query) {
	const [isRefreshing, setIsRefreshing] = useState(false);

	async function onRefresh() {
		setIsRefreshing(true);
		const { error } = await query.refetch();
		setIsRefreshing(false);
		if (error) showToast(getErrorMessage(error), 'error');
	}

	return { refreshing: isRefreshing && !query.isPaused, onRefresh };
}
