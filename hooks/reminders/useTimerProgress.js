import { millisecondsInSecond } from 'date-fns/constants';

import { getTimerProgress } from '@/lib/timer/timerProgress';

import { useNow } from '../useNow';

/**
 * @param {import('@/store/timersSlice').ProductTimer} timer A running timer.
 * @returns {import('@/lib/timer/timerProgress').TimerProgress} Updated each second.
 */
export function useTimerProgress(timer) {
	const now = useNow(millisecondsInSecond);
	return getTimerProgress(timer, now);
}
