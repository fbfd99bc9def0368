import { createSlice } from '@reduxjs/toolkit';

const consultAlertsSlice = createSlice({
	name: 'consultAlerts',
	initialState: { waitingSince: null },
	reducers: {
		setConsultWaitingSince(state, { payload: waitingSince }) {
			state.waitingSince = waitingSince;
		},
	},
});

export const { setConsultWaitingSince } = consultAlertsSlice.actions;
export default consultAlertsSlice.reducer;

/** @type {(state: object) => string | null} When the wait for a doctor began, as an ISO timestamp. */
export const selectConsultWaitingSince = (state) => state.consultAlerts.waitingSince;
