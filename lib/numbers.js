/**
 * @param {number} value
 * @param {number} decimalCount
 * @returns {number}
 */
export function roundToDecimals(value, decimalCount) {
	return Number(value.toFixed(decimalCount));
}

/**
 * Accepts a comma as the decimal separator, since some keypads offer no point.
 *
 * @param {string} text
 * @returns {number} `NaN` unless `text` is a plain decimal number.
 */
export function parseDecimal(text) {
	const normalizedText = text.trim().replace(',', '.');
	return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
