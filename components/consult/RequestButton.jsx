import Button from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useConfirm } from '@/context/ConfirmContext';
import { useConsultMutation } from '@/hooks/consults/useConsults';
import { getErrorMessage } from '@/locales/getErrorMessage';

/**
 * A button that changes a consult on the server, and shows a failure as a toast.
 *
 * @param {Parameters<typeof Button>[0] & {
 *   sendRequest: (client: import('@/api/client').ApiClient) => Promise<unknown>,
 *   feature?: 'consult' | 'doctor',
 *   confirmation?: import('@/context/ConfirmContext').ConfirmOptions,
 *   onSuccess?: () => void,
 * }} props
 */
export default function RequestButton({
	sendRequest,
	feature = 'consult',
	confirmation,
	onSuccess,
	...buttonProps
}) {
	const confirm = useConfirm();
	const mutation = useConsultMutation(sendRequest, {
		onSuccess,
		onError: (error) => showToast(getErrorMessage(error, feature), 'error'),
	});

	async function handlePress() {
		if (!confirmation || (await confirm(confirmation))) mutation.mutate();
	}

	return <Button isLoading={mutation.isPending} onPress={handlePress} {...buttonProps} />;
}
