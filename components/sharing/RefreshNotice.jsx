import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/locales/getErrorMessage';

/**
 * Shown while the content on screen cannot be checked against the server.
 *
 * @param {{ query: import('@tanstack/react-query').UseQueryResult }} props
 */
export default function RefreshNotice({ query }) {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	if (!isOnline) {
		return (
			<Notice
				tone="warning"
				icon="cloud-offline"
				title={t('common.offline.title')}
				message={t('sharing.offlineMessage')}
			/>
		);
	}
	if (!query.isError) return null;

	return (
		<Notice
			tone="warning"
			title={t('sharing.refreshFailure')}
			message={getErrorMessage(query.error)}
		>
			<Button
				variant="surface"
				label={t('common.retry')}
				isLoading={query.isFetching}
				onPress={() => query.refetch()}
			/>
		</Notice>
	);
}
