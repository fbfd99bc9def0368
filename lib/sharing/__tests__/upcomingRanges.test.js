import { listUpcomingRanges } from '../upcomingRanges';

const CALENDAR = {
	period: { dates: ['2026-06-02'], predictedDates: ['2026-06-30', '2026-07-01', '2026-07-28'] },
	pms: { dates: ['2026-06-01', '2026-06-28', '2026-06-29'] },
};

it('lists the next range of each shared estimate, earliest first', () => {
	expect(listUpcomingRanges(CALENDAR, '2026-06-15')).toEqual([
		{ state: 'pms', startDate: '2026-06-28', endDate: '2026-06-29' },
		{ state: 'predicted', startDate: '2026-06-30', endDate: '2026-07-01' },
	]);
});

it('keeps a range through its last day', () => {
	expect(listUpcomingRanges(CALENDAR, '2026-07-01')).toEqual([
		{ state: 'predicted', startDate: '2026-06-30', endDate: '2026-07-01' },
	]);
});

it('lists nothing after the last published date', () => {
	expect(listUpcomingRanges(CALENDAR, '2026-07-29')).toEqual([]);
});
