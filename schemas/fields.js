import { z } from 'zod';

import { parseDecimal } from '@/lib/numbers';
import { i18n } from '@/locales/i18n';

export const US_PHONE_PATTERN = /^(\+?1[ .-]?)?\(?\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}$/;

/**
 * @param {{ min: number, max: number }} range
 * @returns {z.ZodNumber} An integer within `range`.
 */
export function createIntegerSchema(range) {
	const message = i18n.t('common.validation.integerRange', range);
	return z.int(message).min(range.min, message).max(range.max, message);
}

/**
 * @param {z.ZodNumber} numberSchema
 * @returns {z.ZodType<number | null, string>} Parses typed text; blank text becomes null.
 */
export function createOptionalNumberSchema(numberSchema) {
	return z
		.string()
		.transform((text) => (text.trim() === '' ? null : parseDecimal(text)))
		.pipe(numberSchema.nullable());
}

/**
 * @param {number} maxLength
 * @returns {z.ZodString} Trimmed text, which may be empty.
 */
export function createTextSchema(maxLength) {
	return z.string().trim().max(maxLength, i18n.t('common.validation.maxLength', { maxLength }));
}

/**
 * @param {number} maxLength
 * @param {string} message Shown when the text is blank.
 * @returns {z.ZodString} Trimmed text.
 */
export function createRequiredTextSchema(maxLength, message) {
	return createTextSchema(maxLength).min(1, message);
}
