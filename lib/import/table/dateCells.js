import { isValid, parse, parseISO } from 'date-fns';

import { isDateString, shiftDate, toDateString } from '../../dates';
import { ImportError } from '../ImportError';

/** @typedef {'dayFirst' | 'monthFirst'} DateOrder */
/** @typedef {{ today: string, dateOrder?: DateOrder }} DateOptions */

/** @type {DateOrder[]} */
export const DATE_ORDERS = ['monthFirst', 'dayFirst'];

// A date cell without a date format is saved as the number of days since this date.
const SERIAL_DATE_EPOCH = '1899-12-30';
const SERIAL_DATE = /^\d{5}([.,]\d+)?$/;

// Each pattern matches the result of `normalizeDate`. The other values are date-fns formats.
const DATE_FORMATS = [
	{ pattern: /^\d{4} \d\d? \d\d?$/, format: 'yyyy M d' },
	{ pattern: /^\d{8}$/, format: 'yyyyMMdd' },
	{ pattern: /^\d{4} [a-z]{3} \d\d?$/, format: 'yyyy MMM d' },
	{ pattern: /^\d\d? [a-z]{3} \d{4}$/, format: 'd MMM yyyy' },
	{ pattern: /^\d\d? [a-z]{3} \d\d$/, format: 'd MMM yy' },
	{ pattern: /^[a-z]{3} \d\d? \d{4}$/, format: 'MMM d yyyy' },
	{ pattern: /^[a-z]{3} \d\d? \d\d$/, format: 'MMM d yy' },
	{ pattern: /^\d\d? \d\d? \d{4}$/, dayFirst: 'd M yyyy', monthFirst: 'M d yyyy' },
	{ pattern: /^\d\d? \d\d? \d\d$/, dayFirst: 'd M yy', monthFirst: 'M d yy' },
];

/** Reduces "Thursday, March 5th, 2026 7:30 AM" to "mar 5 2026". */
function normalizeDate(text) {
	return text
		.normalize('NFKC')
		.toLowerCase()
		.replace(/(\sat\s|[t\s])\d\d?:\d\d.*/, '')
		.replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
		.replace(/(\d)(st|nd|rd|th)\b/, '$1')
		.replace(/([a-z]{3})[a-z]*/, ' $1 ')
		.replace(/[^a-z0-9]+/g, ' ')
		.trim();
}

function parseDate(text, dateOrder, today) {
	if (text === '') return null;
	if (isDateString(text)) return text;
	if (SERIAL_DATE.test(text)) return shiftDate(SERIAL_DATE_EPOCH, parseInt(text, 10));

	const normalizedText = normalizeDate(text);
	const formats = DATE_FORMATS.find(({ pattern }) => pattern.test(normalizedText));
	if (!formats) return null;
	const date = parse(normalizedText, formats.format ?? formats[dateOrder], parseISO(today));
	return isValid(date) ? toDateString(date) : null;
}

function inferDateOrder(texts, today) {
	const readings = texts.map((value) => ({
		value,
		dayFirst: parseDate(value, 'dayFirst', today),
		monthFirst: parseDate(value, 'monthFirst', today),
	}));
	const needsDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
	const needsMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
	const ambiguousReading = readings.find(
		({ dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst,
	);
	if (ambiguousReading && needsDayFirst === needsMonthFirst) {
		throw new ImportError('ambiguous_date_order', ambiguousReading);
	}
	return needsDayFirst ? 'dayFirst' : 'monthFirst';
}

/**
 * @param {string[]} texts Every date cell of a file.
 * @param {DateOptions} options
 * @returns {(text: string) => string} Returns `YYYY-MM-DD`, or `text` itself if it is not a date.
 * @throws {ImportError} `ambiguous_date_order`, with `{ value, dayFirst, monthFirst }`, if
 *   `dateOrder` is absent and `texts` do not determine it.
 */
export function createDateParser(texts, { today, dateOrder = inferDateOrder(texts, today) }) {
	if (!DATE_ORDERS.includes(dateOrder)) {
		throw new RangeError(`dateOrder must be ${DATE_ORDERS.join(' or ')}, not ${dateOrder}`);
	}
	return (text) => parseDate(text, dateOrder, today) ?? text;
}
