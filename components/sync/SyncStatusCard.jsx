import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import Card from '@/components/ui/card';
import IconTile from '@/components/ui/icon-tile';
import Text from '@/components/ui/text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDateTime } from '@/lib/formatDates';
import { selectQueuedCount, selectRefusals } from '@/store/selectors/sync';
import { syncRecords } from '@/store/sync/syncRecords';
import { selectSyncState } from '@/store/syncSlice';
import { clearRefusals, selectSyncStatus } from '@/store/syncStatusSlice';

const ICONS_BY_SUMMARY = {
	syncing: { name: 'sync', tone: 'primary' },
	offline: { name: 'cloud-offline', tone: 'warning' },
	failed: { name: 'warning', tone: 'warning' },
	waiting: { name: 'cloud-upload', tone: 'primary' },
	refused: { name: 'warning', tone: 'warning' },
	synced: { name: 'cloud-done', tone: 'fertile' },
};

function selectSummary(state, isOnline) {
	const { runId, error } = selectSyncStatus(state);
	if (runId !== null) return 'syncing';
	if (!isOnline || error?.code === 'offline') return 'offline';
	if (error) return 'failed';
	if (selectQueuedCount(state) > 0 || !selectSyncState(state).lastSyncedAt) return 'waiting';
	return selectRefusals(state).length > 0 ? 'refused' : 'synced';
}

/** The state of Remote sync, with a button that also retries refused records. */
export default function SyncStatusCard() {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const isOnline = useIsOnline();
	const summary = useSelector((state) => selectSummary(state, isOnline));
	const queuedCount = useSelector(selectQueuedCount);
	const { lastSyncedAt } = useSelector(selectSyncState);

	function handleSync() {
		dispatch(clearRefusals());
		dispatch(syncRecords());
	}

	return (
		<Card>
			<View accessible className="flex-row items-center gap-3">
				<IconTile {...ICONS_BY_SUMMARY[summary]} isLarge />
				<View className="flex-1 gap-0.5">
					<Text variant="heading">{t(`sync.summary.${summary}`)}</Text>
					{queuedCount > 0 && (
						<Text variant="secondary">{t('sync.queuedCount', { count: queuedCount })}</Text>
					)}
					<Text variant="secondary">
						{lastSyncedAt
							? t('sync.lastSynced', { time: formatDateTime(lastSyncedAt) })
							: t('sync.neverSynced')}
					</Text>
				</View>
			</View>
			<Button
				variant="secondary"
				label={t('sync.syncNow')}
				isLoading={summary === 'syncing'}
				onPress={handleSync}
			/>
		</Card>
	);
}
