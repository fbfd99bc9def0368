import {
	countDaysBetween,
	getMonthRange,
	isDateString,
	listDates,
	shiftDate,
	toDateString,
} from '../dates';

describe.each([
	'UTC',
	'America/Los_Angeles',
	'America/Santiago',
	'Pacific/Kiritimati',
	'Australia/Lord_Howe',
])('in %s', (timeZone) => {
	beforeEach(() => setTimeZone(timeZone));

	it.each([
		['2026-03-07', 2, '2026-03-09'],
		['2026-09-20', -14, '2026-09-06'],
		['2028-02-28', 1, '2028-02-29'],
		['2026-12-31', 1, '2027-01-01'],
	])('shifts %s by %i days to %s', (date, dayCount, expected) => {
		expect(shiftDate(date, dayCount)).toBe(expected);
	});

	it('counts whole days across daylight saving changes', () => {
		expect(countDaysBetween('2026-03-01', '2026-10-10')).toBe(223);
	});

	it('lists each date of a year once', () => {
		const dates = listDates({ startDate: '2026-01-01', endDate: '2026-12-31' });

		expect(new Set(dates).size).toBe(365);
	});

	it('finds the month of a date', () => {
		expect(getMonthRange('2028-02-01')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
	});
});

it.each([
	['America/Los_Angeles', '2026-10-27'],
	['Pacific/Kiritimati', '2026-10-28'],
])('takes the local date of an instant in %s', (timeZone, expected) => {
	setTimeZone(timeZone);

	expect(toDateString(new Date('2026-10-28T02:00Z'))).toBe(expected);
});

it.each(['2026-02-30', '2026-2-3', '2026-02-03T00:00', '', undefined])(
	'refuses %p as a date',
	(value) => {
		expect(isDateString(value)).toBe(false);
	},
);
