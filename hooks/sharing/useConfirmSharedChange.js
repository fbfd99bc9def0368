import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useConfirm } from '@/context/ConfirmContext';
import { selectAffectedShares } from '@/store/selectors/shares';

/**
 * @returns {(change: 'pause' | 'birthControl') => Promise<boolean>} Resolves with whether to make
 *   the change. It asks first if a viewer could notice.
 */
export function useConfirmSharedChange() {
	const { t } = useTranslation();
	const store = useStore();
	const confirm = useConfirm();

	return async function confirmSharedChange(change) {
		const shares = selectAffectedShares(store.getState(), change);
		if (shares.length === 0) return true;

		const labels = shares.map((share) => share.label).join(', ');
		return confirm({
			title: t('sharing.warning.title', { count: shares.length }),
			message: t(`sharing.warning.${change}.message`, { labels }),
			confirmLabel: t(`sharing.warning.${change}.confirm`),
			cancelLabel: t('sharing.warning.cancel'),
		});
	};
}
