// SKELETON: the owning feature replaces this file.
/** (client, consultId) => Promise<boolean>; runs in the settlement transaction. False refunds. */
export async function acceptConsultPayment() {
	return false;
}
