import { readDataFile } from './dataFiles.js';
import { extractConcepts } from './language/extractConcepts.js';

const { urgentRules, diagnosisRules, diagnosisCategories } = readDataFile('triageRules.yaml');

/**
 * @typedef {object} Triage
 * @property {'urgent' | 'diagnosis_request' | 'routine'} level
 * @property {string} category From data/triageRules.yaml; `general` when `level` is `routine`.
 */

function includesAny(concepts, names = []) {
	return names.some((name) => concepts.has(name));
}

function matchesRule({ context, signs, plus, unless }, { mentioned, reported, latest }) {
	return (
		includesAny(reported, signs) &&
		(!context || includesAny(mentioned, context)) &&
		(!plus || includesAny(reported, plus)) &&
		!includesAny(latest, unless)
	);
}

/** False when the signs are all in earlier messages and the user has changed the subject. */
function concernsLatestMessage({ context = [], signs, plus = [] }, { latest }) {
	return includesAny(latest, [...context, ...signs, ...plus, 'FollowUp']);
}

/**
 * @param {import('./language/extractConcepts.js').Concepts} concepts
 * @returns {Triage}
 */
export function triageConcepts(concepts) {
	const urgentRule = urgentRules.find(
		(rule) => matchesRule(rule, concepts) && concernsLatestMessage(rule, concepts),
	);
	if (urgentRule) return { level: 'urgent', category: urgentRule.category };

	const { latest } = concepts;
	if (
		diagnosisRules.some((rule) =>
			matchesRule(rule, { mentioned: latest, reported: latest, latest }),
		)
	) {
		const match = diagnosisCategories.find(({ context }) => includesAny(latest, context));
		return { level: 'diagnosis_request', category: match?.category ?? 'other' };
	}
	return { level: 'routine', category: 'general' };
}

/**
 * @param {string} text
 * @param {string[]} [previousTexts] The user's last few messages, oldest first. Their signs count
 *   together with those in `text`.
 * @returns {Triage}
 */
export function triageMessage(text, previousTexts = []) {
	return triageConcepts(extractConcepts(text, previousTexts));
}
