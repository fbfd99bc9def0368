import { buildMethod } from '@/test/reminders';

import { listDoses } from '../doses';
import { getCycleAction, isHormonalMethod } from '../methods';
import { summarizeMethod } from '../summarizeMethod';
import { previewTimeZoneSwitch } from '../timeZoneSwitch';

const HOUR_MS = 3_600_000;

function buildContext(localTime, takenTimesByDate = {}) {
	return {
		now: new Date(localTime).getTime(),
		findStoredDose: ({ dueDate }) =>
			dueDate in takenTimesByDate
				? { status: 'taken', takenAt: new Date(takenTimesByDate[dueDate]).toISOString() }
				: null,
	};
}

function summarizeAt(localTime, fields, takenTimesByDate) {
	return summarizeMethod(buildMethod(fields), buildContext(localTime, takenTimesByDate));
}

const listDueDates = (doses) => doses.map((dose) => dose.dueDate);

describe('schedules', () => {
	it.each([
		['combined21', 28, 21],
		['combined24', 28, 24],
		['combined84', 91, 84],
		['continuous', 56, 56],
		['progestinOnly', 56, 56],
		['drospirenone', 28, 24],
		['unknownRegimen', 56, 56],
	])('gives a %s pill, in %i days, %i doses', (regimen, dayCount, expectedCount) => {
		const range = { daysBefore: 0, daysAfter: dayCount - 1 };

		const doses = listDoses(buildMethod({ regimen }), range, buildContext('2026-06-11T08:00'));

		expect(doses).toHaveLength(expectedCount);
	});

	it.each([
		['patch', '2026-06-11', 'applyPatch'],
		['patch', '2026-06-18', 'changePatch'],
		['patch', '2026-06-25', 'changePatch'],
		['patch', '2026-07-02', 'removePatch'],
		['patch', '2026-07-09', 'applyPatch'],
		['ring', '2026-06-18', null],
		['ring', '2026-07-02', 'removeRing'],
		['ring', '2026-07-09', 'insertRing'],
		['ring', '2026-05-14', null],
	])('gives a %s from June 11, on %s, the action %s', (type, date, expected) => {
		expect(getCycleAction(buildMethod({ type }), date)).toBe(expected);
	});

	it('makes an injection due after its interval', () => {
		const { nextDose } = summarizeAt('2026-06-15T12:00', { type: 'injection', scheduleDays: 91 });

		expect(nextDose.dueDate).toBe('2026-09-10');
	});

	it.each([
		['pill', 'progestinOnly', true],
		['implant', null, true],
		['iud', 'hormonal', true],
		['iud', 'copper', false],
		['other', 'hormonal', true],
		['other', 'nonHormonal', false],
	])('classifies %s %s as hormonal: %s', (type, regimen, expected) => {
		expect(isHormonalMethod({ type, regimen })).toBe(expected);
	});
});

describe('dose status', () => {
	it.each([
		['08:59', 'upcoming'],
		['09:00', 'due'],
		['20:59', 'due'],
		['21:00', 'missed'],
	])('of a 09:00 pill at %s is %s', (time, expected) => {
		expect(summarizeAt(`2026-06-15T${time}`).currentDose.status).toBe(expected);
	});

	it.each([
		['11:59', 'due'],
		['12:00', 'late'],
		['21:00', 'missed'],
	])('of a pill with a 3-hour window at %s is %s', (time, expected) => {
		const { currentDose } = summarizeAt(`2026-06-15T${time}`, { regimen: 'progestinOnly' });

		expect(currentDose.status).toBe(expected);
	});

	it('keeps a 22:00 pill due after midnight', () => {
		const { currentDose } = summarizeAt('2026-06-16T09:59', { reminderTime: '22:00' });

		expect(currentDose).toMatchObject({ dueDate: '2026-06-15', status: 'due' });
	});

	it('misses a 22:00 pill at 10:00 the next day', () => {
		const { missedDoses } = summarizeAt('2026-06-16T10:00', { reminderTime: '22:00' });

		expect(listDueDates(missedDoses)).toEqual(['2026-06-15']);
	});

	it('counts 12 elapsed hours across the start of DST', () => {
		const fields = {
			startDate: '2026-03-01',
			reminderTime: '22:00',
			trackedSince: '2026-03-07T20:00:00Z',
		};

		const { currentDose } = summarizeAt('2026-03-07T23:00', fields);

		expect(currentDose.missedAt).toBe(Date.parse('2026-03-08T11:00-07:00'));
	});

	it('never misses a dose that was due before the method was added', () => {
		const { missedDoses } = summarizeAt('2026-06-15T23:00', {
			trackedSince: '2026-06-15T17:00:00Z',
		});

		expect(missedDoses).toEqual([]);
	});

	it.each([undefined, 'patch', 'ring'])('never misses a hormone-free day (type %s)', (type) => {
		const fields = { ...(type && { type }), startDate: '2026-05-25' };

		expect(summarizeAt('2026-06-21T23:00', fields).missedDoses).toEqual([]);
	});

	it('keeps an IUD that had expired before it was added due', () => {
		const fields = { type: 'iud', startDate: '2020-01-01', scheduleDays: 1095 };

		expect(summarizeAt('2026-06-20T12:00', fields).currentDose.status).toBe('due');
	});

	it('reports a dose that was checked after its window', () => {
		const summary = summarizeAt(
			'2026-06-15T13:00',
			{ regimen: 'progestinOnly' },
			{ '2026-06-15': '2026-06-15T12:30' },
		);

		expect(summary.wasCheckedLate).toBe(true);
	});
});

describe('the current dose', () => {
	it("stays last night's after it is taken past midnight", () => {
		const { currentDose } = summarizeAt(
			'2026-06-16T01:00',
			{ reminderTime: '22:00' },
			{ '2026-06-15': '2026-06-16T01:00' },
		);

		expect(currentDose).toMatchObject({ dueDate: '2026-06-15', status: 'taken' });
	});

	it("is tomorrow's shortly before a 00:30 reminder", () => {
		const { currentDose } = summarizeAt('2026-06-15T23:30', { reminderTime: '00:30' });

		expect(currentDose.dueDate).toBe('2026-06-16');
	});
});

describe('a time-zone switch', () => {
	function previewAt(localTime, timeZone, fields) {
		const now = new Date(localTime).getTime();
		return previewTimeZoneSwitch(summarizeAt(localTime, fields), { timeZone, now });
	}

	it.each([
		['Pacific/Honolulu', 3],
		['America/New_York', -3],
	])('to %s delays the next dose by %i hours', (timeZone, hours) => {
		expect(previewAt('2026-06-15T05:00', timeZone).delayMs).toBe(hours * HOUR_MS);
	});

	it('is not offered in a zone with the same time', () => {
		expect(previewAt('2026-06-15T05:00', 'America/Tijuana')).toBeNull();
	});

	it('warns when the delay uses up a 3-hour window', () => {
		const preview = previewAt('2026-06-15T05:00', 'Pacific/Honolulu', { regimen: 'progestinOnly' });

		expect(preview.exceedsWindow).toBe(true);
	});

	it('waits while it would move the next dose into the past', () => {
		expect(previewAt('2026-06-15T08:00', 'Asia/Tokyo').isAvailable).toBe(false);
	});
});
