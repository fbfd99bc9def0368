import { createSelector } from '@reduxjs/toolkit';

import { listDoseHistory } from '@/lib/birthControl/doseHistory';
import { isHormonalMethod } from '@/lib/birthControl/methods';
import { summarizeMethod } from '@/lib/birthControl/summarizeMethod';

import { selectBirthControls } from '../birthControlsSlice';
import { selectDoseLookup, selectDoses } from '../dosesSlice';
import { createClockSelector, selectNow } from './clock';

/** @typedef {import('../birthControlsSlice').BirthControl} BirthControl */

/** @type {(state: object, id: string) => BirthControl | undefined} */
export const selectMethod = (state, id) =>
	selectBirthControls(state).find((method) => method.id === id);

/** @type {(state: object) => BirthControl[]} */
export const selectActiveMethods = createSelector([selectBirthControls], (methods) =>
	methods.filter((method) => method.active),
);

/** @type {(state: object) => boolean} */
export const selectHasHormonalMethod = (state) => selectActiveMethods(state).some(isHormonalMethod);

/** @type {(state: object, now: number) => ReturnType<typeof summarizeMethod>[]} Of active methods. */
export const selectMethodSummaries = createClockSelector(
	[selectActiveMethods, selectDoseLookup, selectNow],
	(methods, findStoredDose, now) =>
		methods.map((method) => summarizeMethod(method, { findStoredDose, now })),
);

/** @type {(state: object, now: number, method: BirthControl) => ReturnType<typeof listDoseHistory>} */
export const selectDoseHistory = createClockSelector(
	[selectDoses, selectDoseLookup, selectNow, (state, now, method) => method],
	(storedDoses, findStoredDose, now, method) =>
		listDoseHistory(method, storedDoses, { findStoredDose, now }),
);
