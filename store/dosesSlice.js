import { createSelector, createSlice } from '@reduxjs/toolkit';

import { getYearKey } from '@/lib/dates';

import { listYearKeyedRecords } from './records';

/**
 * @typedef {object} Dose
 * @property {string} birthControlId With `dueDate`, the record's key.
 * @property {string} dueDate
 * @property {'due' | 'taken' | 'missed'} status
 * @property {string | null} takenAt ISO timestamp.
 */

/**
 * @param {Pick<Dose, 'birthControlId' | 'dueDate'>} dose
 * @returns {string}
 */
export function getDoseKey({ dueDate, birthControlId }) {
	return `${dueDate}/${birthControlId}`;
}

/** State: `{ [year]: { [doseKey]: Dose | tombstone } }`. */
const dosesSlice = createSlice({
	name: 'doses',
	initialState: {},
	reducers: {
		putDoses(state, { payload: records }) {
			for (const record of records) {
				const year = getYearKey(record.dueDate);
				state[year] ??= {};
				state[year][getDoseKey(record)] = record;
			}
		},
	},
});

export const { putDoses } = dosesSlice.actions;
export default dosesSlice.reducer;

/** @type {(state: object) => Dose[]} Ascending by due date. */
export const selectDoses = createSelector([(state) => state.doses], listYearKeyedRecords);

/**
 * Finds single doses without listing the history.
 *
 * @type {(state: object) => (key: Pick<Dose, 'birthControlId' | 'dueDate'>) => Dose | null}
 */
export const selectDoseLookup = createSelector([(state) => state.doses], (doses) => (key) => {
	const record = doses[getYearKey(key.dueDate)]?.[getDoseKey(key)];
	return record && !record.isDeleted ? record : null;
});
