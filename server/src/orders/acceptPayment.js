// SKELETON: the owning feature replaces this file.
/** (client, orderId) => Promise<boolean>; runs in the settlement transaction. False refunds. */
export async function acceptOrderPayment() {
	return false;
}
