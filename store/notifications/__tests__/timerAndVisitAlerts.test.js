import { setConsultWaitingSince } from '@/store/consultAlertsSlice';
import { endTimer, startTimer } from '@/store/timerActions';
import { putTimer } from '@/test/reminders';
import { SHOW_DETAILS, startScheduler } from '@/test/scheduler';

describe('timer alerts', () => {
	it('extends the overdue alerts whenever the app opens', async () => {
		const { openAppAt, listTimes } = await startScheduler('2026-06-15T08:00', [
			putTimer('2026-06-15T08:00'),
		]);

		await openAppAt('2026-06-16T10:10');

		expect([listTimes('timer')[0], listTimes('timer').at(-1)]).toEqual([
			'06-16 10:30',
			'06-16 18:00',
		]);
	});

	it('counts elapsed hours across a DST change', async () => {
		const { listTimes } = await startScheduler('2026-03-07T23:00', [putTimer('2026-03-07T23:00')]);

		expect(listTimes('timer')[1]).toBe('03-08 08:00');
	});

	it('follows a restarted timer', async () => {
		const { dispatch, listTimes } = await startScheduler('2026-06-15T12:00', [
			putTimer('2026-06-15T08:00'),
		]);

		await dispatch(startTimer({ product: 'tampon', limitHours: 8 }));

		expect(listTimes('timer').slice(0, 3)).toEqual(['06-15 19:30', '06-15 20:00', '06-15 20:30']);
	});

	it('follows the first due of two running timers', async () => {
		const actions = [
			putTimer('2026-06-15T08:00'),
			putTimer('2026-06-15T09:00', { id: 'second', limitHours: 4 }),
		];

		const { listTimes } = await startScheduler('2026-06-15T10:00', actions);

		expect(listTimes('timer')[0]).toBe('06-15 12:30');
	});

	it('has none pending once the timer ends', async () => {
		const { dispatch, listTimes } = await startScheduler('2026-06-15T12:00', [
			putTimer('2026-06-15T08:00'),
		]);

		await dispatch(endTimer());

		expect(listTimes('timer')).toEqual([]);
	});
});

describe('visit checks', () => {
	it('end 15 minutes into the wait', async () => {
		const { listTimes } = await startScheduler('2026-06-15T12:00', [
			setConsultWaitingSince('2026-06-15T19:00:00Z'),
		]);

		expect(listTimes('visit')).toEqual(['06-15 12:02', '06-15 12:06', '06-15 12:15']);
	});

	it('stay neutral when details are shown', async () => {
		const { listPending } = await startScheduler('2026-06-15T12:00', [
			SHOW_DETAILS,
			setConsultWaitingSince('2026-06-15T19:00:00Z'),
		]);

		expect(listPending('visit')[0].body).toBe('Check your visit.');
	});
});
