// The scope is narrow on purpose: a wrong negation hides an emergency.
const NEGATORS = new Set(['no', 'not', 'without', 'zero', 'neither', 'never']);
// "I've never had pain this bad" reports pain.
const COMPARISON_WORDS = new Set('this so such like before until now as worse more'.split(' '));
const FILLER_WORDS = new Set(
	'a an any have had having has been be feel feeling felt get getting got noticed running in on really actually currently very too that using wearing use wear'.split(
		' ',
	),
);
const LIST_CONJUNCTIONS = new Set(['or', 'nor']);
const LIST_TERMINATORS = new Set('but and just only i my it if so now because'.split(' '));
const MAX_LIST_LENGTH = 8;

/** "I can't walk without gasping" negates nothing: it reports an inability, and gasping. */
function isNegator(tokens, index) {
	const { word } = tokens[index];
	if (!NEGATORS.has(word) || tokens[index + 1]?.startsClause) return false;

	const earlierWords = tokens
		.slice(Math.max(0, index - MAX_LIST_LENGTH), index)
		.map((token) => token.word);
	if (word === 'never') {
		const laterTokens = tokens.slice(index + 1, index + 1 + MAX_LIST_LENGTH);
		return !laterTokens.some((token) => COMPARISON_WORDS.has(token.word));
	}
	if (word === 'without') return !earlierWords.includes('not');
	return !['can', 'could'].includes(earlierWords.at(-1));
}

function skipFillerWords(tokens, startIndex) {
	let index = startIndex;
	while (FILLER_WORDS.has(tokens[index]?.word) && !tokens[index + 1]?.startsClause) index += 1;
	return index;
}

/** Covers the first content word, and the rest of a list such as "no fever, rash or chills". */
function findScopeEnd(tokens, negatorIndex) {
	const firstIndex = skipFillerWords(tokens, negatorIndex + 1);
	let lastIndex = firstIndex;
	for (let index = firstIndex; index <= firstIndex + MAX_LIST_LENGTH; index += 1) {
		const token = tokens[index];
		if (!token || token.startsSentence || LIST_TERMINATORS.has(token.word)) break;
		if (LIST_CONJUNCTIONS.has(token.word)) lastIndex = skipFillerWords(tokens, index + 1);
	}
	return lastIndex + 1;
}

/**
 * @param {import('./tokenize.js').Token[]} tokens
 * @returns {(number | null)[]} For each token, the index of the word that negates it.
 */
export function findNegatorIndexes(tokens) {
	const negatorIndexes = tokens.map(() => null);
	tokens.forEach((token, index) => {
		if (isNegator(tokens, index)) {
			negatorIndexes.fill(index, index + 1, findScopeEnd(tokens, index));
		}
	});
	return negatorIndexes;
}
