import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getSyncDelayMs } from '@/lib/sync/getSyncDelayMs';
import { selectIsSyncEnabled, selectQueuedCount } from '@/store/selectors/sync';
import { syncRecords } from '@/store/sync/syncRecords';
import { selectSyncState } from '@/store/syncSlice';
import { selectSyncStatus } from '@/store/syncStatusSlice';

function selectHasPendingWork(state) {
	return selectSyncState(state).lastSyncedAt === null || selectQueuedCount(state) > 0;
}

/** Syncs at launch, on reconnection, on entering or leaving the foreground, and on a timer. */
export function useSyncScheduler() {
	const dispatch = useDispatch();
	const isOnline = useIsOnline();
	const canSync = useSelector(selectIsSyncEnabled) && isOnline;
	const hasPendingWork = useSelector(selectHasPendingWork);
	const status = useSelector(selectSyncStatus);

	useEffect(() => {
		if (canSync) dispatch(syncRecords());
	}, [canSync, dispatch]);

	useEffect(() => {
		if (!canSync || status.runId !== null) return undefined;
		const delayMs = getSyncDelayMs({ failureCount: status.failureCount, hasPendingWork });
		const timer = setTimeout(() => dispatch(syncRecords()), delayMs);
		return () => clearTimeout(timer);
	}, [canSync, status, hasPendingWork, dispatch]);

	// Timers stop in the background, so an edit made just before leaving is uploaded at once.
	useAppStateChange((appState) => {
		if (canSync && (appState === 'active' || hasPendingWork)) dispatch(syncRecords());
	});
}
