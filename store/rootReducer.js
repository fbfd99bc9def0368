import { combineReducers, createAction } from '@reduxjs/toolkit';

import dayLogs from './dayLogsSlice';
import preferences from './preferencesSlice';
import profile from './profileSlice';
import settings from './settingsSlice';
import storageStatus from './storageStatusSlice';

/** Slices of the form `{ [year]: records }`, which are stored in one row per year. */
export const YEAR_KEYED_SLICES = ['dayLogs'];

/** Slices that are not stored. */
export const TRANSIENT_SLICES = ['storageStatus'];

export const resetState = createAction('resetState');

const combinedReducer = combineReducers({ dayLogs, settings, preferences, profile, storageStatus });

/** @type {import('@reduxjs/toolkit').Reducer} */
export function rootReducer(state, action) {
	return combinedReducer(resetState.match(action) ? undefined : state, action);
}
