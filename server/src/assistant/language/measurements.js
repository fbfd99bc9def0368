const FEVER_CELSIUS = { min: 38, max: 43 };
const FEVER_FAHRENHEIT = { min: 100.4, max: 109 };
const VERY_HIGH_FEVER_CELSIUS = { min: 39.5, max: 43 };
const VERY_HIGH_FEVER_FAHRENHEIT = { min: 103, max: 109 };
const FAST_PULSE = { min: 120, max: 250 };
const HIGH_SYSTOLIC_PRESSURE = { min: 140, max: 260 };
const PREGNANCY_WEEKS = { min: 4, max: 42 };
const LATER_PREGNANCY_WEEKS = { min: 14, max: 42 };
const ABOUT_AN_HOUR_MINUTES = { min: 1, max: 90 };
// Slightly under one an hour, because people round both numbers.
const MIN_PRODUCTS_PER_HOUR = 0.8;
const LARGE_COUNT = { min: 6, max: 199 };
const WINDOW_LENGTH = 10;

const TEMPERATURE_WORDS = ['temperature', 'fever', 'thermometer', 'degrees', 'f', 'c', 'running'];
// "HR" reaches this module as "hour".
const PULSE_WORDS = ['pulse', 'heart', 'bpm', 'hour'];
const OTHER_UNITS = /^(day|week|month|year|hour|minute|pound|kg|mg|percent|bpm|dollar)s?$/;
const PRODUCT_WORDS =
	/^(pad|tampon|cup|disc|maxi|super|ultra|overnight|diaper|towel|napkin|time)s?$/;
const HOUR_WORDS = /^hours?$/;
const WEEK_WORDS = /^weeks?$/;
const WORDS_BEFORE_PREGNANCY_WEEKS = [
	'am',
	'is',
	'at',
	'currently',
	'almost',
	'only',
	'and',
	'today',
];
const WORDS_AFTER_OTHER_WEEKS =
	'ago late postpartum post after since on of into without apart off long old away'.split(' ');

/**
 * @typedef {object} Quantity
 * @property {number} value
 * @property {boolean} startsClause
 * @property {string[]} wordsBefore Nearest first.
 * @property {string[]} wordsAfter Nearest first.
 */

function isInRange({ value }, { min, max }) {
	return value >= min && value <= max;
}

function isLabelled({ wordsBefore, wordsAfter }, labels) {
	const nearWords = [...wordsBefore.slice(0, 5), ...wordsAfter.slice(0, 1)];
	return nearWords.some((word) => labels.includes(word));
}

function isFeverReading(quantity) {
	if (OTHER_UNITS.test(quantity.wordsAfter[0])) return false;
	if (isInRange(quantity, FEVER_FAHRENHEIT)) return true;
	// A whole number such as 39 can be an age.
	const isTemperature =
		!Number.isInteger(quantity.value) || isLabelled(quantity, TEMPERATURE_WORDS);
	return isTemperature && isInRange(quantity, FEVER_CELSIUS);
}

function isVeryHighFeverReading(quantity) {
	const ranges = [VERY_HIGH_FEVER_CELSIUS, VERY_HIGH_FEVER_FAHRENHEIT];
	return isFeverReading(quantity) && ranges.some((range) => isInRange(quantity, range));
}

function isFastPulseReading(quantity) {
	return isInRange(quantity, FAST_PULSE) && isLabelled(quantity, PULSE_WORDS);
}

function isHighPressureReading(quantity) {
	return (
		isInRange(quantity, HIGH_SYSTOLIC_PRESSURE) &&
		isLabelled(quantity, ['pressure', 'cuff', 'out', 'over'])
	);
}

function isPregnancyWeekCount(quantity) {
	const { startsClause, wordsBefore, wordsAfter } = quantity;
	const previousWord = wordsBefore.find((word) => !['about', 'like', 'around'].includes(word));
	return (
		isInRange(quantity, PREGNANCY_WEEKS) &&
		WEEK_WORDS.test(wordsAfter[0]) &&
		!WORDS_AFTER_OTHER_WEEKS.includes(wordsAfter[1]) &&
		(startsClause || !previousWord || WORDS_BEFORE_PREGNANCY_WEEKS.includes(previousWord))
	);
}

function isLaterPregnancyWeekCount(quantity) {
	return isPregnancyWeekCount(quantity) && isInRange(quantity, LATER_PREGNANCY_WEEKS);
}

function isMinuteCount(quantity) {
	return isInRange(quantity, ABOUT_AN_HOUR_MINUTES) && quantity.wordsAfter[0] === 'minutes';
}

function isLargeCount(quantity) {
	return isInRange(quantity, LARGE_COUNT) && !OTHER_UNITS.test(quantity.wordsAfter[0]);
}

/** Reads "5 pads in 3 hours". With no number of hours, as in "2 pads an hour", it takes one. */
function isHourlyProductCount({ value, wordsAfter }) {
	const productIndex = wordsAfter.slice(0, 3).findIndex((word) => PRODUCT_WORDS.test(word));
	const hourIndex = wordsAfter.findIndex((word) => HOUR_WORDS.test(word));
	if (value < 2 || productIndex === -1 || hourIndex < productIndex) return false;

	const hourCount = Number(wordsAfter[hourIndex - 1]) || 1;
	return value / hourCount >= MIN_PRODUCTS_PER_HOUR;
}

/** @type {Map<string, (quantity: Quantity) => boolean>} The concepts that a number can express. */
export const MEASUREMENT_TESTS = new Map([
	['FeverReading', isFeverReading],
	['VeryHighFeverReading', isVeryHighFeverReading],
	['FastPulseReading', isFastPulseReading],
	['HighPressureReading', isHighPressureReading],
	['PregnancyWeekCount', isPregnancyWeekCount],
	['LaterPregnancyWeekCount', isLaterPregnancyWeekCount],
	['MinuteCount', isMinuteCount],
	['LargeCount', isLargeCount],
	['HourlyProductCount', isHourlyProductCount],
]);

/**
 * @param {import('./tokenize.js').Token[]} tokens
 * @returns {(Quantity & { index: number })[]} Each number with its surroundings.
 */
export function listQuantities(tokens) {
	const words = tokens.map((token) => token.word);
	return tokens.flatMap(({ word, startsClause }, index) => {
		const value = Number(word);
		if (Number.isNaN(value)) return [];
		return {
			index,
			value,
			startsClause,
			wordsBefore: words.slice(Math.max(0, index - WINDOW_LENGTH), index).reverse(),
			wordsAfter: words.slice(index + 1, index + 1 + WINDOW_LENGTH),
		};
	});
}
