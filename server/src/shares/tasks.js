// SKELETON: the owning feature replaces this file.
export function createShareTasks() {
	return {};
}
