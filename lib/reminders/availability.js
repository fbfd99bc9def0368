import { REMINDER_CATEGORIES } from '@/constants/reminders';

/**
 * @param {import('@/store/remindersSlice').Reminder} reminder
 * @param {object} context
 * @param {import('@/constants/cycle').CycleSettings} context.settings
 * @param {boolean} context.hasHormonalMethod
 * @returns {'untracked' | 'paused' | 'hormonal' | null} Why `reminder` cannot fire, if it cannot.
 */
export function getUnavailableReason({ id, kind }, { settings, hasHormonalMethod }) {
	const category = REMINDER_CATEGORIES[id];
	if (category && !settings.trackedCategories.includes(category)) return 'untracked';
	if (settings.isPaused && (kind !== 'log' || id === 'logPeriod')) return 'paused';
	if (hasHormonalMethod && (kind === 'fertile' || kind === 'ovulation')) return 'hormonal';
	return null;
}
