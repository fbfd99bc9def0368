import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useConfirm } from '@/context/ConfirmContext';
import { useErasePhone } from '@/hooks/account/useErasePhone';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { selectProfile } from '@/store/profileSlice';
import { selectQueuedCount, selectRefusals } from '@/store/selectors/sync';
import { selectOwnedShares } from '@/store/sharesSlice';

function selectDirtyRecordCount(state) {
	return selectQueuedCount(state) + selectRefusals(state).length;
}

/** Hidden for an anonymous user, whose account nothing could reach after a sign-out. */
export default function SignOutButton() {
	const { t } = useTranslation(undefined, { keyPrefix: 'account.signOut' });
	const confirm = useConfirm();
	const { email, isOnboarded, storageMode } = useSelector(selectProfile);
	const dirtyRecordCount = useSelector(selectDirtyRecordCount);
	const shares = useSelector(selectOwnedShares);
	const erasure = useErasePhone({ onError: (error) => showToast(getErrorMessage(error), 'error') });

	function getWarning() {
		if (!isOnboarded) return { message: t('noRecords'), isDestructive: false };
		if (storageMode === 'local') return { message: t('local'), isDestructive: true };
		if (dirtyRecordCount === 0) return { message: t('synced'), isDestructive: false };
		return { message: t('unsynced', { count: dirtyRecordCount }), isDestructive: true };
	}

	async function signOut() {
		const warning = getWarning();
		const confirmLabel = t(warning.isDestructive ? 'eraseConfirm' : 'confirm');
		const message = shares.length > 0 ? `${warning.message}\n\n${t('shares')}` : warning.message;
		const isConfirmed = await confirm({ ...warning, title: t('title'), message, confirmLabel });
		if (isConfirmed) erasure.mutate('session');
	}

	if (email === null) return null;
	return (
		<Button variant="ghost" label={t('action')} isLoading={erasure.isPending} onPress={signOut} />
	);
}
