import { toTimestamp, toZonedDateTime } from '../timeZones';

it.each([
	['America/Los_Angeles', '2026-03-07', '09:00', '2026-03-07T17:00Z'],
	['America/Los_Angeles', '2026-03-08', '09:00', '2026-03-08T16:00Z'],
	['America/Los_Angeles', '2026-11-01', '06:00', '2026-11-01T14:00Z'],
	['Australia/Sydney', '2026-04-04', '22:00', '2026-04-04T11:00Z'],
	['Asia/Kathmandu', '2026-06-15', '09:00', '2026-06-15T03:15Z'],
	['America/St_Johns', '2026-06-15', '09:00', '2026-06-15T11:30Z'],
	['UTC', '2026-06-15', '09:00', '2026-06-15T09:00Z'],
])('resolves %s %s %s', (timeZone, date, time, expected) => {
	expect(toTimestamp(date, time, timeZone)).toBe(Date.parse(expected));
});

it('resolves a time that DST skips to a neighboring hour', () => {
	expect(toTimestamp('2026-03-08', '02:30', 'America/Los_Angeles')).toBe(
		Date.parse('2026-03-08T01:30-08:00'),
	);
});

it('uses local time for a zone that the phone does not know', () => {
	expect(toTimestamp('2026-06-15', '09:00', 'Mars/Olympus')).toBe(
		Date.parse('2026-06-15T09:00-07:00'),
	);
});

it('reads the date and time in another zone', () => {
	expect(toZonedDateTime(Date.parse('2026-06-15T16:00Z'), 'Asia/Tokyo')).toEqual({
		date: '2026-06-16',
		time: '01:00',
	});
});
