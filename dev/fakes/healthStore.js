import { shiftDate, toDateString } from '@/lib/dates';
import { toPeriodFields } from '@/lib/import/entries';
import { ImportError } from '@/lib/import/ImportError';

const PERIOD_START_OFFSETS = [-158, -128, -99, -68, -39, -9];
const DAILY_FLOWS = ['medium', 'heavy', 'medium', 'light', 'light'];

/**
 * Holds six periods. Setting `healthStoreError` in localStorage to `health_denied` or
 * `health_unavailable` makes it fail with that code.
 *
 * @returns {import('@/device/healthStore').HealthStoreService}
 */
export function createFakeHealthStore() {
	return {
		name: 'appleHealth',
		async *readPages() {
			const errorCode = localStorage.getItem('healthStoreError');
			if (errorCode) throw new ImportError(errorCode);

			const today = toDateString(new Date());
			for (const [pageIndex, startOffset] of PERIOD_START_OFFSETS.entries()) {
				const entries = DAILY_FLOWS.map((flow, dayIndex) => ({
					date: shiftDate(today, startOffset + dayIndex),
					fields: toPeriodFields(flow),
				}));
				yield { entries, progress: pageIndex / PERIOD_START_OFFSETS.length };
			}
		},
	};
}
