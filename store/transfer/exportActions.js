import { fetchAccountExport } from '@/api/accounts';
import { RequestError } from '@/api/client';
import { toDateString } from '@/lib/dates';
import { buildBackupJson } from '@/lib/export/buildBackupJson';
import { buildDayLogCsv } from '@/lib/export/buildDayLogCsv';

import { selectAssistantMessages } from '../assistantMessagesSlice';
import { selectBirthControls } from '../birthControlsSlice';
import { selectDayLogs } from '../dayLogsSlice';
import { selectDoses } from '../dosesSlice';
import { selectProfile } from '../profileSlice';
import { selectStoredReminders } from '../remindersSlice';
import { selectTimers } from '../timersSlice';

/** @typedef {import('../createStore').Thunk} Thunk */

function selectTrackerData(state) {
	const { settings, preferences, reminderSettings, assistantSettings } = state;
	return {
		settingsGroups: { settings, preferences, reminderSettings, assistantSettings },
		collections: {
			dayLogs: selectDayLogs(state),
			birthControls: selectBirthControls(state),
			doses: selectDoses(state),
			timers: selectTimers(state),
			reminders: selectStoredReminders(state),
			assistantMessages: selectAssistantMessages(state),
		},
	};
}

async function fetchAccountData(userId, client) {
	// A request would create an account for a user who has none.
	if (userId === null) return { account: null, isAccountMissing: false };
	try {
		return { account: await fetchAccountExport(client), isAccountMissing: false };
	} catch (error) {
		if (!(error instanceof RequestError)) throw error;
		return { account: null, isAccountMissing: true };
	}
}

/**
 * @returns {Thunk} Resolves to `{ isAccountMissing }`, which is true if the request for the
 *   server's data failed. The phone's records are shared either way.
 */
export function shareBackup() {
	return async (dispatch, getState, { services, api }) => {
		const accountData = await fetchAccountData(selectProfile(getState()).userId, api.client);
		const now = new Date();
		await services.files.shareText({
			name: `sorrel-backup-${toDateString(now)}.json`,
			type: 'json',
			text: buildBackupJson({ ...selectTrackerData(getState()), ...accountData, now }),
		});
		return { isAccountMissing: accountData.isAccountMissing };
	};
}

/** @returns {Thunk} Resolves when the share sheet has closed. */
export function shareDayLogCsv() {
	return (dispatch, getState, { services }) =>
		services.files.shareText({
			name: `sorrel-logs-${toDateString(new Date())}.csv`,
			type: 'csv',
			text: buildDayLogCsv(selectDayLogs(getState())),
		});
}
