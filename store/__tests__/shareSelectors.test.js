import { buildDayLogs } from '@/test/history';
import { buildOwnedShare } from '@/test/shares';

import { putDayLogs } from '../dayLogsSlice';
import { rootReducer } from '../rootReducer';
import { selectAffectedShares, selectSharedCalendar } from '../selectors/shares';
import { putSettings } from '../settingsSlice';
import { setOwnedShares } from '../sharesSlice';

const TODAY = '2026-06-15';
const HISTORY = { startDates: ['2026-06-01'], periodLength: 2 };

function buildCalendar(parts, { settings, ...history } = {}) {
	const actions = [
		putDayLogs(buildDayLogs({ ...HISTORY, ...history })),
		putSettings({ avgPeriodLen: 2, pmsDays: 1, ...settings }),
	];
	return selectSharedCalendar(actions.reduce(rootReducer, undefined), parts, TODAY);
}

describe('selectSharedCalendar', () => {
	it('holds logged period days and three predicted periods, and no other field of a log', () => {
		const logs = [
			{ date: '2026-06-01', flow: 'heavy', mood: 'sad', sex: 'protected', notes: 'Private' },
		];

		expect(buildCalendar(['period'], { logs })).toEqual({
			period: {
				dates: ['2026-06-01', '2026-06-02'],
				predictedDates: [
					'2026-06-29',
					'2026-06-30',
					'2026-07-27',
					'2026-07-28',
					'2026-08-24',
					'2026-08-25',
				],
			},
		});
	});

	it('holds only PMS days for a PMS share', () => {
		expect(buildCalendar(['pms'])).toEqual({
			pms: { dates: ['2026-06-28', '2026-07-26', '2026-08-23'] },
		});
	});

	it('holds ovulation with the fertile window', () => {
		const { fertile } = buildCalendar(['fertile']);

		expect(fertile.ovulationDates).toEqual(['2026-06-15', '2026-07-13', '2026-08-10']);
	});

	it('starts with the fifth month before the current one', () => {
		const { period } = buildCalendar(['period'], { startDates: ['2025-12-31'] });

		expect(period.dates).toEqual(['2026-01-01']);
	});

	it('omits a free-text mood', () => {
		const logs = [
			{ date: '2026-06-10', mood: 'calm' },
			{ date: '2026-06-11', mood: 'Worried about the test' },
		];

		expect(buildCalendar(['moods'], { logs })).toEqual({
			moods: [{ date: '2026-06-10', mood: 'calm' }],
		});
	});

	it("omits a fertile window that the owner's calendar hides", () => {
		const calendar = buildCalendar(['fertile'], { settings: { trackedCategories: [] } });

		expect(calendar).toEqual({ fertile: { dates: [], ovulationDates: [] } });
	});

	it('holds no prediction and no reason during a pause', () => {
		const calendar = buildCalendar(['period'], { settings: { isPaused: true } });

		expect(calendar).toEqual({
			period: { dates: ['2026-06-01', '2026-06-02'], predictedDates: [] },
		});
	});
});

describe('selectAffectedShares', () => {
	it.each([
		['pause', { parts: ['period'] }, 1],
		['pause', { parts: ['pms'] }, 1],
		['pause', { parts: ['moods'] }, 0],
		['pause', { status: 'pending' }, 1],
		['pause', { status: 'pending', isInviteExpired: true }, 0],
		['pause', { status: 'revoked' }, 0],
		['pause', { isRevoking: true }, 0],
		['birthControl', { parts: ['fertile'] }, 1],
		['birthControl', { parts: ['period'] }, 0],
	])('for %s and a share with %j finds %i', (change, overrides, expectedCount) => {
		const state = rootReducer(undefined, setOwnedShares([buildOwnedShare(overrides)]));

		expect(selectAffectedShares(state, change)).toHaveLength(expectedCount);
	});

	it('finds none for a new method while the fertile window is already hidden', () => {
		const actions = [
			setOwnedShares([buildOwnedShare({ parts: ['fertile'] })]),
			putSettings({ trackedCategories: [] }),
		];

		expect(selectAffectedShares(actions.reduce(rootReducer, undefined), 'birthControl')).toEqual(
			[],
		);
	});
});
