/**
 * @param {object} [fields]
 * @returns {import('../../src/assistant/cycleFindings.js').CycleSummary}
 */
export function buildSummary(fields) {
	return {
		cycleCount: 6,
		averageCycleLength: 28,
		averagePeriodLength: 5,
		regularity: 'regular',
		isPaused: false,
		currentCycle: { startDate: '2026-06-01', day: 15 },
		nextPeriod: { startDate: '2026-06-29', daysUntilStart: 14, rangeDays: 2 },
		fertileWindow: { startDate: '2026-06-10', endDate: '2026-06-16', ovulationDate: '2026-06-15' },
		pmsStartDate: '2026-06-24',
		...fields,
	};
}

/**
 * @param {object} [fields]
 * @returns {Record<string, string | string[]>} Assessment answers that raise no concern.
 */
export function buildAnswers(fields) {
	return {
		urgentSigns: [],
		ageGroup: 'from18To39',
		pregnancy: 'notPregnant',
		flow: 'medium',
		pain: 'manageable',
		symptoms: [],
		mood: 'steady',
		sleep: 'rested',
		...fields,
	};
}
