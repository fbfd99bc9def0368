import { splitDuration } from '@/lib/timer/durations';

import { i18n } from './i18n';

/**
 * @param {number} durationMs Its sign is ignored.
 * @returns {string} For example "7 hr 5 min", "3 hours" or "20 min".
 */
export function getDurationLabel(durationMs) {
	const { hours, minutes } = splitDuration(durationMs);
	if (hours === 0) return i18n.t('timer.duration.minutes', { minutes });
	if (minutes === 0) return i18n.t('timer.duration.hours', { count: hours });
	return i18n.t('timer.duration.hoursAndMinutes', { hours, minutes });
}
