import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import Skeleton from '@/components/ui/skeleton';
import { useGoBack } from '@/hooks/useGoBack';
import { getErrorMessage } from '@/locales/getErrorMessage';

import { useOfflineMessage } from './useOfflineMessage';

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
	const goBack = useGoBack();
	const offlineMessage = useOfflineMessage();
	if (query.data !== undefined) return children(query.data);

	const stateClassName = hasGutter ? 'mx-4' : undefined;
	const retryButton = (
		<Button variant="secondary" label={t('common.retry')} onPress={() => query.refetch()} />
	);
	if (query.isPaused || query.error?.code === 'offline') {
		return (
			<EmptyState
				icon="cloud-offline"
				tone="warning"
				title={t('common.offline.title')}
				message={offlineMessage}
				className={stateClassName}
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
				className={stateClassName}
			>
				{query.error.code === 'not_found' ? (
					<Button variant="secondary" label={t('common.goBack')} onPress={goBack} />
				) : (
					retryButton
				)}
			</EmptyState>
		);
	}
	return <Skeleton className={hasGutter ? 'px-4 pt-2' : undefined} />;
}
