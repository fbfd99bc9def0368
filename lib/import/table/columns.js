import { normalizeName } from '../names';

// Each pattern matches a header after `normalizeName`.
const HEADER_PATTERNS = Object.entries({
	date: /^((log|entry)?date([dmy]{6,8})?|datetime|timestamp)$/,
	day: /^day$/,
	startDate: /^((period|cycle)?(start|started|startdate)|datestarted|firstday(ofperiod)?|from)$/,
	endDate: /^((period)?(end|ended|enddate)|dateended|lastday(ofperiod)?|to)$/,
	periodLength: /^(period(length|duration)(days)?|perioddays)$/,
	cycleLength: /^cyclelength(days)?$/,
	isPeriod: /^((is|on)?period|menstruation|menses)$/,
	flow: /^((period|menstrual)?flow(level|intensity)?|bleeding)$/,
	symptoms: /^symptoms?$/,
	mood: /^(moods?|feelings?)$/,
	sex: /^(sex|intercourse|sexualactivity)$/,
	exerciseMin: /^exercise(min|mins|minutes)?$/,
	sleepHours: /^sleep(h|hrs|hours)?$/,
	bbtC: /^(bbt|(basal(body)?)?temp(erature)?)(deg)?(c|f|celsius|fahrenheit)?$/,
	discharge: /^(discharge|(cervical)?(mucus|fluid))$/,
	ovulationTest: /^((ovulation|lh)test(result)?|opk)$/,
	pregnancyTest: /^pregnancytest(result)?$/,
	notes: /^(notes?|comments?)$/,
});

/**
 * @param {string[]} headers
 * @returns {Record<string, number>} The first index of each known column, by its name.
 */
export function findColumnIndexes(headers) {
	const names = headers.map(normalizeName);
	const columnIndexes = {};
	for (const [columnName, pattern] of HEADER_PATTERNS) {
		const index = names.findIndex((name) => pattern.test(name));
		if (index !== -1) columnIndexes[columnName] = index;
	}
	return columnIndexes;
}

/**
 * @param {Record<string, number>} columnIndexes
 * @returns {number | undefined} `day` comes last, since it often holds a weekday or a cycle day.
 */
export function getDateIndex({ date, startDate, day }) {
	return date ?? startDate ?? day;
}
