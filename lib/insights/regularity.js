import { MIN_SAMPLE_COUNT } from '../cycle/summarizeCycles';

/**
 * @param {import('../cycle/summarizeCycles').CycleSummary} summary
 * @returns {'irregular' | 'longGap' | 'unknown' | 'regular'}
 */
export function classifyRegularity(summary) {
	if (summary.isIrregular) return 'irregular';
	if (summary.hasLongGap) return 'longGap';
	return summary.sampleCount < MIN_SAMPLE_COUNT ? 'unknown' : 'regular';
}
