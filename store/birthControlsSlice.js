import { createSlice } from '@reduxjs/toolkit';

import { listRecords, putRecordsById } from './records';

/**
 * @typedef {object} BirthControl
 * @property {string} id A UUID.
 * @property {'pill' | 'iud' | 'ring' | 'implant' | 'injection' | 'patch' | 'other'} type
 * @property {string | null} regimen An identifier of at most 40 characters.
 * @property {string | null} name The user's own label, of at most 60 characters.
 * @property {string} startDate
 * @property {number} scheduleDays From 1 to 7,305.
 * @property {string} reminderTime `HH:mm` in `timeZone`.
 * @property {string} timeZone An IANA name.
 * @property {string} trackedSince ISO timestamp. Doses due before it are never missed.
 * @property {boolean} active
 */

/** State: `{ [id]: BirthControl | tombstone }`. */
const birthControlsSlice = createSlice({
	name: 'birthControls',
	initialState: {},
	reducers: { putBirthControls: putRecordsById },
});

export const { putBirthControls } = birthControlsSlice.actions;
export default birthControlsSlice.reducer;

/** @type {(state: object) => BirthControl[]} */
export const selectBirthControls = (state) => listRecords(state.birthControls);
