import Papa from 'papaparse';

/** The header of each day log field, in column order. */
export const CSV_HEADERS = {
	date: 'date',
	isPeriod: 'period',
	flow: 'flow',
	symptoms: 'symptoms',
	mood: 'mood',
	sex: 'sex',
	exerciseMin: 'exercise_minutes',
	sleepHours: 'sleep_hours',
	bbtC: 'bbt_celsius',
	discharge: 'discharge',
	ovulationTest: 'ovulation_test',
	pregnancyTest: 'pregnancy_test',
	notes: 'notes',
};

// Papa's default pattern misses text with a line break. A leading apostrophe is escaped too, so
// that an import can always remove one.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r'])/;

function buildRow(dayLog) {
	const cells = {
		...dayLog,
		isPeriod: dayLog.isPeriod ? 'yes' : 'no',
		// The list is itself CSV, because a custom symptom can contain a comma.
		symptoms: Papa.unparse([dayLog.symptoms]),
	};
	return Object.keys(CSV_HEADERS).map((fieldName) => cells[fieldName]);
}

/**
 * @param {import('@/constants/dayLog').DayLog[]} dayLogs
 * @returns {string} CSV in which no cell is a formula. Excel needs its BOM to read it as UTF-8.
 */
export function buildDayLogCsv(dayLogs) {
	const rows = [Object.values(CSV_HEADERS), ...dayLogs.map(buildRow)];
	return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}
