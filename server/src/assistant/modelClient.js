// SKELETON: the owning feature replaces this file.
/** (config) => ModelClient | null */
export function createModelClient() {
	return null;
}
