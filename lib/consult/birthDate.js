import { differenceInYears, parseISO } from 'date-fns';

/**
 * @param {string} text What was typed on a number pad, which has no slash key.
 * @returns {string} Its digits as a prefix of `MM/DD/YYYY`.
 */
export function formatBirthDateInput(text) {
	const digits = text.replace(/\b(\d)\//g, '0$1').replace(/\D/g, '');
	return [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4, 8)].filter(Boolean).join('/');
}

/**
 * @param {string} birthDate `YYYY-MM-DD`.
 * @param {Date | string} instant
 * @returns {number} The age in full years at `instant`.
 */
export function calculateAge(birthDate, instant) {
	return differenceInYears(instant, parseISO(birthDate));
}
