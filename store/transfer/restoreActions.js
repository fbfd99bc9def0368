import { isWinningWrite } from '@/lib/sync/isWinningWrite';

import { setSummaryEnabled } from '../assistantSettingsSlice';
import { updatePreferences } from '../preferencesSlice';
import { selectProfile, updateProfile } from '../profileSlice';
import { updateReminderSettings } from '../reminderSettingsSlice';
import { putSettings, selectSettings, updateSettings } from '../settingsSlice';
import { COLLECTIONS, findLocalRecord, putRecords } from '../sync/collections';

/** @typedef {import('@/lib/import/parseBackupFile').Backup} Backup */

function canReplace(storedRecord, record) {
	return !storedRecord || isWinningWrite(record, storedRecord);
}

/**
 * @param {object} state
 * @param {Backup} backup
 * @returns {{ collection: import('../sync/collections').Collection, records: object[], keptCount: number }[]}
 *   The records to write, and the number whose stored version stays.
 */
export function planRestore(state, backup) {
	return COLLECTIONS.filter(({ name }) => name in backup.collections).map((collection) => {
		const backupRecords = backup.collections[collection.name];
		const records = backupRecords.filter((record) =>
			canReplace(findLocalRecord(state, collection, record), record),
		);
		return { collection, records, keptCount: backupRecords.length - records.length };
	});
}

/**
 * @param {object} state
 * @param {Backup} backup
 * @returns {boolean} Whether the stored settings are at least as new as those of `backup`.
 */
export function selectHasCurrentSettings(state, { settingsGroups: { settings } }) {
	return settings !== undefined && !canReplace(selectSettings(state), settings);
}

// The phone's own preferences have no `updatedAt`, so they follow the cycle settings.
function restoreSettings(backup, shouldReplaceSettings) {
	return (dispatch, getState) => {
		const hasCurrentSettings = selectHasCurrentSettings(getState(), backup);
		if (hasCurrentSettings && !shouldReplaceSettings) return;

		const { settings, preferences, reminderSettings, assistantSettings } = backup.settingsGroups;
		// Choosing older settings is an edit, which must also win on the server.
		if (hasCurrentSettings) dispatch(updateSettings(settings));
		else if (settings) dispatch(putSettings({ ...settings, isDirty: true }));
		if (preferences) dispatch(updatePreferences(preferences));
		if (reminderSettings) dispatch(updateReminderSettings(reminderSettings));
		if (assistantSettings) dispatch(setSummaryEnabled(assistantSettings.isSummaryEnabled));
	};
}

/**
 * Restores each record with its own `updatedAt`. During Setup it also finishes Setup, whose form
 * would overwrite the restored settings.
 *
 * @param {Backup} backup
 * @param {{ shouldReplaceSettings?: boolean }} [options]
 * @returns {import('../createStore').Thunk} Resolves once the records are stored.
 */
export function restoreBackup(backup, { shouldReplaceSettings = false } = {}) {
	return async (dispatch, getState, { persistence }) => {
		for (const { collection, records } of planRestore(getState(), backup)) {
			const dirtyRecords = records.map((record) => ({ ...record, isDirty: true }));
			dispatch(putRecords(collection, dirtyRecords));
		}
		dispatch(restoreSettings(backup, shouldReplaceSettings));
		// A link can open the import screen before the disclaimer, which must not be skipped.
		if (selectProfile(getState()).disclaimerAcceptedAt)
			dispatch(updateProfile({ isOnboarded: true }));
		await persistence.flush();
	};
}
