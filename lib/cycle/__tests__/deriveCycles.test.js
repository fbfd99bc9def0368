import * as fc from 'fast-check';

import { countDaysBetween, isDateInRange, shiftDate } from '@/lib/dates';
import { buildDayLogs } from '@/test/history';

import { deriveCycles, getPeriodRange } from '../deriveCycles';

function deriveFromPeriodDates(dates, logs = []) {
	return deriveCycles(buildDayLogs({ startDates: dates, periodLength: 1, logs }));
}

it('ends a cycle the day before the next period and leaves the last one open', () => {
	const dayLogs = buildDayLogs({ startDates: ['2026-03-01', '2026-03-29'] });

	expect(deriveCycles(dayLogs)).toEqual([
		{ startDate: '2026-03-01', endDate: '2026-03-28', length: 28, periodLength: 5 },
		{ startDate: '2026-03-29', endDate: null, length: null, periodLength: 5 },
	]);
});

it('does not start a period on a day with only a mood', () => {
	const cycles = deriveFromPeriodDates(
		['2026-03-01', '2026-03-29'],
		[{ date: '2026-03-10', mood: 'sad' }],
	);

	expect(cycles.map((cycle) => cycle.length)).toEqual([28, null]);
});

it('keeps a period whole across a month boundary', () => {
	expect(deriveCycles(buildDayLogs({ startDates: ['2026-01-30'] }))).toHaveLength(1);
});

it('keeps a period whole across one skipped day', () => {
	expect(deriveFromPeriodDates(['2026-10-13', '2026-10-15'])).toHaveLength(1);
});

it('starts a new period after two skipped days', () => {
	expect(deriveFromPeriodDates(['2026-10-13', '2026-10-16'])).toHaveLength(2);
});

describe('for any set of period days', () => {
	const periodDates = fc.uniqueArray(
		fc.nat(200).map((offset) => shiftDate('2026-01-01', offset)),
		{ minLength: 1, maxLength: 80, size: 'max' },
	);
	const assertProperty = (predicate) => fc.assert(fc.property(periodDates, predicate), { seed: 1 });

	it('puts each period day in exactly one period', () => {
		assertProperty((dates) => {
			const periods = deriveFromPeriodDates(dates).map(getPeriodRange);

			for (const date of dates) {
				expect(periods.filter((period) => isDateInRange(date, period))).toHaveLength(1);
			}
		});
	});

	it('leaves at least two days between periods', () => {
		assertProperty((dates) => {
			for (const cycle of deriveFromPeriodDates(dates).slice(0, -1)) {
				expect(cycle.length - cycle.periodLength).toBeGreaterThanOrEqual(2);
			}
		});
	});

	it('covers the history without gaps', () => {
		assertProperty((dates) => {
			const cycles = deriveFromPeriodDates(dates);

			const totalLength = cycles.reduce((total, cycle) => total + (cycle.length ?? 0), 0);

			expect(totalLength).toBe(countDaysBetween(cycles[0].startDate, cycles.at(-1).startDate));
		});
	});
});
