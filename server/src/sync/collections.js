/**
 * @typedef {object} Collection A field is stored in the column of the same name in snake case.
 * @property {string} path The endpoint under `/sync/`.
 * @property {string} table
 * @property {Record<string, string>} keyFields The SQL type of each field of the key.
 * @property {Record<string, string>} dataFields The SQL type of each field that a tombstone lacks.
 * @property {string} overwriteCondition SQL: whether the row `excluded` replaces the row `stored`.
 */

const LAST_WRITE_WINS = 'excluded.updated_at > stored.updated_at';

/** @type {Record<string, Collection>} */
export const COLLECTIONS = {
	settings: {
		path: 'settings',
		table: 'cycle_settings',
		keyFields: {},
		dataFields: {
			avgCycleLen: 'smallint',
			avgPeriodLen: 'smallint',
			lutealLen: 'smallint',
			pmsDays: 'smallint',
			trackedCategories: 'text[]',
			excludedCycleStartDates: 'date[]',
			useOvulationSigns: 'boolean',
			isPaused: 'boolean',
			customSymptoms: 'text[]',
			temperatureUnit: 'text',
		},
		overwriteCondition: LAST_WRITE_WINS,
	},
	dayLogs: {
		path: 'day-logs',
		table: 'day_logs',
		keyFields: { date: 'date' },
		dataFields: {
			isPeriod: 'boolean',
			flow: 'text',
			symptoms: 'text[]',
			mood: 'text',
			sex: 'text',
			exerciseMin: 'smallint',
			sleepHours: 'numeric',
			bbtC: 'numeric',
			discharge: 'text',
			ovulationTest: 'text',
			pregnancyTest: 'text',
			notes: 'text',
			source: 'text',
		},
		// A manual log beats an import. The source of a tombstone is null, so it competes by time.
		overwriteCondition: `CASE
			WHEN excluded.source <> stored.source THEN excluded.source = 'manual'
			ELSE ${LAST_WRITE_WINS}
		END`,
	},
	birthControls: {
		path: 'birth-controls',
		table: 'birth_controls',
		keyFields: { id: 'uuid' },
		dataFields: {
			type: 'text',
			regimen: 'text',
			name: 'text',
			startDate: 'date',
			scheduleDays: 'smallint',
			reminderTime: 'time',
			timeZone: 'text',
			trackedSince: 'timestamptz',
			active: 'boolean',
		},
		overwriteCondition: LAST_WRITE_WINS,
	},
	doses: {
		path: 'doses',
		table: 'doses',
		keyFields: { birthControlId: 'uuid', dueDate: 'date' },
		dataFields: { status: 'text', takenAt: 'timestamptz' },
		overwriteCondition: LAST_WRITE_WINS,
	},
	timers: {
		path: 'timers',
		table: 'product_timers',
		keyFields: { id: 'uuid' },
		dataFields: {
			product: 'text',
			startedAt: 'timestamptz',
			limitHours: 'numeric',
			endedAt: 'timestamptz',
		},
		overwriteCondition: LAST_WRITE_WINS,
	},
	reminders: {
		path: 'reminders',
		table: 'reminders',
		keyFields: { id: 'text' },
		dataFields: { kind: 'text', time: 'time', leadDays: 'smallint', enabled: 'boolean' },
		overwriteCondition: LAST_WRITE_WINS,
	},
	assistantMessages: {
		path: 'assistant-messages',
		table: 'assistant_messages',
		keyFields: { id: 'uuid' },
		dataFields: { role: 'text', text: 'text', details: 'jsonb', createdAt: 'timestamptz' },
		overwriteCondition: LAST_WRITE_WINS,
	},
};
