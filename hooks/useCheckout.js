import { settlePayment } from '@/api/payments';
import { useApi } from '@/context/RuntimeProvider';
import { useServices } from '@/context/ServicesProvider';

/** @typedef {import('@/api/client').Schemas['Payment']} Payment */

/**
 * @returns {(payment: Payment) => Promise<Payment['status']>} Shows the gateway's checkout page,
 *   then resolves with the outcome; `pending` means that the user closed the page.
 */
export function useCheckout() {
	const { client } = useApi();
	const { apiUrl, checkoutBrowser } = useServices();

	return async function runCheckout(payment) {
		if (payment.status !== 'pending') return payment.status;

		await checkoutBrowser.openCheckout(new URL(payment.checkoutUrl, apiUrl).href);
		// How the browser closed proves nothing: only the gateway knows the outcome.
		const { status } = await settlePayment(client, payment.id);
		return status;
	};
}
