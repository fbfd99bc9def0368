/** @returns {object} The parts of AsyncStorage and the secure store that the app uses, on `entries`. */
export function createMemoryStore() {
	const entries = new Map();
	return {
		entries,
		getAllKeys: async () => [...entries.keys()],
		getItem: async (key) => entries.get(key) ?? null,
		async setItem(key, value) {
			entries.set(key, value);
		},
		async removeItem(key) {
			entries.delete(key);
		},
	};
}
