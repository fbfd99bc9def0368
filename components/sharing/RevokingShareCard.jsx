import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';
import Card from '@/components/ui/card';
import Notice from '@/components/ui/notice';

import { formatParts } from './formatParts';

/**
 * A share whose revocation the server has not confirmed.
 *
 * @param {object} props
 * @param {import('@/store/sharesSlice').OwnedShare} props.share
 * @param {boolean} props.isSending
 * @param {() => void} props.onRetry
 */
export default function RevokingShareCard({ share, isSending, onRetry }) {
	const { t } = useTranslation();
	const hasEnded = share.status === 'revoked' || share.isInviteExpired;
	const keyPrefix = hasEnded ? 'sharing.revoke.removal' : 'sharing.revoke.unconfirmed';

	return (
		<Card title={share.label} subtitle={formatParts(share.parts)}>
			{isSending ? (
				<Button variant="surface" isLoading label={t(`${keyPrefix}.sending`)} />
			) : (
				<Notice tone="danger" title={t(`${keyPrefix}.title`)} message={t(`${keyPrefix}.message`)}>
					<Button variant="surface" label={t('common.retry')} onPress={onRetry} />
				</Notice>
			)}
		</Card>
	);
}
