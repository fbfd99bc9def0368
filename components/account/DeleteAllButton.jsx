import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useConfirm } from '@/context/ConfirmContext';
import { useDeletionPreview } from '@/hooks/account/useDeletionPreview';
import { useErasePhone } from '@/hooks/account/useErasePhone';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { selectProfile } from '@/store/profileSlice';

/** Deletes everything on the phone and the server, after confirmation. It also works offline. */
export default function DeleteAllButton() {
	const { t } = useTranslation(undefined, { keyPrefix: 'account.deleteAll' });
	const confirm = useConfirm();
	const { userId, isSessionExpired } = useSelector(selectProfile);
	const preview = useDeletionPreview();
	const erasure = useErasePhone({ onError: (error) => showToast(getErrorMessage(error), 'error') });

	async function listConsequences() {
		if (isSessionExpired) return [t('phoneOnly'), t('signedOut')];
		// Any request would create an account.
		if (userId === null) return [t('phoneOnly')];

		const { data, error } = await preview.refetch();
		if (error?.code === 'unauthorized') return [t('phoneOnly'), t('signedOut')];
		if (error) return [t('withAccount'), t('ordersUnknown')];
		if (data.unshippedOrderCount === 0) return [t('withAccount')];
		return [t('withAccount'), t('orders', { count: data.unshippedOrderCount })];
	}

	async function deleteAllData() {
		const consequences = await listConsequences();
		const isConfirmed = await confirm({
			title: t('title'),
			message: consequences.join('\n\n'),
			confirmLabel: t('confirm'),
			isDestructive: true,
		});
		if (isConfirmed) erasure.mutate('account');
	}

	return (
		<Button
			variant="dangerGhost"
			icon="trash-outline"
			label={t('action')}
			isLoading={preview.isFetching || erasure.isPending}
			onPress={deleteAllData}
		/>
	);
}
