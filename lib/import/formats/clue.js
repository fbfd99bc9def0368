import {
	getDatePart,
	NO_FIELDS,
	toList,
	toNotesFields,
	toSleepFields,
	toTemperatureFields,
	toText,
} from '../entries';
import { findByName } from '../names';
import { mapClueOption } from './clueOptions';

const VALUE_MAPPERS = {
	bbt: ({ celsius, excluded }) => (excluded === true ? NO_FIELDS : toTemperatureFields(celsius)),
	sleep_duration: ({ minutes }) => toSleepFields(minutes),
	notes: ({ text }) => toNotesFields(text),
};

function mapMeasurement(measurement) {
	const date = getDatePart(measurement.date);
	const type = toText(measurement.type);
	const mapValue = findByName(VALUE_MAPPERS, type);
	return toList(measurement.value).map((value) =>
		mapValue
			? { date, fields: mapValue(value), label: `${type}: ${toText(value)}` }
			: mapClueOption(date, type, value.option ?? value),
	);
}

/**
 * @param {unknown} json
 * @returns {boolean} Whether `json` has the shape of Clue's measurements.json.
 */
export function isClueExport(json) {
	return Array.isArray(json) && json.some((item) => item?.type && item.date);
}

/**
 * @param {object[]} json
 * @returns {import('../entries').ImportEntry[]}
 */
export function parseClue(json) {
	return toList(json).flatMap(mapMeasurement);
}
