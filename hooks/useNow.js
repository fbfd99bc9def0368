import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useAppStateChange } from './useAppStateChange';

/**
 * @param {number} [intervalMs] It updates at every multiple of this, and on foreground.
 * @returns {number} Epoch milliseconds.
 */
export function useNow(intervalMs = millisecondsInMinute) {
	const [now, setNow] = useState(() => Date.now());

	useEffect(() => {
		let timeoutId;

		function scheduleUpdate() {
			const delayMs = intervalMs - (Date.now() % intervalMs);
			timeoutId = setTimeout(() => {
				setNow(Date.now());
				scheduleUpdate();
			}, delayMs);
		}

		scheduleUpdate();
		return () => clearTimeout(timeoutId);
	}, [intervalMs]);

	// Timers do not run while the app is suspended.
	useAppStateChange(() => setNow(Date.now()));
	return now;
}
