import { combineReducers, createAction } from '@reduxjs/toolkit';

import appLock from './appLockSlice';
import assistantMessages from './assistantMessagesSlice';
import assistantSettings from './assistantSettingsSlice';
import birthControls from './birthControlsSlice';
import cart from './cartSlice';
import consultAlerts from './consultAlertsSlice';
import dayLogs from './dayLogsSlice';
import doses from './dosesSlice';
import notificationStatus from './notificationStatusSlice';
import preferences from './preferencesSlice';
import profile from './profileSlice';
import reminderSettings from './reminderSettingsSlice';
import reminders from './remindersSlice';
import settings from './settingsSlice';
import shares from './sharesSlice';
import storageStatus from './storageStatusSlice';
import sync from './syncSlice';
import syncStatus from './syncStatusSlice';
import timers from './timersSlice';

/** Slices of the form `{ [year]: records }`, which are stored in one row per year. */
export const YEAR_KEYED_SLICES = ['dayLogs', 'doses', 'timers', 'assistantMessages'];

/** Slices that are not stored. */
export const TRANSIENT_SLICES = ['notificationStatus', 'storageStatus', 'syncStatus'];

export const resetState = createAction('resetState');

// Slices are stored in this order, so `sync` and its cursors must follow the records.
const combinedReducer = combineReducers({
	appLock,
	dayLogs,
	settings,
	birthControls,
	doses,
	timers,
	reminders,
	assistantMessages,
	shares,
	assistantSettings,
	reminderSettings,
	consultAlerts,
	cart,
	preferences,
	profile,
	sync,
	notificationStatus,
	storageStatus,
	syncStatus,
});

/** @type {import('@reduxjs/toolkit').Reducer} */
export function rootReducer(state, action) {
	return combinedReducer(resetState.match(action) ? undefined : state, action);
}
