import { useTranslation } from 'react-i18next';

import Notice from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useOfflineMessage } from './useOfflineMessage';

/** Shown only while the phone is offline. */
export default function OfflineNotice() {
	const { t } = useTranslation();
	const offlineMessage = useOfflineMessage();
	const isOnline = useIsOnline();
	if (isOnline) return null;

	return (
		<Notice
			tone="warning"
			icon="cloud-offline"
			title={t('common.offline.title')}
			message={offlineMessage}
		/>
	);
}
