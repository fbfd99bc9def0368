import { range } from 'd3-array';
import { millisecondsInMinute } from 'date-fns/constants';

import { OVERDUE_REPEAT_MINUTES } from '@/constants/timer';

import { getTimerDeadlines } from '../timer/timerProgress';

const REPEAT_MS = OVERDUE_REPEAT_MINUTES * millisecondsInMinute;
// Eight hours. An interval trigger cannot start at a later time, so each repeat is dated.
const OVERDUE_ALERT_COUNT = 16;

/**
 * @param {import('@/store/timersSlice').ProductTimer} timer A running timer.
 * @param {number} now Epoch milliseconds.
 * @returns {import('./planNotifications').PlannedNotification[]} Ascending; may include past ones.
 */
export function planTimerAlerts(timer, now) {
	const { warningAt, limitAt } = getTimerDeadlines(timer);
	const firstRepeatIndex = Math.max(0, Math.floor((now - limitAt) / REPEAT_MS)) + 1;

	function createAlert(key, timestamp) {
		return {
			id: `timer/${timer.id}/${timestamp}`,
			channel: 'timer',
			series: 'timer',
			timestamp,
			messages: [{ key, values: { product: timer.product } }],
			data: { screen: 'timer', timerId: timer.id },
		};
	}

	return [
		createAlert('timerEnding', warningAt),
		createAlert('timerLimit', limitAt),
		...range(firstRepeatIndex, firstRepeatIndex + OVERDUE_ALERT_COUNT).map((repeatIndex) =>
			createAlert('timerOverdue', limitAt + repeatIndex * REPEAT_MS),
		),
	];
}
