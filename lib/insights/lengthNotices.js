import { MIN_SAMPLE_COUNT } from '../cycle/summarizeCycles';

// FIGO's range for adults. The notices also give the adolescent range of 21–45 days.
export const TYPICAL_CYCLE_RANGE = { min: 24, max: 38 };
// ACOG's upper limit.
export const MAX_TYPICAL_PERIOD_DAYS = 7;

/**
 * @param {import('../cycle/summarizeCycles').CycleSummary} summary
 * @returns {('longGap' | 'shortCycles' | 'longCycles' | 'longPeriods')[]}
 */
export function listLengthNotices(summary) {
	const notices = summary.hasLongGap ? ['longGap'] : [];
	if (summary.sampleCount < MIN_SAMPLE_COUNT) return notices;

	if (summary.averageCycleLength < TYPICAL_CYCLE_RANGE.min) notices.push('shortCycles');
	if (summary.averageCycleLength > TYPICAL_CYCLE_RANGE.max) notices.push('longCycles');
	if (summary.averagePeriodLength > MAX_TYPICAL_PERIOD_DAYS) notices.push('longPeriods');
	return notices;
}
