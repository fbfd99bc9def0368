// SKELETON: the owning feature replaces this file.
/** (database, userId) => Promise<object[]> */
export async function exportOrders() {
	return [];
}

/** (client, userId): refunds what is owed, in the transaction that then deletes the user. */
export async function cancelOpenOrders() {}

/** (database, userId) => Promise<number> */
export async function countUnshippedOrders() {
	return 0;
}
