export const EARLIER = '2026-03-01T10:00:00.000Z';
export const LATER = '2026-03-01T10:00:00.001Z';
export const RECORD_ID = '0195f3a0-7c1e-7b52-9a44-5d1c2e3f4a5b';

/** One valid record per endpoint, with every field set. */
export const RECORDS_BY_PATH = {
	settings: {
		avgCycleLen: 30,
		avgPeriodLen: 4,
		lutealLen: 13,
		pmsDays: 6,
		trackedCategories: ['mood', 'sleep'],
		excludedCycleStartDates: ['2025-12-31', '2026-01-01'],
		useOvulationSigns: true,
		isPaused: false,
		customSymptoms: ['jaw "ache", {left}'],
		temperatureUnit: 'fahrenheit',
		updatedAt: EARLIER,
	},
	'day-logs': {
		date: '2026-03-01',
		isPeriod: true,
		flow: 'heavy',
		symptoms: ['cramps', 'NULL'],
		mood: 'calm',
		sex: 'protected',
		exerciseMin: 30,
		sleepHours: 7.25,
		bbtC: 36.556,
		discharge: 'dry',
		ovulationTest: 'negative',
		pregnancyTest: 'negative',
		notes: "It's fine 🙂'); --\n\\",
		source: 'manual',
		updatedAt: EARLIER,
	},
	'birth-controls': {
		id: RECORD_ID,
		type: 'pill',
		regimen: 'continuous',
		name: 'Morning pill',
		startDate: '2026-01-01',
		scheduleDays: 1,
		reminderTime: '09:05',
		timeZone: 'America/Chicago',
		trackedSince: EARLIER,
		active: true,
		updatedAt: EARLIER,
	},
	doses: {
		birthControlId: RECORD_ID,
		dueDate: '2026-03-01',
		status: 'taken',
		takenAt: EARLIER,
		updatedAt: EARLIER,
	},
	timers: {
		id: RECORD_ID,
		product: 'cup',
		startedAt: EARLIER,
		limitHours: 7.5,
		endedAt: null,
		updatedAt: EARLIER,
	},
	reminders: {
		id: 'period',
		kind: 'period',
		time: '00:00',
		leadDays: 2,
		enabled: true,
		updatedAt: EARLIER,
	},
	'assistant-messages': {
		id: RECORD_ID,
		role: 'assistant',
		text: 'Heat can ease cramps.',
		details: { isEmergency: false, sources: [{ title: 'Cramps' }] },
		createdAt: EARLIER,
		updatedAt: EARLIER,
	},
};

/**
 * @param {object} [fields]
 * @returns {object} A valid day log with `fields`.
 */
export function buildDayLog(fields) {
	return { ...RECORDS_BY_PATH['day-logs'], ...fields };
}

/**
 * @param {number} logCount
 * @returns {object[]} Day logs on consecutive dates from 1920-01-01.
 */
export function buildDayLogs(logCount) {
	return Array.from({ length: logCount }, (_, index) =>
		buildDayLog({ date: new Date(Date.UTC(1920, 0, index + 1)).toISOString().slice(0, 10) }),
	);
}

/**
 * @param {{ request: import('supertest').Agent }} user
 * @param {unknown} records
 * @param {string} [path]
 * @returns {Promise<import('supertest').Response>}
 */
export async function uploadRecords(user, records, path = 'day-logs') {
	return user.request.put(`/sync/${path}`).send({ records });
}

/**
 * @param {{ request: import('supertest').Agent }} user
 * @param {string} [path]
 * @returns {Promise<object[]>} The first page.
 */
export async function downloadRecords(user, path = 'day-logs') {
	const response = await user.request.get(`/sync/${path}`).expect(200);
	return response.body.records;
}
