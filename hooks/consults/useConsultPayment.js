import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestConsult } from '@/api/consults';
import { useCheckout } from '@/hooks/useCheckout';
import { getErrorMessage } from '@/locales/getErrorMessage';

import { useConsultMutation } from './useConsults';

const PAYMENT_MUTATION_KEY = ['consultPayment'];

/**
 * @param {() => void} [onApproved]
 * @returns {{
 *   startPayment: (request: import('@/api/client').Schemas['ConsultRequest']) => void,
 *   isPaying: boolean,
 *   failureMessage: string | null,
 * }}
 */
export function useConsultPayment(onApproved) {
	const { t } = useTranslation();
	const queryClient = useQueryClient();
	const runCheckout = useCheckout();

	async function payForConsult(client, request) {
		const { payment } = await requestConsult(client, request);
		return runCheckout(payment);
	}

	const mutation = useConsultMutation(payForConsult, {
		mutationKey: PAYMENT_MUTATION_KEY,
		onSuccess: (status) => status === 'approved' && onApproved?.(),
	});

	function startPayment(request) {
		// A double tap can arrive before the button renders as disabled.
		const pendingCount = queryClient.isMutating({ mutationKey: PAYMENT_MUTATION_KEY });
		if (pendingCount === 0) mutation.mutate(request);
	}

	function getFailureMessage({ error, data: status }) {
		if (error) return getErrorMessage(error, 'consult');
		return status && status !== 'approved' ? t(`common.payment.${status}`) : null;
	}

	return {
		startPayment,
		isPaying: mutation.isPending,
		failureMessage: getFailureMessage(mutation),
	};
}
