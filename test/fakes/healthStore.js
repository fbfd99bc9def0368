/**
 * @param {import('@/lib/import/entries').ImportEntry[]} [entries]
 * @returns {import('@/device/healthStore').HealthStoreService}
 */
export function createFakeHealthStore(entries = []) {
	return {
		name: 'appleHealth',
		async *readPages() {
			yield { entries, progress: 0 };
		},
	};
}
