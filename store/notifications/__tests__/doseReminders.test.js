import { updateMethod } from '@/store/birthControlActions';
import { takeDose } from '@/store/doseActions';
import { createTestServices } from '@/test/createTestServices';
import { METHOD_ID, putMethod } from '@/test/reminders';
import { startScheduler, TODAY_DOSE } from '@/test/scheduler';

describe('birth control reminders', () => {
	it('warns at 3 and 12 hours for only the next two doses', async () => {
		const { listTimes } = await startScheduler('2026-06-15T08:00', [
			putMethod({ regimen: 'progestinOnly' }),
		]);

		expect(listTimes('dose').slice(0, 8)).toEqual([
			'06-15 09:00',
			'06-15 12:00',
			'06-15 21:00',
			'06-16 09:00',
			'06-16 12:00',
			'06-16 21:00',
			'06-17 09:00',
			'06-18 09:00',
		]);
	});

	it("moves on to tomorrow's when a dose is taken early", async () => {
		const { dispatch, listTimes } = await startScheduler('2026-06-15T08:30', [putMethod()]);

		await dispatch(takeDose(TODAY_DOSE));

		expect(listTimes('dose')[0]).toBe('06-16 09:00');
	});

	it("keeps a 22:00 pill's warning after midnight", async () => {
		const { listTimes } = await startScheduler('2026-06-16T01:00', [
			putMethod({ reminderTime: '22:00' }),
		]);

		expect(listTimes('dose')[0]).toBe('06-16 10:00');
	});

	it('skips the hormone-free days', async () => {
		const { listTimes } = await startScheduler('2026-06-15T08:00', [
			putMethod({ startDate: '2026-05-25' }),
		]);

		expect(listTimes('dose')[0]).toBe('06-22 09:00');
	});

	it('stays at 09:00 across a DST change', async () => {
		const { listTimes } = await startScheduler('2026-03-07T08:00', [
			putMethod({ startDate: '2026-03-01' }),
		]);

		expect(listTimes('dose').slice(0, 3)).toEqual(['03-07 09:00', '03-08 09:00', '03-09 09:00']);
	});

	it('stays on home time in another time zone', async () => {
		const services = createTestServices();
		services.locale.getTimeZone = () => 'America/New_York';
		setTimeZone('America/New_York');

		const { listTimes } = await startScheduler('2026-06-15T08:00', [putMethod()], services);

		expect(listTimes('dose')[0]).toBe('06-15 12:00');
	});

	it('has none pending for a deactivated method', async () => {
		const { dispatch, listTimes } = await startScheduler('2026-06-15T08:00', [putMethod()]);

		await dispatch(updateMethod(METHOD_ID, { active: false }));

		expect(listTimes('dose')).toEqual([]);
	});

	it('announces an injection a week ahead, then daily from its due date', async () => {
		const { listTimes } = await startScheduler('2026-06-15T08:00', [
			putMethod({ type: 'injection', scheduleDays: 91 }),
		]);

		expect(listTimes('dose').slice(0, 3)).toEqual(['09-03 09:00', '09-10 09:00', '09-11 09:00']);
	});

	it('dismisses a delivered reminder once its dose is taken', async () => {
		const { dispatch, notifications } = await startScheduler('2026-06-15T08:00', [putMethod()]);
		jest.setSystemTime(new Date('2026-06-15T09:05'));

		await dispatch(takeDose(TODAY_DOSE));

		expect(await notifications.listDelivered()).toEqual([]);
	});

	it('leaves a delivered reminder in place while its dose is unchecked', async () => {
		const { openAppAt, notifications } = await startScheduler('2026-06-15T08:00', [putMethod()]);

		await openAppAt('2026-06-15T09:05');

		expect(await notifications.listDelivered()).toMatchObject([{ data: { dose: TODAY_DOSE } }]);
	});
});
