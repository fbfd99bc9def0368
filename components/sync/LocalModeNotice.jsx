import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { selectSyncState, updateSyncState } from '@/store/syncSlice';

/** Says, until it is dismissed, that this phone followed its account to Local mode. */
export default function LocalModeNotice() {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { hasLocalNotice } = useSelector(selectSyncState);
	if (!hasLocalNotice) return null;

	return (
		<Notice
			icon="phone-portrait"
			title={t('sync.localNotice.title')}
			message={t('sync.localNotice.message')}
		>
			<Button
				variant="surface"
				label={t('sync.localNotice.dismiss')}
				onPress={() => dispatch(updateSyncState({ hasLocalNotice: false }))}
			/>
		</Notice>
	);
}
