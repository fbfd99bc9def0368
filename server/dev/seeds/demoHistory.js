import { randomUUID } from 'node:crypto';

const DAY_MS = 86_400_000;
const HOUR_MS = 3_600_000;
const LUTEAL_LENGTH = 14;

// The last cycle is in progress, and today is its day CURRENT_CYCLE_DAY.
const CYCLE_LENGTHS = [29, 28, 31, 27, 29, 30, 28, 32, 29, 27, 30, 28, 29];
const CURRENT_CYCLE_DAY = 12;

const FLOW_PATTERNS = [
	['medium', 'heavy', 'medium', 'light', 'light'],
	['heavy', 'heavy', 'medium', 'light'],
	['light', 'heavy', 'medium', 'medium', 'light', 'light'],
];
const FIRST_DAY_NOTES = ['The heating pad helped.', null, 'Started overnight.', null];

function pickItem(items, index) {
	return items[index % items.length];
}

function listSymptoms({ cycleIndex, cycleDay, daysUntilPeriod }) {
	const isPresentBySymptom = {
		cramps: cycleDay <= 2,
		fatigue: cycleDay === 2 && cycleIndex % 3 !== 0,
		headache: daysUntilPeriod === 1 && cycleIndex % 2 === 0,
		bloating: daysUntilPeriod <= 3,
		tenderBreasts: daysUntilPeriod <= 4 && cycleIndex % 4 !== 0,
		acne: daysUntilPeriod === 6 && cycleIndex % 3 === 1,
	};
	return Object.keys(isPresentBySymptom).filter((symptom) => isPresentBySymptom[symptom]);
}

function buildFertilityFields({ cycleIndex, cycleDay, daysUntilPeriod }) {
	const daysUntilOvulation = daysUntilPeriod - LUTEAL_LENGTH;
	const variation = pickItem([0, 0.06, 0.02, 0.09, 0.04, 0.01, 0.07], cycleDay * 3 + cycleIndex);
	return {
		bbtC: Number(((daysUntilOvulation < 0 ? 36.72 : 36.35) + variation).toFixed(2)),
		discharge: ['eggwhite', 'eggwhite', 'watery', 'creamy', 'sticky'][daysUntilOvulation] ?? null,
		ovulationTest: [null, 'positive', 'negative', 'negative'][daysUntilOvulation] ?? null,
	};
}

function buildDayLog(day, dayIndex) {
	const flow = pickItem(FLOW_PATTERNS, day.cycleIndex)[day.cycleDay - 1] ?? null;
	const moods =
		day.daysUntilPeriod <= 4
			? ['irritable', 'sensitive', 'anxious']
			: ['calm', 'happy', null, 'energetic', null];
	return {
		date: new Date(day.time).toISOString().slice(0, 10),
		isPeriod: flow !== null,
		flow,
		symptoms: listSymptoms(day),
		mood: pickItem(moods, dayIndex),
		sex: null,
		exerciseMin: pickItem([30, null, null, 45, null, 20, null], dayIndex),
		sleepHours: pickItem([7.5, 7, 8, 6.5, 7.5, 9, 8.5], dayIndex),
		pregnancyTest: null,
		notes: day.cycleDay === 1 ? pickItem(FIRST_DAY_NOTES, day.cycleIndex) : null,
		source: 'manual',
		...buildFertilityFields(day),
	};
}

function buildTimer(day) {
	const startTime = day.time + 14 * HOUR_MS;
	// The app sorts timers by id, so this is a version 7 UUID, which starts with the time.
	const timeDigits = startTime.toString(16).padStart(12, '0');
	return {
		id: `${timeDigits.slice(0, 8)}-${timeDigits.slice(8)}-7${randomUUID().slice(15)}`,
		product: 'tampon',
		startedAt: new Date(startTime).toISOString(),
		limitHours: 8,
		endedAt: new Date(startTime + (4 + day.cycleDay / 2) * HOUR_MS).toISOString(),
	};
}

/**
 * @param {Date} now
 * @returns {{ dayLogs: object[], timers: object[] }} About a year of synthetic records, without
 *   `updatedAt`, up to yesterday.
 */
export function buildDemoHistory(now) {
	const todayTime = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate());
	const days = CYCLE_LENGTHS.flatMap((length, cycleIndex) =>
		Array.from({ length }, (_, index) => ({
			cycleIndex,
			cycleDay: index + 1,
			daysUntilPeriod: length - index,
		})),
	)
		.slice(0, CURRENT_CYCLE_DAY - 1 - CYCLE_LENGTHS.at(-1))
		.map((day, index, { length }) => ({ ...day, time: todayTime - (length - index) * DAY_MS }));
	const currentCycleDays = days.slice(1 - CURRENT_CYCLE_DAY);

	return {
		// People skip days, though rarely during a period.
		dayLogs: days.map(buildDayLog).filter((dayLog, index) => dayLog.isPeriod || index % 9 !== 0),
		timers: currentCycleDays.slice(0, 4).map(buildTimer),
	};
}
