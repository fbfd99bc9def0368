import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import Notice from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast';
import { useConfirm } from '@/context/ConfirmContext';
import { useErasePhone } from '@/hooks/account/useErasePhone';
import { getErrorMessage } from '@/locales/getErrorMessage';

function showError(error) {
	showToast(getErrorMessage(error), 'error');
}

/**
 * Asks what happens to the phone's records before a different account signs in.
 *
 * @param {object} props
 * @param {import('@/api/client').Schemas['User']} props.user
 * @param {() => Promise<void>} props.onContinue Called once the remaining records may go to `user`.
 */
export default function RecordsChoice({ user, onContinue }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'account' });
	const confirm = useConfirm();
	const erasure = useErasePhone({ onSuccess: onContinue, onError: showError });
	const isStaff = user.role !== 'user';

	async function eraseRecords() {
		const isConfirmed = await confirm({
			title: t('recordsChoice.eraseTitle'),
			message: t('recordsChoice.eraseMessage'),
			confirmLabel: t('recordsChoice.eraseConfirm'),
			isDestructive: true,
		});
		if (isConfirmed) erasure.mutate('session');
	}

	return (
		<EmptyState
			icon="phone-portrait"
			title={t('recordsChoice.title')}
			message={
				isStaff
					? t('recordsChoice.staffMessage')
					: t('recordsChoice.message', { email: user.email })
			}
		>
			{!isStaff && (
				<>
					<Notice
						className="mb-2"
						title={t('recordsChoice.ifAdded')}
						message={t(`moveRecords.${user.storageMode}`)}
					/>
					<Button
						label={t('recordsChoice.move')}
						disabled={erasure.isPending}
						onPress={() => onContinue().catch(showError)}
					/>
				</>
			)}
			<Button
				variant="dangerGhost"
				label={t('recordsChoice.erase')}
				isLoading={erasure.isPending}
				onPress={eraseRecords}
			/>
		</EmptyState>
	);
}
