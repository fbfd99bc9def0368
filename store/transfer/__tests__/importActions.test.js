import { createTestServices } from '@/test/createTestServices';
import { buildImportedLogs } from '@/test/importFixtures';

import { createStore } from '../../createStore';
import { deleteDayLog, saveDayLogs } from '../../dayLogActions';
import { selectDayLog, selectDayLogs } from '../../dayLogsSlice';
import { importDayLogs } from '../importActions';

const DAY_LOGS = buildImportedLogs({
	'2025-12-31': { isPeriod: true, flow: 'heavy', notes: 'From Clue' },
	'2026-01-01': { isPeriod: true, symptoms: ['cramps'] },
});

let services;
let store;

beforeEach(async () => {
	services = createTestServices();
	({ store } = await createStore(services));
});

it('stores the days as imports that await sync', async () => {
	await store.dispatch(importDayLogs(DAY_LOGS));

	const { store: restartedStore } = await createStore(services);
	expect(selectDayLogs(restartedStore.getState())).toMatchObject([
		{ date: '2025-12-31', flow: 'heavy', source: 'import', isDirty: true },
		{ date: '2026-01-01', symptoms: ['cramps'], source: 'import', isDirty: true },
	]);
});

it('does not overwrite a manual day', async () => {
	store.dispatch(saveDayLogs([{ date: '2025-12-31', mood: 'calm' }]));
	const manualLog = selectDayLog(store.getState(), '2025-12-31');

	await store.dispatch(importDayLogs(DAY_LOGS));

	expect(selectDayLog(store.getState(), '2025-12-31')).toBe(manualLog);
});

it('changes nothing the second time', async () => {
	await store.dispatch(importDayLogs(DAY_LOGS));
	const { dayLogs } = store.getState();

	await store.dispatch(importDayLogs(DAY_LOGS));

	expect(store.getState().dayLogs).toBe(dayLogs);
});

it('adds the values of a second source to an imported day', async () => {
	await store.dispatch(importDayLogs(DAY_LOGS));

	await store.dispatch(
		importDayLogs(buildImportedLogs({ '2025-12-31': { bbtC: 36.5, notes: 'From Flo' } })),
	);

	expect(selectDayLog(store.getState(), '2025-12-31')).toMatchObject({
		flow: 'heavy',
		bbtC: 36.5,
		notes: 'From Clue\nFrom Flo',
	});
});

it('does not bring back a deleted day by default', async () => {
	store.dispatch(deleteDayLog('2025-12-31'));

	await store.dispatch(importDayLogs(DAY_LOGS));

	expect(selectDayLog(store.getState(), '2025-12-31')).toBeNull();
});

it('brings back a deleted day on request', async () => {
	store.dispatch(deleteDayLog('2025-12-31'));

	await store.dispatch(importDayLogs(DAY_LOGS, { includesDeletedDays: true }));

	expect(selectDayLog(store.getState(), '2025-12-31')).toMatchObject({ flow: 'heavy' });
});

it('completes an import of which only one year was stored', async () => {
	await store.dispatch(importDayLogs(DAY_LOGS.slice(0, 1)));
	const { store: restartedStore } = await createStore(services);

	await restartedStore.dispatch(importDayLogs(DAY_LOGS));

	expect(selectDayLogs(restartedStore.getState())).toMatchObject(DAY_LOGS);
});
