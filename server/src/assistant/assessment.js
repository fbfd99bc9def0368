import {
	assessCycleLength,
	assessPeriodLength,
	assessRegularity,
	hasMeasuredAverages,
} from './cycleFindings.js';
import { readDataFile } from './dataFiles.js';
import { getUrgentAdvice } from './urgentAdvice.js';

/** @typedef {import('./cycleFindings.js').Finding} Finding */

const { urgentRules, findingRules } = readDataFile('assessmentRules.yaml');
// The same thresholds at which the app's Home screen suggests a doctor.
const OVERDUE_DAYS_PAST_RANGE = 7;
const MAX_DAYS_WITHOUT_PERIOD = 90;

function matchesAnswers(condition, answers) {
	return Object.entries(condition).every(([question, values]) =>
		[answers[question]].flat().some((answer) => values.includes(answer)),
	);
}

function matchesRule({ when, plus, unless }, answers) {
	return (
		matchesAnswers(when, answers) &&
		(!plus || matchesAnswers(plus, answers)) &&
		!(unless && matchesAnswers(unless, answers))
	);
}

function assessLateness({ currentCycle, nextPeriod }) {
	const elapsedDays = currentCycle ? currentCycle.day - 1 : 0;
	const isOverdue = nextPeriod
		? -nextPeriod.daysUntilStart >= nextPeriod.rangeDays + OVERDUE_DAYS_PAST_RANGE
		: elapsedDays > MAX_DAYS_WITHOUT_PERIOD;
	if (!isOverdue) return null;
	return {
		level: 'discuss',
		title: 'Late period',
		text: `Your last logged period began ${elapsedDays} days ago. If you haven't had one since, tell a doctor, and take a test if you could be pregnant.`,
	};
}

function listCycleFindings(summary, { ageGroup, pregnancy }) {
	const isMeasured = hasMeasuredAverages(summary);
	const expectsPeriods = pregnancy === 'notPregnant' || pregnancy === 'possible';
	return [
		expectsPeriods && assessLateness(summary),
		isMeasured && assessCycleLength(summary, { isTeen: ageGroup === 'under18' }),
		assessRegularity(summary),
		isMeasured && assessPeriodLength(summary),
	].filter(Boolean);
}

/**
 * @param {object} request
 * @param {Record<string, string | string[]>} request.answers `AssessmentAnswers` in
 *   openapi/assistant.yaml.
 * @param {import('./cycleFindings.js').CycleSummary} [request.cycleSummary]
 * @returns {{ findings: Finding[], contacts: string[] }}
 */
export function assessHealth({ answers, cycleSummary }) {
	const urgentMatches = urgentRules
		.filter((rule) => matchesRule(rule, answers))
		.map(({ title, category }) => ({ title, ...getUrgentAdvice(category) }));
	const answerFindings = findingRules
		.filter((rule) => matchesRule(rule, answers))
		.map(({ level, title, text }) => ({ level, title, text }));

	return {
		findings: [
			...urgentMatches.map(({ title, text }) => ({ level: 'urgent', title, text })),
			...(cycleSummary ? listCycleFindings(cycleSummary, answers) : []),
			...answerFindings,
		],
		contacts: [...new Set(urgentMatches.flatMap((match) => match.contacts))],
	};
}
