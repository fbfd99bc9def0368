/** @type {import('@/store/remindersSlice').Reminder[]} Every reminder, before the user edits it. */
export const DEFAULT_REMINDERS = [
	{ id: 'period', kind: 'period', time: '09:00', leadDays: 2, enabled: true },
	{ id: 'pms', kind: 'pms', time: '09:00', leadDays: null, enabled: false },
	{ id: 'fertile', kind: 'fertile', time: '09:00', leadDays: null, enabled: false },
	{ id: 'ovulation', kind: 'ovulation', time: '09:00', leadDays: null, enabled: false },
	{ id: 'logPeriod', kind: 'log', time: '20:00', leadDays: null, enabled: false },
	{ id: 'logSymptoms', kind: 'log', time: '20:00', leadDays: null, enabled: false },
	{ id: 'logMood', kind: 'log', time: '20:00', leadDays: null, enabled: false },
	{ id: 'logSex', kind: 'log', time: '20:00', leadDays: null, enabled: false },
	{ id: 'logExercise', kind: 'log', time: '20:00', leadDays: null, enabled: false },
	{ id: 'logSleep', kind: 'log', time: '08:00', leadDays: null, enabled: false },
	{ id: 'logBbt', kind: 'log', time: '06:30', leadDays: null, enabled: false },
];

/** The tracked category that a reminder depends on. */
export const REMINDER_CATEGORIES = {
	pms: 'pms',
	fertile: 'fertility',
	ovulation: 'fertility',
	logSymptoms: 'symptoms',
	logMood: 'mood',
	logSex: 'sex',
	logExercise: 'exercise',
	logSleep: 'sleep',
	logBbt: 'fertility',
};

export const LEAD_DAYS_RANGE = { min: 0, max: 14 };

// iOS keeps at most 64 pending notifications.
export const MAX_PENDING_COUNT = 60;
