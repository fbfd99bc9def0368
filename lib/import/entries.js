import { parseDecimal, roundToDecimals } from '../numbers';
import { convertToCelsius } from '../temperature';

/** @typedef {Partial<import('@/constants/dayLog').DayLog>} DayLogFields */

/**
 * One value from any source, before validation.
 *
 * @typedef {object} ImportEntry
 * @property {string} date `YYYY-MM-DD` if the source's date is valid.
 * @property {string} [endDate] Inclusive, for a value that spans several days.
 * @property {string} [time] `HH:mm:ss`, which orders the readings of one day.
 * @property {DayLogFields | undefined} fields Undefined if Sorrel has no equivalent of the value.
 * @property {string} [label] Identifies the value if it is skipped. The default is `date`.
 * @property {number} [row] The row of a spreadsheet, counted from 1.
 */

// No body temperature is above 45 °C or below 45 °F.
const MAX_CELSIUS_READING = 45;
const SLEEP_HOURS_DECIMALS = 2;

/** A known value that records nothing, such as "no bleeding". */
export const NO_FIELDS = {};

/**
 * @param {'light' | 'medium' | 'heavy' | null} [flow]
 * @returns {DayLogFields}
 */
export function toPeriodFields(flow = null) {
	return { isPeriod: true, flow };
}

/**
 * @param {string} symptom
 * @returns {DayLogFields}
 */
export function toSymptomFields(symptom) {
	return { symptoms: [symptom] };
}

/**
 * @param {unknown} value Degrees Celsius or Fahrenheit.
 * @returns {DayLogFields | undefined} Undefined unless `value` is a number or its text.
 */
export function toTemperatureFields(value) {
	const temperature = parseDecimal(toText(value));
	if (Number.isNaN(temperature)) return undefined;
	const unit = temperature > MAX_CELSIUS_READING ? 'fahrenheit' : 'celsius';
	return { bbtC: convertToCelsius(temperature, unit) };
}

/**
 * @param {unknown} value Minutes.
 * @returns {DayLogFields | undefined} Undefined unless `value` is a number or its text.
 */
export function toSleepFields(value) {
	const minutes = parseDecimal(toText(value));
	if (Number.isNaN(minutes)) return undefined;
	return { sleepHours: roundToDecimals(minutes / 60, SLEEP_HOURS_DECIMALS) };
}

/**
 * @param {unknown} text
 * @returns {DayLogFields | undefined} Undefined unless `text` is a string.
 */
export function toNotesFields(text) {
	return typeof text === 'string' ? { notes: text } : undefined;
}

/**
 * @param {unknown} value Any JSON value.
 * @returns {string} A string as it is, anything else as JSON, and an empty string for no value.
 */
export function toText(value) {
	if (value === undefined || value === null) return '';
	return typeof value === 'string' ? value : JSON.stringify(value);
}

/**
 * @param {unknown} value Any JSON value.
 * @returns {unknown[]} The items of an array, or else `value` itself, without nulls.
 */
export function toList(value) {
	return [value].flat().filter((item) => item !== undefined && item !== null);
}

/**
 * @param {unknown} timestamp A value that should start with `YYYY-MM-DD`.
 * @returns {string} The date as written, with no time zone conversion.
 */
export function getDatePart(timestamp) {
	return toText(timestamp).slice(0, 'YYYY-MM-DD'.length);
}
