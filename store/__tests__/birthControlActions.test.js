import { createTestServices } from '@/test/createTestServices';
import { METHOD_ID, putMethod } from '@/test/reminders';

import { deleteMethod, restartMethod, updateMethod } from '../birthControlActions';
import { createStore } from '../createStore';
import { takeDose, undoDose } from '../doseActions';
import { selectDoses } from '../dosesSlice';
import { selectDoseHistory, selectMethod, selectMethodSummaries } from '../selectors/birthControl';
import { selectIsFertilityVisible } from '../selectors/fertility';

const INJECTION = { type: 'injection', startDate: '2026-03-20', scheduleDays: 91 };

async function createStoreWithMethod(fields) {
	const { store } = await createStore(createTestServices());
	store.dispatch(putMethod(fields));
	return store;
}

const buildDoseKey = (dueDate) => ({ birthControlId: METHOD_ID, dueDate });
const getSummary = (store) => selectMethodSummaries(store.getState(), Date.now())[0];

function listHistory(store) {
	const state = store.getState();
	return selectDoseHistory(state, Date.now(), selectMethod(state, METHOD_ID)).map(
		({ dueDate, status }) => `${dueDate} ${status}`,
	);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-17T12:00') }));

describe('a pill', () => {
	it('lists taken and missed doses, newest first', async () => {
		const store = await createStoreWithMethod();

		store.dispatch(takeDose(buildDoseKey('2026-06-15')));

		expect(listHistory(store)).toEqual(['2026-06-16 missed', '2026-06-15 taken']);
	});

	it('keeps the first time of a dose that is checked twice', async () => {
		const store = await createStoreWithMethod();
		store.dispatch(takeDose(buildDoseKey('2026-06-17')));

		jest.setSystemTime(new Date('2026-06-17T23:00'));
		store.dispatch(takeDose(buildDoseKey('2026-06-17')));

		expect(selectDoses(store.getState())[0].takenAt).toBe('2026-06-17T19:00:00.000Z');
	});

	it('has a dose today after a new pack starts on a hormone-free day', async () => {
		const store = await createStoreWithMethod({ startDate: '2026-05-25' });

		store.dispatch(restartMethod(METHOD_ID));

		expect(getSummary(store).currentDose).toMatchObject({ dueDate: '2026-06-17', status: 'due' });
	});

	it.each([
		['a new pack', restartMethod(METHOD_ID)],
		['stopping', updateMethod(METHOD_ID, { active: false })],
		['a new time', updateMethod(METHOD_ID, { reminderTime: '10:00' })],
	])('keeps its misses after %s', async (description, action) => {
		const store = await createStoreWithMethod();

		store.dispatch(action);

		expect(listHistory(store)).toEqual(['2026-06-16 missed', '2026-06-15 missed']);
	});

	it('dates a stored miss before its dose, so that a check on another phone wins', async () => {
		const store = await createStoreWithMethod();

		store.dispatch(updateMethod(METHOD_ID, { name: 'Morning' }));

		expect(selectDoses(store.getState())[0]).toMatchObject({
			dueDate: '2026-06-15',
			updatedAt: '2026-06-14T00:00:00.000Z',
		});
	});

	it('gains no misses when a correction turns past days into hormone days', async () => {
		const store = await createStoreWithMethod({ startDate: '2026-05-25' });

		store.dispatch(updateMethod(METHOD_ID, { startDate: '2026-06-10' }));

		expect(listHistory(store)).toEqual([]);
	});

	it("can still miss today's dose after an edit", async () => {
		const store = await createStoreWithMethod();
		store.dispatch(updateMethod(METHOD_ID, { name: 'Morning' }));

		jest.setSystemTime(new Date('2026-06-17T21:00'));

		expect(getSummary(store).currentDose.status).toBe('missed');
	});

	it('loses its doses when it is deleted', async () => {
		const store = await createStoreWithMethod();
		store.dispatch(takeDose(buildDoseKey('2026-06-17')));

		store.dispatch(deleteMethod(METHOD_ID));

		expect(selectDoses(store.getState())).toEqual([]);
	});

	it('stops hiding the fertile window once it is stopped', async () => {
		const store = await createStoreWithMethod();

		store.dispatch(updateMethod(METHOD_ID, { active: false }));

		expect(selectIsFertilityVisible(store.getState())).toBe(true);
	});
});

describe('an injection', () => {
	it('counts its next dose from the day that it was given', async () => {
		const store = await createStoreWithMethod(INJECTION);

		store.dispatch(takeDose(buildDoseKey('2026-06-19')));

		expect(getSummary(store).nextDose.dueDate).toBe('2026-09-16');
	});

	it('returns to its due date on undo', async () => {
		const store = await createStoreWithMethod(INJECTION);
		store.dispatch(takeDose(buildDoseKey('2026-06-19')));

		store.dispatch(undoDose(buildDoseKey('2026-06-19')));

		expect(getSummary(store).nextDose.dueDate).toBe('2026-06-19');
	});

	it('ignores Taken on a notification for an earlier dose', async () => {
		const store = await createStoreWithMethod(INJECTION);

		store.dispatch(takeDose(buildDoseKey('2026-03-20')));

		expect(getSummary(store).nextDose.dueDate).toBe('2026-06-19');
	});
});
