import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';

/** @returns {boolean} Whether the phone has a face or fingerprint enrolled. */
export function useIsBiometricsAvailable() {
	const { biometrics } = useServices();
	const { data = false } = useQuery({
		queryKey: ['biometricsAvailability'],
		queryFn: () => biometrics.checkAvailability(),
		networkMode: 'always',
	});
	return data;
}

/**
 * @param {() => void} onAuthenticated
 * @returns {import('@tanstack/react-query').UseMutationResult} Shows the system prompt. The PIN pad
 *   stays available after a refusal or a failure.
 */
export function useBiometricsPrompt(onAuthenticated) {
	const { t } = useTranslation();
	const { biometrics } = useServices();
	return useMutation({
		mutationFn: () =>
			biometrics.authenticateUser({
				promptMessage: t('lock.biometrics.prompt'),
				cancelLabel: t('lock.biometrics.cancel'),
			}),
		onSuccess(isAuthenticated) {
			if (isAuthenticated) onAuthenticated();
		},
	});
}
