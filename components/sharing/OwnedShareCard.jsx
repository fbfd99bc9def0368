import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Badge from '@/components/ui/badge';
import Button from '@/components/ui/button';
import Card from '@/components/ui/card';
import OverflowMenu from '@/components/ui/overflow-menu';
import Text from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useConfirm } from '@/context/ConfirmContext';
import { useRenewInvite, useRevokeShare } from '@/hooks/sharing/useOwnedShares';
import { useToday } from '@/hooks/useToday';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { selectIsPublishedElsewhere, selectIsShareOutdated } from '@/store/selectors/shares';

import { formatParts } from './formatParts';
import InvitePanel from './InvitePanel';
import RevokingShareCard from './RevokingShareCard';

const STATUS_TONES = {
	pending: 'primary',
	active: 'fertile',
	expired: 'warning',
	revoked: 'warning',
};
const MENU_ITEMS_BY_STATUS = {
	pending: ['edit', 'renew', 'revoke'],
	active: ['edit', 'revoke'],
	expired: ['remove'],
	revoked: ['remove'],
};

function selectUpdateNoteKey(state, share, today) {
	if (selectIsPublishedElsewhere(state, share)) return 'sharing.owner.publishedElsewhere';
	if (selectIsShareOutdated(state, share, today)) return 'sharing.owner.outdated';
	return share.status === 'active' ? 'sharing.owner.upToDate' : null;
}

/** @param {{ share: import('@/store/sharesSlice').OwnedShare }} props */
export default function OwnedShareCard({ share }) {
	const { t } = useTranslation();
	const router = useRouter();
	const confirm = useConfirm();
	const today = useToday();
	const renewal = useRenewInvite();
	const revocation = useRevokeShare();
	const updateNoteKey = useSelector((state) => selectUpdateNoteKey(state, share, today));
	const { id, label, parts, invite } = share;
	const status = share.isInviteExpired ? 'expired' : share.status;
	// A renewal on another phone changes the expiry and invalidates this phone's code.
	const hasValidInvite = status === 'pending' && invite?.expiresAt === share.inviteExpiresAt;

	const revokeShare = () => revocation.mutate(id);
	const openEditor = () => router.push({ pathname: '/share', params: { shareId: id } });

	function renewInvite() {
		renewal.mutate(share, {
			onSuccess: () => showToast(t('sharing.invite.renewed')),
			onError: (error) => showToast(getErrorMessage(error, 'sharing.owner'), 'error'),
		});
	}

	async function confirmRevocation() {
		const isConfirmed = await confirm({
			title: t('sharing.revoke.title', { label }),
			message: t(`sharing.revoke.message.${status}`),
			confirmLabel: t('sharing.revoke.action'),
			isDestructive: true,
		});
		if (isConfirmed) revokeShare();
	}

	if (share.isRevoking) {
		return (
			<RevokingShareCard share={share} isSending={revocation.isPending} onRetry={revokeShare} />
		);
	}

	const menuItems = {
		edit: { label: t('common.edit'), icon: 'create-outline', onPress: openEditor },
		renew: { label: t('sharing.invite.renew'), icon: 'refresh', onPress: renewInvite },
		revoke: {
			label: t('sharing.revoke.action'),
			icon: 'eye-off-outline',
			isDestructive: true,
			onPress: confirmRevocation,
		},
		remove: { label: t('common.remove'), icon: 'trash-outline', onPress: revokeShare },
	};
	return (
		<Card
			title={label}
			subtitle={formatParts(parts)}
			accessory={
				<OverflowMenu
					label={t('sharing.options', { label })}
					items={MENU_ITEMS_BY_STATUS[status].map((name) => menuItems[name])}
				/>
			}
		>
			<Badge
				className="self-start"
				tone={STATUS_TONES[status]}
				label={t(`sharing.owner.status.${status}`)}
			/>
			{hasValidInvite && <InvitePanel invite={invite} />}
			{share.status === 'pending' && !hasValidInvite && (
				<Button
					variant="surface"
					icon="refresh"
					label={t('sharing.invite.renew')}
					isLoading={renewal.isPending}
					onPress={renewInvite}
				/>
			)}
			{updateNoteKey && <Text variant="secondary">{t(updateNoteKey)}</Text>}
		</Card>
	);
}
