import { shiftDate } from '@/lib/dates';
import { formatDateRange, formatShortDate } from '@/lib/formatDates';
import { i18n } from '@/locales/i18n';
import { getSymptomLabel } from '@/locales/labels';

/** @typedef {import('@/lib/cycle/predictCycle').Prediction} Prediction */

/**
 * @param {Prediction} prediction
 * @returns {string}
 */
export function describeCountdown({ daysUntilStart }) {
	if (daysUntilStart === 0) return i18n.t('home.dueToday');
	if (daysUntilStart < 0) return i18n.t('home.late', { count: -daysUntilStart });
	return i18n.t('home.countdown', { count: daysUntilStart });
}

/**
 * @param {Prediction} prediction
 * @returns {string}
 */
export function describeExpectedStart({ expectedStartDate, status }) {
	const key = status === 'upcoming' ? 'home.nextStart' : 'home.passedStart';
	return i18n.t(key, { date: formatShortDate(expectedStartDate) });
}

/**
 * @param {Prediction} prediction
 * @returns {string}
 */
export function describeRange({ expectedStartDate, rangeDays, basis }) {
	const range = formatDateRange({
		startDate: shiftDate(expectedStartDate, -rangeDays),
		endDate: shiftDate(expectedStartDate, rangeDays),
	});
	return i18n.t(basis === 'settings' ? 'home.firstGuessRange' : 'home.range', { range });
}

/**
 * @param {Prediction} prediction
 * @returns {string} What the prediction rests on, with its caveats.
 */
export function describeBasis(prediction) {
	const { basis, sampleCount, averageCycleLength, leadSymptom } = prediction;
	const symptom = leadSymptom && getSymptomLabel(leadSymptom);
	return [
		i18n.t(`home.basis.${basis}`, { sampleCount, averageCycleLength, symptom }),
		prediction.isIrregular && i18n.t('home.basis.irregular'),
		prediction.hasLongGap && i18n.t('home.basis.longGap'),
	]
		.filter(Boolean)
		.join(' ');
}
