import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import { eng } from 'stopword';

import { ARTICLES } from './articles.js';
import { tokenizeText } from './language/tokenize.js';
import { expandVariant } from './language/words.js';

// Chat words that the library's list lacks.
const CHAT_STOP_WORDS =
	'actually always any anything does even help helps just lol ok okay please really so super when why will';
const STOP_WORDS = new Set([...eng, ...CHAT_STOP_WORDS.split(' ')]);
const PRONOUNS = new Set(['it', 'that', 'they', 'them']);
const FIELD_BOOSTS = { title: 0.5, keywords: 2 };
const PHRASE_WORD_SCORE = 3;
const NO_PHRASE_FACTOR = 0.5;
const MIN_SCORE = 7;
// An article far behind the best one only shares a common word with the message.
const MIN_RELATIVE_SCORE = 0.6;
const MAX_RESULT_COUNT = 3;

function splitWords(text) {
	return (text.toLowerCase().match(/[a-z\d]+/g) ?? []).flatMap(expandVariant);
}

function listSearchTerms(words) {
	const contentWords = words.filter((word) => !STOP_WORDS.has(word) && !/\d/.test(word));
	return [...new Set(contentWords.map(stemmer))];
}

const searchIndex = new MiniSearch({
	fields: ['title', 'keywords', 'text'],
	storeFields: ['article', 'phrases'],
	tokenize: (text) => listSearchTerms(splitWords(text)),
});
searchIndex.addAll(
	ARTICLES.map((article) => ({
		...article,
		article,
		phrases: [article.title, ...article.keywords.split(', ')].map((phrase) =>
			splitWords(phrase).map(stemmer),
		),
	})),
);

/** Counts the message's words that belong to a keyword phrase of which it holds every word. */
function countPhraseWords(phrases, messageStems) {
	const matches = phrases.filter((stems) => stems.every((stem) => messageStems.has(stem)));
	return new Set(matches.flat()).size;
}

function scoreResult({ article, phrases, score, queryTerms }, messageStems) {
	// MiniSearch multiplies BM25 by the number of matched terms, which favors common words.
	const relevance = score / queryTerms.length;
	const phraseWordCount = countPhraseWords(phrases, messageStems);
	const hasPhrase = phraseWordCount > 0;
	return {
		article,
		hasPhrase,
		termCount: queryTerms.length,
		score: hasPhrase
			? relevance + phraseWordCount * PHRASE_WORD_SCORE
			: relevance * NO_PHRASE_FACTOR,
	};
}

function rankArticles(tokens) {
	const messageStems = new Set(tokens.map((token) => token.stem));
	return searchIndex
		.search(tokens.map((token) => token.word).join(' '), { boost: FIELD_BOOSTS })
		.map((result) => scoreResult(result, messageStems))
		.filter(({ hasPhrase, termCount }) => hasPhrase || termCount > 1)
		.sort((a, b) => b.score - a.score);
}

/**
 * @param {string} text
 * @param {string[]} [previousTexts] The last one gives the topic of a question such as "is it safe?"
 * @returns {import('./articles.js').Article[]} Best first; empty when nothing fits.
 */
export function findArticles(text, previousTexts = []) {
	const tokens = tokenizeText(text);
	let results = rankArticles(tokens);
	const isFollowUp = !results[0]?.hasPhrase && tokens.some(({ word }) => PRONOUNS.has(word));
	if (isFollowUp && previousTexts.length > 0) {
		results = rankArticles([...tokenizeText(previousTexts.at(-1)), ...tokens]);
	}

	return results
		.filter(({ score }) => score >= Math.max(MIN_SCORE, MIN_RELATIVE_SCORE * results[0].score))
		.slice(0, MAX_RESULT_COUNT)
		.map(({ article }) => article);
}
