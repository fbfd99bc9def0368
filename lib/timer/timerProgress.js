import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { WARNING_LEAD_MINUTES } from '@/constants/timer';

/** @typedef {import('@/store/timersSlice').ProductTimer} ProductTimer */

/**
 * @typedef {object} TimerProgress
 * @property {'running' | 'ending' | 'overdue'} phase `ending` is the last 30 minutes.
 * @property {number} limitAt Epoch milliseconds.
 * @property {number} remainingMs Negative past the limit.
 * @property {number} remainingFraction From 1 at the start to 0 at the limit.
 */

/**
 * @param {ProductTimer} timer
 * @returns {{ warningAt: number, limitAt: number }} Epoch milliseconds.
 */
export function getTimerDeadlines({ startedAt, limitHours }) {
	const limitAt = Date.parse(startedAt) + limitHours * millisecondsInHour;
	return { warningAt: limitAt - WARNING_LEAD_MINUTES * millisecondsInMinute, limitAt };
}

function getPhase({ warningAt, limitAt }, now) {
	if (now >= limitAt) return 'overdue';
	return now >= warningAt ? 'ending' : 'running';
}

/**
 * @param {ProductTimer} timer
 * @param {number} now Epoch milliseconds.
 * @returns {TimerProgress}
 */
export function getTimerProgress(timer, now) {
	const deadlines = getTimerDeadlines(timer);
	const limitMs = timer.limitHours * millisecondsInHour;
	const remainingMs = Math.min(limitMs, deadlines.limitAt - now);
	return {
		phase: getPhase(deadlines, now),
		limitAt: deadlines.limitAt,
		remainingMs,
		remainingFraction: Math.max(0, remainingMs / limitMs),
	};
}
