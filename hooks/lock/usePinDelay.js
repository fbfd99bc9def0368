import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectAppLock, updateAppLock } from '@/store/appLockSlice';

/**
 * Counts down the delay after wrong PINs on the monotonic clock. A restart begins it again.
 *
 * @returns {number} The seconds until the next attempt is allowed.
 */
export function usePinDelay() {
	const dispatch = useDispatch();
	const { delaySeconds } = useSelector(selectAppLock);
	const [elapsedSeconds, setElapsedSeconds] = useState(0);

	useEffect(() => {
		if (delaySeconds === 0) return;
		const startTime = performance.now();
		const intervalId = setInterval(() => {
			const seconds = Math.round((performance.now() - startTime) / 1000);
			const isFinished = seconds >= delaySeconds;
			setElapsedSeconds(isFinished ? 0 : seconds);
			if (isFinished) dispatch(updateAppLock({ delaySeconds: 0 }));
		}, 1000);
		return () => clearInterval(intervalId);
	}, [delaySeconds, dispatch]);

	return Math.max(delaySeconds - elapsedSeconds, 0);
}
