import { createSlice } from '@reduxjs/toolkit';

const INITIAL_STATE = { consultId: null, waitingSince: null };

/** The wait that the "Check your visit" notifications are planned from. */
const consultAlertsSlice = createSlice({
	name: 'consultAlerts',
	initialState: INITIAL_STATE,
	reducers: {
		setConsultWaitingSince(state, { payload: waitingSince }) {
			state.waitingSince = waitingSince;
		},
		/** Reading a past consult must not clear the wait of the current one. */
		updateConsultAlerts(state, { payload: { id, status, waitingSince } }) {
			if (status === 'waiting') Object.assign(state, { consultId: id, waitingSince });
			else if (id === state.consultId) Object.assign(state, INITIAL_STATE);
		},
	},
});

export const { setConsultWaitingSince, updateConsultAlerts } = consultAlertsSlice.actions;
export default consultAlertsSlice.reducer;

/** @type {(state: object) => string | null} When the wait for a doctor began, as an ISO timestamp. */
export const selectConsultWaitingSince = (state) => state.consultAlerts.waitingSince;
