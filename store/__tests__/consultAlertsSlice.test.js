import reducer, { updateConsultAlerts } from '../consultAlertsSlice';

const WAITING_STATE = { consultId: 'current', waitingSince: '2026-06-15T19:00:00.000Z' };

it('clears the wait once its consult has left the queue', () => {
	const state = reducer(WAITING_STATE, updateConsultAlerts({ id: 'current', status: 'active' }));

	expect(state.waitingSince).toBeNull();
});

it('keeps the wait when a past consult is read', () => {
	const state = reducer(WAITING_STATE, updateConsultAlerts({ id: 'past', status: 'closed' }));

	expect(state.waitingSince).toBe('2026-06-15T19:00:00.000Z');
});
