// SKELETON: the owning feature replaces this file.
/** (database, userId) => Promise<object[]> */
export async function exportShares() {
	return [];
}
