import { startOfTomorrow } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toDateString } from '@/lib/dates';

function subscribeToDateChanges(listener) {
	let timeoutId;

	function scheduleNextCheck() {
		clearTimeout(timeoutId);
		timeoutId = setTimeout(checkDate, startOfTomorrow() - Date.now());
	}

	function checkDate() {
		listener();
		scheduleNextCheck();
	}

	scheduleNextCheck();
	// Timers do not run while the app is suspended.
	const subscription = AppState.addEventListener('change', checkDate);
	return () => {
		clearTimeout(timeoutId);
		subscription.remove();
	};
}

/** @returns {string} The local date as `YYYY-MM-DD`, updated at midnight. */
export function useToday() {
	return useSyncExternalStore(subscribeToDateChanges, () => toDateString(new Date()));
}
