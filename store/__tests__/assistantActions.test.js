import { configureStore } from '@reduxjs/toolkit';

import { buildDayLogs } from '@/test/history';

import { addQuestion, clearAssistantHistory, requestAnswer } from '../assistantActions';
import { selectAssistantMessages } from '../assistantMessagesSlice';
import { putDayLogs } from '../dayLogsSlice';
import { rootReducer } from '../rootReducer';
import { selectAssistantSummary } from '../selectors/assistantSummary';
import { updateSettings } from '../settingsSlice';

function createTestStore() {
	const client = { post: async () => ({ data: { level: 'routine', text: 'Answer' } }) };
	return configureStore({
		reducer: rootReducer,
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({
				thunk: { extraArgument: { api: { client } } },
				immutableCheck: false,
				serializableCheck: false,
			}),
	});
}

describe('addQuestion', () => {
	it('deletes the oldest message beyond 200', () => {
		const store = createTestStore();

		for (let index = 0; index <= 200; index += 1) store.dispatch(addQuestion(`Question ${index}`));

		const messages = selectAssistantMessages(store.getState());
		expect(messages).toHaveLength(200);
		expect(messages[0].text).toBe('Question 1');
	});
});

describe('clearAssistantHistory', () => {
	it('leaves a tombstone without text for sync', () => {
		const store = createTestStore();
		store.dispatch(addQuestion('Private question'));

		store.dispatch(clearAssistantHistory());

		const records = Object.values(store.getState().assistantMessages).flatMap(Object.values);
		expect(records).toEqual([
			{ id: expect.any(String), updatedAt: expect.any(String), isDeleted: true, isDirty: true },
		]);
	});

	it('discards an answer that arrives afterwards', async () => {
		const store = createTestStore();
		store.dispatch(addQuestion('Private question'));
		const request = store.dispatch(requestAnswer());

		store.dispatch(clearAssistantHistory());
		await request;

		expect(selectAssistantMessages(store.getState())).toEqual([]);
	});
});

describe('selectAssistantSummary', () => {
	function getSummary(settings, today = '2026-06-15') {
		const store = createTestStore();
		store.dispatch(putDayLogs(buildDayLogs({ startDates: ['2026-06-01'] })));
		store.dispatch(updateSettings(settings));
		return selectAssistantSummary(store.getState(), today);
	}

	it('includes the fertile window when fertility is tracked', () => {
		expect(getSummary({ trackedCategories: ['fertility'] }).fertileWindow).toEqual({
			startDate: '2026-06-10',
			endDate: '2026-06-16',
			ovulationDate: '2026-06-15',
		});
	});

	it('omits the fertile window when fertility is not tracked', () => {
		expect(getSummary({ trackedCategories: [] })).not.toHaveProperty('fertileWindow');
	});

	it('omits the current cycle while predictions are paused', () => {
		expect(getSummary({ isPaused: true })).not.toHaveProperty('currentCycle');
	});

	it('omits the next period when the history is stale', () => {
		expect(getSummary({}, '2026-12-01')).not.toHaveProperty('nextPeriod');
	});
});
