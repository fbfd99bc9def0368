import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import Skeleton from '@/components/ui/skeleton';
import { getErrorMessage } from '@/locales/getErrorMessage';

/**
 * Shows a query's loading, offline and error states until it has data.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {string} [props.feature] Passed to `getErrorMessage`.
 * @param {boolean} [props.hasGutter] True inside a frame that does not pad its content.
 * @param {(data: any) => import('react').ReactNode} props.children
 */
export default function QueryView({ query, feature, hasGutter = false, children }) {
	const { t } = useTranslation();
	if (query.data !== undefined) return children(query.data);

	const retryButton = (
		<Button variant="secondary" label={t('common.retry')} onPress={() => query.refetch()} />
	);
	if (query.isPaused || query.error?.code === 'offline') {
		return (
			<EmptyState
				icon="cloud-offline"
				tone="warning"
				title={t('common.offline.title')}
				message={t('common.offline.message')}
			>
				{!query.isPaused && retryButton}
			</EmptyState>
		);
	}
	if (query.isError) {
		return (
			<EmptyState
				icon="alert-circle"
				tone="danger"
				title={t('common.loadFailure')}
				message={getErrorMessage(query.error, feature)}
			>
				{retryButton}
			</EmptyState>
		);
	}
	return <Skeleton className={hasGutter ? 'px-4 pt-2' : undefined} />;
}
