import { YEAR_KEYED_SLICES } from '../rootReducer';

/**
 * Splits unbounded slices by year, because Android cannot read a row above about 2 MB.
 *
 * @param {Record<string, object>} state
 * @returns {Map<string, object>} Values by row name: `slice` or `slice/year`.
 */
export function splitIntoRows(state) {
	const rows = new Map();
	for (const [sliceName, slice] of Object.entries(state)) {
		if (YEAR_KEYED_SLICES.includes(sliceName)) {
			for (const year of Object.keys(slice)) rows.set(`${sliceName}/${year}`, slice[year]);
		} else {
			rows.set(sliceName, slice);
		}
	}
	return rows;
}

/**
 * @param {Map<string, object>} rows
 * @returns {Record<string, object>} The inverse of `splitIntoRows`.
 */
export function joinRows(rows) {
	const state = {};
	for (const [rowName, value] of rows) {
		const [sliceName, year] = rowName.split('/');
		state[sliceName] = year ? { ...state[sliceName], [year]: value } : value;
	}
	return state;
}
