import { useServices } from '@/context/ServicesProvider';
import { getErrorMessage } from '@/locales/getErrorMessage';

import { showToast } from './toast';

/**
 * @param {string} successMessage
 * @returns {(text: string) => Promise<void>} Copies `text`, and shows the outcome in a toast.
 */
export function useCopyText(successMessage) {
	const { clipboard } = useServices();

	return async function copyText(text) {
		try {
			await clipboard.copyText(text);
			showToast(successMessage);
		} catch (error) {
			showToast(getErrorMessage(error), 'error');
		}
	};
}
