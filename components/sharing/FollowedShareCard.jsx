import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Badge from '@/components/ui/badge';
import Button from '@/components/ui/button';
import Card from '@/components/ui/card';
import OverflowMenu from '@/components/ui/overflow-menu';
import { showToast } from '@/components/ui/toast';
import { useConfirm } from '@/context/ConfirmContext';
import { useUnfollowShare } from '@/hooks/sharing/useFollowedShares';
import { getErrorMessage } from '@/locales/getErrorMessage';

import { formatParts } from './formatParts';

/** @param {{ share: import('@/api/client').Schemas['FollowedShare'] }} props */
export default function FollowedShareCard({ share: { id, label, status, parts } }) {
	const { t } = useTranslation();
	const router = useRouter();
	const confirm = useConfirm();
	const { mutate } = useUnfollowShare();
	const isActive = status === 'active';

	function unfollowShare() {
		mutate(id, { onError: (error) => showToast(getErrorMessage(error), 'error') });
	}

	async function confirmUnfollow() {
		const isConfirmed = await confirm({
			title: t('sharing.unfollow.title', { label }),
			message: t('sharing.unfollow.message'),
			confirmLabel: t('sharing.unfollow.action'),
			isDestructive: true,
		});
		if (isConfirmed) unfollowShare();
	}

	const menuItem = isActive
		? {
				label: t('sharing.unfollow.action'),
				icon: 'eye-off-outline',
				isDestructive: true,
				onPress: confirmUnfollow,
			}
		: { label: t('common.remove'), icon: 'trash-outline', onPress: unfollowShare };
	return (
		<Card
			title={label}
			subtitle={formatParts(parts)}
			accessory={<OverflowMenu label={t('sharing.options', { label })} items={[menuItem]} />}
		>
			{isActive ? (
				<Button
					variant="surface"
					icon="calendar-outline"
					label={t('sharing.viewer.open')}
					aria-label={t('sharing.viewer.openFor', { label })}
					onPress={() => router.push(`/following/${id}`)}
				/>
			) : (
				<Badge className="self-start" tone="warning" label={t('sharing.viewer.ended.title')} />
			)}
		</Card>
	);
}
