import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { selectProfile } from '@/store/profileSlice';
import { selectIsSyncEnabled, selectRefusals } from '@/store/selectors/sync';
import { selectSyncState } from '@/store/syncSlice';
import { selectSyncStatus } from '@/store/syncStatusSlice';

import LocalModeNotice from './LocalModeNotice';

// A retry usually resolves one or two failures before the user could act.
const MIN_REPORTED_FAILURE_COUNT = 3;

function ProblemNotice({ title, message }) {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<Notice tone="warning" icon="cloud-offline" title={title} message={message}>
			<Button
				variant="surface"
				label={t('sync.openDetails')}
				onPress={() => router.push('/storage-settings')}
			/>
		</Notice>
	);
}

/** Shown on Home only while sync needs the user's attention. */
export default function SyncNotice() {
	const { t } = useTranslation();
	const isSyncEnabled = useSelector(selectIsSyncEnabled);
	const refusalCount = useSelector((state) => selectRefusals(state).length);
	const { email } = useSelector(selectProfile);
	const { lastSyncedAt } = useSelector(selectSyncState);
	const { failureCount, error } = useSelector(selectSyncStatus);

	if (!isSyncEnabled) return <LocalModeNotice />;
	if (failureCount >= MIN_REPORTED_FAILURE_COUNT) {
		const summary = error.code === 'offline' ? 'offline' : 'failed';
		return <ProblemNotice title={t(`sync.summary.${summary}`)} message={t('sync.retrying')} />;
	}
	if (email !== null && lastSyncedAt === null) {
		return <Notice icon="cloud-download" message={t('sync.firstDownload')} />;
	}
	if (refusalCount === 0) return null;
	return (
		<ProblemNotice
			title={t('sync.refusals.title', { count: refusalCount })}
			message={t('sync.refusals.message', { count: refusalCount })}
		/>
	);
}
