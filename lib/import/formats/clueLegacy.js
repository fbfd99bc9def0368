import { getDatePart, toList } from '../entries';
import { findByName } from '../names';
import { mapClueOption } from './clueOptions';

const RENAMED_CATEGORIES = { test: 'tests', mood: 'feelings', sex: 'sex_life', fluid: 'discharge' };

function mapDay({ day, ...optionsByCategory }) {
	return Object.entries(optionsByCategory).flatMap(([name, options]) => {
		const category = findByName(RENAMED_CATEGORIES, name) ?? name;
		return toList(options).map((option) => mapClueOption(getDatePart(day), category, option));
	});
}

/**
 * @param {unknown} json
 * @returns {boolean} Whether `json` has the shape of a .cluedata file.
 */
export function isClueLegacyExport(json) {
	return Array.isArray(json?.data) && json.data.some((item) => item?.day);
}

/**
 * @param {{ data: object[] }} json
 * @returns {import('../entries').ImportEntry[]}
 */
export function parseClueLegacy(json) {
	return toList(json.data).flatMap(mapDay);
}
