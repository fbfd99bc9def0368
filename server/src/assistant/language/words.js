import { stemmer } from 'stemmer';

import { readDataFile } from '../dataFiles.js';

/** @type {Map<string, string[]>} */
export const STANDARD_WORDS_BY_VARIANT = new Map(
	Object.entries(readDataFile('variants.yaml')).flatMap(([standardForm, variants]) =>
		variants.split(', ').map((variant) => [variant, standardForm.split(' ')]),
	),
);

/**
 * @param {string} word In lower case.
 * @returns {string[]} The standard form of slang or an abbreviation; otherwise `[word]`.
 */
export function expandVariant(word) {
	return STANDARD_WORDS_BY_VARIANT.get(word) ?? [word];
}

/**
 * @param {string} phrase Lower-case words from a data file.
 * @returns {string} The stems that `tokenizeText` gives for `phrase`, joined by spaces.
 */
export function stemPhrase(phrase) {
	return phrase.split(' ').flatMap(expandVariant).map(stemmer).join(' ');
}
