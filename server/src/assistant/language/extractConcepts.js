import { CONCEPT_DEFINITIONS } from './conceptDefinitions.js';
import { createMentionFinder, listTokenIndexes } from './mentions.js';
import { tokenizeText } from './tokenize.js';

/**
 * @typedef {object} Concepts Names from data/concepts/. Negated mentions are left out.
 * @property {Set<string>} mentioned In any of the messages.
 * @property {Set<string>} reported Outside general questions and accounts of the distant past.
 * @property {Map<string, string>} latest In the last message, each with the words that express it.
 */

// Without punctuation, a report can follow a question directly.
const MAX_GENERAL_SCOPE_LENGTH = 6;

/** A general question lasts until its clause ends or the writer turns to their own state. */
function listGeneralIndexes(tokens, findMentions) {
	const personalIndexes = new Set(findMentions('PersonalCue').map((mention) => mention.start));
	const indexes = [];
	for (const cue of findMentions('GeneralCue')) {
		for (let index = cue.end; index < cue.end + MAX_GENERAL_SCOPE_LENGTH; index += 1) {
			if (tokens[index]?.startsClause || personalIndexes.has(index)) break;
			indexes.push(index);
		}
	}
	return indexes;
}

/**
 * @param {string} text
 * @param {string[]} [previousTexts] Oldest first.
 * @returns {Concepts}
 */
export function extractConcepts(text, previousTexts = []) {
	const previousTokens = previousTexts.flatMap(tokenizeText);
	const tokens = [...previousTokens, ...tokenizeText(text)];
	const findMentions = createMentionFinder(tokens);
	const unreportedIndexes = new Set([
		...listGeneralIndexes(tokens, findMentions),
		...findMentions('PastEvent').flatMap(listTokenIndexes),
	]);
	const isReported = ({ start, end }) =>
		!unreportedIndexes.has(start) || !unreportedIndexes.has(end - 1);

	const concepts = { mentioned: new Set(), reported: new Set(), latest: new Map() };
	for (const name of CONCEPT_DEFINITIONS.keys()) {
		const mentions = findMentions(name).filter((mention) => mention.negatorIndex === null);
		if (mentions.length > 0) concepts.mentioned.add(name);
		if (mentions.some(isReported)) concepts.reported.add(name);

		const latestWords = mentions
			.filter((mention) => mention.end > previousTokens.length)
			.flatMap(listTokenIndexes)
			.map((index) => tokens[index].word);
		if (latestWords.length > 0) concepts.latest.set(name, latestWords.join(' '));
	}
	return concepts;
}
