import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';

/**
 * Asks before a button, a swipe or Android's back button closes the screen.
 *
 * @param {boolean} hasUnsavedChanges
 */
export function useDiscardGuard(hasUnsavedChanges) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const confirm = useConfirm();

	usePreventRemove(hasUnsavedChanges, async ({ data }) => {
		const isConfirmed = await confirm({
			title: t('common.discard.title'),
			message: t('common.discard.message'),
			confirmLabel: t('common.discard.confirm'),
			cancelLabel: t('common.discard.cancel'),
			isDestructive: true,
		});
		if (isConfirmed) navigation.dispatch(data.action);
	});
}
