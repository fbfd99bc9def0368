import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Notice from '@/components/ui/notice';
import { selectProfile } from '@/store/profileSlice';

/** Shows that the server has yet to delete the account, and then that it has. */
export default function DeletionNotice() {
	const { t } = useTranslation();
	const isPending = useSelector(selectProfile).pendingDeletionScope === 'account';
	const [wasPending, setWasPending] = useState(isPending);
	if (isPending && !wasPending) setWasPending(true);

	if (isPending) {
		return (
			<Notice
				tone="warning"
				icon="time"
				title={t('account.deleteAll.pendingTitle')}
				message={t('account.deleteAll.pendingMessage')}
			/>
		);
	}
	return (
		wasPending && (
			<Notice tone="fertile" icon="checkmark-circle" message={t('account.deleteAll.done')} />
		)
	);
}
