import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** @returns {boolean} Whether the phone has a connection. A request can still fail as `offline`. */
export function useIsOnline() {
	return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
