import { usePendingDeletionRetry } from '@/hooks/account/usePendingDeletionRetry';
import { useNotificationScheduler } from '@/hooks/reminders/useNotificationScheduler';
import { useSharePublisher } from '@/hooks/sharing/useSharePublisher';
import { useSyncScheduler } from '@/hooks/sync/useSyncScheduler';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useFlushStorage } from '@/hooks/useFlushStorage';

/** Runs the listeners that work on every screen. It renders nothing. */
export default function BackgroundTasks() {
	const flushStorage = useFlushStorage();

	// Timers, which redux-persist writes on, stop once the app leaves the foreground.
	useAppStateChange(() => flushStorage.mutate());
	useNotificationScheduler();
	useSyncScheduler();
	useSharePublisher();
	usePendingDeletionRetry();
	return null;
}
