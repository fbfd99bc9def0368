import { readDataFile } from './dataFiles.js';
import { extractConcepts } from './language/extractConcepts.js';
import { describePersonalTopic } from './personalAnswers.js';
import { findArticles } from './retrieval.js';
import { triageConcepts } from './triage.js';
import { getUrgentAdvice } from './urgentAdvice.js';

const WARNING_SIGNS = readDataFile('warningSigns.yaml');
// The app stores an answer's details in at most 2,000 characters.
const MAX_WARNING_SIGN_COUNT = 6;

const DIAGNOSIS_REFUSAL =
	"It makes sense to want an answer, but I can't diagnose. Different things can cause the same signs, and telling them apart takes a doctor or a test.";
const DOCTOR_REFERRAL = 'To find out what it is in your case, tap Ask a real doctor.';
const NO_MATCH =
	"I don't have an answer for that. Try other words or one of the topics below. If you feel very unwell or unsafe, call 911. If you're thinking about hurting yourself, call or text 988.";
const SUGGESTED_TOPICS = [
	'Easing period cramps',
	'A late or missed period',
	'Choosing birth control',
	'Sleeping better',
];

/**
 * @typedef {object} Answer `AssistantAnswer` in openapi/assistant.yaml, without the disclaimer.
 * @property {import('./triage.js').Triage['level']} level
 * @property {string} category
 * @property {string} text
 * @property {string[]} contacts
 * @property {string[]} warningSigns
 * @property {string[]} suggestions
 * @property {{ name: string, url: string }} [source]
 */

function joinParagraphs(paragraphs) {
	return paragraphs.filter(Boolean).join('\n\n');
}

function listWarningSigns({ latest }) {
	return WARNING_SIGNS.filter(({ concepts }) => concepts.some((name) => latest.has(name)))
		.slice(0, MAX_WARNING_SIGN_COUNT)
		.map(({ text }) => text);
}

function declineDiagnosis(text, { latest }) {
	// The condition that the user asks about comes before the symptoms that they list.
	const article = [latest.get('NamedCondition') ?? '', text]
		.flatMap((query) => findArticles(query))
		.find(({ source }) => source);
	const information = article && `In general: ${article.text}`;
	return {
		text: joinParagraphs([DIAGNOSIS_REFUSAL, information, DOCTOR_REFERRAL]),
		source: article?.source,
	};
}

async function wordArticles({ modelClient, logger }, question, articles) {
	if (!modelClient) return articles[0].text;
	try {
		return await modelClient.wordAnswer({ question, articles });
	} catch (error) {
		logger.warn({ error }, 'Model request failed; using the built-in answer');
		return articles[0].text;
	}
}

async function answerRoutineMessage(dependencies, { text, previousTexts, cycleSummary }) {
	const articles = findArticles(text, previousTexts);
	if (articles.length === 0) return { text: NO_MATCH, suggestions: SUGGESTED_TOPICS };

	const { personalTopic, source } = articles[0];
	return {
		text: joinParagraphs([
			personalTopic && describePersonalTopic(personalTopic, cycleSummary),
			await wordArticles(dependencies, text, articles),
		]),
		source,
		suggestions: articles
			.slice(1)
			.filter((article) => article.source)
			.map((article) => article.title),
	};
}

/**
 * @param {Pick<import('../app.js').Dependencies, 'modelClient' | 'logger'>} dependencies
 * @param {object} message
 * @param {string} message.text
 * @param {string[]} [message.previousTexts]
 * @param {import('./cycleFindings.js').CycleSummary} [message.cycleSummary]
 * @returns {Promise<Answer>}
 */
export async function answerMessage(dependencies, message) {
	const concepts = extractConcepts(message.text, message.previousTexts);
	const triage = triageConcepts(concepts);
	const answer = { ...triage, contacts: [], warningSigns: [], suggestions: [] };

	if (triage.level === 'urgent') {
		const { text, contacts } = getUrgentAdvice(triage.category);
		return { ...answer, text: joinParagraphs(['Seek urgent care', text]), contacts };
	}
	const content =
		triage.level === 'diagnosis_request'
			? declineDiagnosis(message.text, concepts)
			: await answerRoutineMessage(dependencies, message);
	return { ...answer, ...content, warningSigns: listWarningSigns(concepts) };
}
