import { CONCEPT_DEFINITIONS } from './conceptDefinitions.js';
import { listQuantities, MEASUREMENT_TESTS } from './measurements.js';
import { findNegatorIndexes } from './negation.js';

const MAX_PHRASE_LENGTH = 7;

/**
 * @typedef {object} Mention
 * @property {number} start The index of the first token.
 * @property {number} end The index after the last token.
 * @property {number | null} negatorIndex The index of the word that negates the mention.
 */

function appendValue(valuesByKey, key, value) {
	if (!valuesByKey.has(key)) valuesByKey.set(key, []);
	valuesByKey.get(key).push(value);
}

/** Maps every run of stems within a clause to its occurrences. */
function indexPhrases(tokens) {
	const mentionsByPhrase = new Map();
	findNegatorIndexes(tokens).forEach((negatorIndex, start) => {
		let phrase = tokens[start].stem;
		for (let end = start + 1; end <= start + MAX_PHRASE_LENGTH; end += 1) {
			appendValue(mentionsByPhrase, phrase, { start, end, negatorIndex });
			if (end === tokens.length || tokens[end].startsClause) break;
			phrase += ` ${tokens[end].stem}`;
		}
	});
	return mentionsByPhrase;
}

/** In "not > move" the negator is part of the pattern; in "throat > swell" it cancels the match. */
function canFollow(first, { negatorIndex }) {
	return negatorIndex === null || (negatorIndex >= first.start && negatorIndex < first.end);
}

/** Extends each first mention to its nearest second one, which keeps the work linear. */
function joinInOrder(tokens, firstMentions, secondMentions, { maxGap, isWithinClause }) {
	const secondsByStart = new Map();
	for (const mention of secondMentions) appendValue(secondsByStart, mention.start, mention);

	return firstMentions.flatMap((first) => {
		for (let index = first.end; index <= first.end + maxGap; index += 1) {
			if (isWithinClause && tokens[index]?.startsClause) break;
			const second = secondsByStart.get(index)?.find((mention) => canFollow(first, mention));
			if (second) return { ...first, end: second.end };
		}
		return [];
	});
}

function joinMentions(tokens, leftMentions, rightMentions, operator) {
	const mentions = joinInOrder(tokens, leftMentions, rightMentions, operator);
	if (operator.isOrdered) return mentions;
	return [...mentions, ...joinInOrder(tokens, rightMentions, leftMentions, operator)];
}

/**
 * @param {{ start: number, end: number }} mention
 * @returns {number[]} The indexes of its tokens.
 */
export function listTokenIndexes({ start, end }) {
	return Array.from({ length: end - start }, (_, offset) => start + offset);
}

function removeCovered(mentions, exceptions) {
	if (exceptions.length === 0) return mentions;
	const coveredIndexes = new Set(exceptions.flatMap(listTokenIndexes));
	return mentions.filter(
		({ start, end }) => !coveredIndexes.has(start) || !coveredIndexes.has(end - 1),
	);
}

/**
 * @param {import('./tokenize.js').Token[]} tokens
 * @returns {(conceptName: string) => Mention[]} Finds a concept's mentions, negated ones included.
 */
export function createMentionFinder(tokens) {
	const mentionsByPhrase = indexPhrases(tokens);
	const quantities = listQuantities(tokens);
	const mentionsByConcept = new Map();
	for (const [name, isMatch] of MEASUREMENT_TESTS) {
		const mentions = quantities
			.filter(isMatch)
			.map(({ index }) => ({ start: index, end: index + 1, negatorIndex: null }));
		mentionsByConcept.set(name, mentions);
	}

	function matchOperand({ phrases, conceptNames }) {
		return phrases
			.filter((phrase) => mentionsByPhrase.has(phrase))
			.flatMap((phrase) => mentionsByPhrase.get(phrase))
			.concat(conceptNames.flatMap(findMentions));
	}

	function matchPattern({ operands, operators }) {
		let mentions = matchOperand(operands[0]);
		for (const [index, operator] of operators.entries()) {
			if (mentions.length === 0) break;
			mentions = joinMentions(tokens, mentions, matchOperand(operands[index + 1]), operator);
		}
		return mentions;
	}

	function findMentions(conceptName) {
		if (!mentionsByConcept.has(conceptName)) {
			const { patterns, exceptions } = CONCEPT_DEFINITIONS.get(conceptName);
			mentionsByConcept.set(
				conceptName,
				removeCovered(patterns.flatMap(matchPattern), exceptions.flatMap(matchPattern)),
			);
		}
		return mentionsByConcept.get(conceptName);
	}

	return findMentions;
}
