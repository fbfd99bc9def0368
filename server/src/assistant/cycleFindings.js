// FIGO's range for adults, and ACOG's for adolescents and for period length.
const ADULT_CYCLE_RANGE = { min: 24, max: 38, label: 'adults' };
const TEEN_CYCLE_RANGE = { min: 21, max: 45, label: 'teens' };
const MAX_TYPICAL_PERIOD_DAYS = 7;
// With fewer cycles, the summary's averages are the user's settings and not measurements.
const MIN_CYCLE_COUNT = 2;

/**
 * @typedef {object} CycleSummary `AssistantCycleSummary` in openapi/assistant.yaml.
 * @property {number} cycleCount
 * @property {number} averageCycleLength
 * @property {number} averagePeriodLength
 * @property {'regular' | 'irregular' | 'longGap' | 'unknown'} regularity
 * @property {boolean} isPaused
 * @property {{ startDate: string, day: number }} [currentCycle]
 * @property {{ startDate: string, daysUntilStart: number, rangeDays: number }} [nextPeriod]
 * @property {{ startDate: string, endDate: string, ovulationDate: string }} [fertileWindow]
 * @property {string} [pmsStartDate]
 */

/**
 * @typedef {object} Finding
 * @property {'urgent' | 'discuss' | 'typical'} level
 * @property {string} title
 * @property {string} text
 */

/**
 * @param {CycleSummary} summary
 * @returns {boolean} Whether the averages come from logged cycles.
 */
export function hasMeasuredAverages(summary) {
	return summary.cycleCount >= MIN_CYCLE_COUNT;
}

/**
 * @param {CycleSummary} summary
 * @param {{ isTeen: boolean }} user
 * @returns {Finding}
 */
export function assessCycleLength({ averageCycleLength }, { isTeen }) {
	const { min, max, label } = isTeen ? TEEN_CYCLE_RANGE : ADULT_CYCLE_RANGE;
	const isTypical = averageCycleLength >= min && averageCycleLength <= max;
	return {
		level: isTypical ? 'typical' : 'discuss',
		title: 'Cycle length',
		text: `Your cycles average ${averageCycleLength} days, which is ${isTypical ? 'within' : 'outside'} the typical ${min} to ${max} for ${label}.`,
	};
}

/**
 * @param {CycleSummary} summary
 * @returns {Finding}
 */
export function assessPeriodLength({ averagePeriodLength }) {
	const isTypical = averagePeriodLength <= MAX_TYPICAL_PERIOD_DAYS;
	return {
		level: isTypical ? 'typical' : 'discuss',
		title: 'Period length',
		text: `Your periods average ${averagePeriodLength} days, which is ${isTypical ? 'typical' : 'longer than typical'}.`,
	};
}

const REGULARITY_TEXTS = {
	regular: 'Your cycle length is fairly steady.',
	irregular: 'Your cycle length varies a lot, which is worth mentioning to a doctor.',
	longGap:
		"Your log has a gap of over 90 days between periods. If you didn't just miss logging one, tell a doctor.",
};

/**
 * @param {CycleSummary} summary
 * @returns {Finding | null} Null when `summary.regularity` is unknown.
 */
export function assessRegularity({ regularity }) {
	if (regularity === 'unknown') return null;
	return {
		level: regularity === 'regular' ? 'typical' : 'discuss',
		title: 'Regularity',
		text: REGULARITY_TEXTS[regularity],
	};
}
