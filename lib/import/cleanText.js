// With the `u` flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/**
 * @param {string} text
 * @param {number} maxLength
 * @returns {string} At most `maxLength` code units, without the characters that the server refuses.
 */
export function cleanText(text, maxLength) {
	return text.slice(0, maxLength).replace(UNSTORABLE_CHARACTERS, '');
}
