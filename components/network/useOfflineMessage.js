import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectProfile } from '@/store/profileSlice';

/** @returns {string} What being offline means for this user. Staff and viewers have no logs. */
export function useOfflineMessage() {
	const { t } = useTranslation();
	const { isOnboarded } = useSelector(selectProfile);
	return t(isOnboarded ? 'common.offline.trackerMessage' : 'common.offline.message');
}
