import {
	assessCycleLength,
	assessPeriodLength,
	assessRegularity,
	hasMeasuredAverages,
} from './cycleFindings.js';

const SUMMARY_OFF = "Your cycle summary is switched off, so I can't see your own dates.";
const PAUSED = 'Your predictions are paused. You can resume them in Cycle settings.';
const NO_PERIOD = 'Log your last period on Home, and I can answer this with your own dates.';
const FEW_CYCLES = "Once you've logged two full cycles, I can tell you how yours compare.";

const dateFormat = new Intl.DateTimeFormat('en-US', {
	month: 'long',
	day: 'numeric',
	timeZone: 'UTC',
});

function formatDate(date) {
	return dateFormat.format(new Date(date));
}

function formatDayCount(count) {
	return count === 1 ? '1 day' : `${count} days`;
}

function explainMissingPrediction({ isPaused, currentCycle }) {
	if (isPaused) return PAUSED;
	if (!currentCycle) return NO_PERIOD;
	return `Your last logged period began ${formatDayCount(currentCycle.day - 1)} ago, too long ago to predict from. Log any you've had since, or see a doctor if there were none.`;
}

function describeNextPeriod(summary) {
	if (!summary.nextPeriod) return explainMissingPrediction(summary);

	const { startDate, daysUntilStart, rangeDays } = summary.nextPeriod;
	if (daysUntilStart < 0) {
		return `Your period was expected around ${formatDate(startDate)}, so it's ${formatDayCount(-daysUntilStart)} late.`;
	}
	const countdown = daysUntilStart === 0 ? 'today' : `in ${formatDayCount(daysUntilStart)}`;
	return `Your next period is expected ${countdown}, on ${formatDate(startDate)}, give or take ${formatDayCount(rangeDays)}.`;
}

function describeCycleDay(summary) {
	if (!summary.currentCycle) return explainMissingPrediction(summary);

	const { day, startDate } = summary.currentCycle;
	return `You're on day ${day} of your cycle. Your last period began on ${formatDate(startDate)}.`;
}

function describeOvulation(summary) {
	if (!summary.nextPeriod) return explainMissingPrediction(summary);
	if (!summary.fertileWindow) {
		return "Sorrel isn't estimating your fertile window, because fertility tracking is off or you use hormonal birth control.";
	}
	const { startDate, endDate, ovulationDate } = summary.fertileWindow;
	return `This cycle, your estimated ovulation day is ${formatDate(ovulationDate)}, with a fertile window from ${formatDate(startDate)} to ${formatDate(endDate)}.`;
}

function describePms({ pmsStartDate }) {
	return (
		pmsStartDate && `This cycle, your PMS days are predicted from ${formatDate(pmsStartDate)}.`
	);
}

function describeCycleLength(summary) {
	// The chat does not know the user's age, and the article that follows gives the teen range.
	const lengthText = hasMeasuredAverages(summary)
		? assessCycleLength(summary, { isTeen: false }).text
		: FEW_CYCLES;
	return [lengthText, assessRegularity(summary)?.text].filter(Boolean).join(' ');
}

function describePeriodLength(summary) {
	return hasMeasuredAverages(summary) ? assessPeriodLength(summary).text : FEW_CYCLES;
}

const DESCRIBERS_BY_TOPIC = {
	nextPeriod: describeNextPeriod,
	cycleDay: describeCycleDay,
	ovulation: describeOvulation,
	pms: describePms,
	cycleLength: describeCycleLength,
	periodLength: describePeriodLength,
};

/**
 * @param {keyof typeof DESCRIBERS_BY_TOPIC} topic
 * @param {import('./cycleFindings.js').CycleSummary} [summary] Absent when switched off.
 * @returns {string | undefined} What `summary` says about `topic`.
 */
export function describePersonalTopic(topic, summary) {
	return summary ? DESCRIBERS_BY_TOPIC[topic](summary) : SUMMARY_OFF;
}
