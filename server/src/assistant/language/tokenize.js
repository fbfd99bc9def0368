import nlp from 'compromise/one';
import { stemmer } from 'stemmer';

import { correctSpelling } from './spelling.js';
import { expandVariant } from './words.js';

/**
 * @typedef {object} Token
 * @property {string} word In lower case, with slang and spelling standardized.
 * @property {string} stem
 * @property {boolean} startsSentence
 * @property {boolean} startsClause
 */

const CLAUSE_CONJUNCTIONS = new Set(['but', 'since', 'because', 'although', 'though']);
const CLAUSE_PUNCTUATION = /[,;:.!?()]/;

// compromise splits on spaces only, and phone typing often leaves them out.
const SPACING_REPLACEMENTS = [
	[/(?<=\b\d\d),(?=\d\b)/g, '.'], // 38,5
	[/(?<=\d)\/(?=\d)/g, ' out of '], // 9/10
	[/\bsa['’]e?d\b/g, 'assaulted'], // Not "sad"
	[/\bw\/o\b/g, 'without'],
	[/\bw\//g, 'with '],
	[/\/(?=hr|hour)/g, ' per '], // 2 pads/hr
	[/\//g, ' or '],
	[/(?<=\b\d\d)\+[0-6]\b/g, ' weeks '], // 38+2
	[/[+&]/g, ' and '],
	[/%/g, ' percent '],
	[/°/g, ' degrees '],
	[/(?<=\d)w(?![a-z])/g, ' weeks '], // 34w
	[/(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)|(?<=[,;.!?])(?=[a-z])|[-–—]/g, ' '],
	[/\p{Extended_Pictographic}/gu, ' '],
];

function insertSpaces(text) {
	return SPACING_REPLACEMENTS.reduce(
		(result, [pattern, replacement]) => result.replace(pattern, replacement),
		text,
	);
}

function listStandardWords(term) {
	// `implicit` is one word of an expanded contraction.
	const word = (term.implicit ?? term.normal).replace(/[^\p{L}\d.]/gu, '');
	return word ? expandVariant(correctSpelling(word)) : [];
}

function tokenizeSentence(terms) {
	const tokens = [];
	let followsPunctuation = true;
	for (const term of terms) {
		for (const word of listStandardWords(term)) {
			tokens.push({
				word,
				stem: stemmer(word),
				startsSentence: tokens.length === 0,
				startsClause: followsPunctuation || CLAUSE_CONJUNCTIONS.has(word),
			});
			followsPunctuation = false;
		}
		followsPunctuation ||= CLAUSE_PUNCTUATION.test(term.post);
	}
	return tokens;
}

/**
 * @param {string} text
 * @returns {Token[]}
 */
export function tokenizeText(text) {
	return nlp(insertSpaces(text.normalize('NFKC').toLowerCase())).docs.flatMap(tokenizeSentence);
}
