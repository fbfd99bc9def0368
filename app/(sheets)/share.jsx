import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Sheet from '@/components/layout/Sheet';
import ShareEditor from '@/components/sharing/ShareEditor';
import EmptyState from '@/components/ui/empty-state';
import { useOwnedSharesRefresh } from '@/hooks/sharing/useOwnedShares';
import { selectOwnedShare } from '@/store/sharesSlice';

/** Edits the share of the `shareId` parameter, or creates one. */
export default function ShareSheet() {
	const { t } = useTranslation();
	const { shareId } = useLocalSearchParams();
	const share = useSelector((state) => selectOwnedShare(state, shareId));
	useOwnedSharesRefresh();
	if (share || !shareId) return <ShareEditor share={share} />;

	return (
		<Sheet title={t('sharing.editor.editTitle')}>
			<EmptyState
				icon="eye-off"
				title={t('sharing.editor.endedTitle')}
				message={t('sharing.editor.endedMessage')}
			/>
		</Sheet>
	);
}
