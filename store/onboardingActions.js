import { getPeriodRange } from '@/lib/cycle/deriveCycles';

import { savePeriod } from './dayLogActions';
import { updateProfile } from './profileSlice';
import { updateSettings } from './settingsSlice';

/**
 * @param {import('zod').infer<typeof import('@/schemas/setup').setupSchema>} answers
 * @returns {import('./createStore').Thunk}
 */
export function completeSetup({ avgCycleLen, avgPeriodLen, trackedCategories, periodStartDates }) {
	return (dispatch, getState, { services }) => {
		const temperatureUnit = services.locale.getTemperatureUnit();
		dispatch(updateSettings({ avgCycleLen, avgPeriodLen, trackedCategories, temperatureUnit }));
		for (const startDate of periodStartDates) {
			dispatch(savePeriod(getPeriodRange({ startDate, periodLength: avgPeriodLen })));
		}
		dispatch(updateProfile({ isOnboarded: true, isSessionExpired: false }));
	};
}
