import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import OwnedShareCard from '@/components/sharing/OwnedShareCard';
import RefreshNotice from '@/components/sharing/RefreshNotice';
import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Skeleton from '@/components/ui/skeleton';
import { SHARE_POLL_INTERVAL_MS } from '@/constants/sharing';
import { useOwnedSharesRefresh } from '@/hooks/sharing/useOwnedShares';
import { useIsOnline } from '@/hooks/useIsOnline';
import { selectOwnedShares } from '@/store/sharesSlice';

export default function SharingScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const isOnline = useIsOnline();
	const shares = useSelector(selectOwnedShares);
	const query = useOwnedSharesRefresh({ refetchInterval: SHARE_POLL_INTERVAL_MS });

	return (
		<Screen
			title={t('sharing.owner.title')}
			footer={
				<Button
					icon="person-add-outline"
					label={t('sharing.owner.invite')}
					disabled={!isOnline}
					onPress={() => router.push('/share')}
				/>
			}
		>
			<RefreshNotice query={query} />
			{shares.length === 0 && query.isLoading && <Skeleton />}
			{shares.length === 0 && !query.isLoading && (
				<EmptyState
					icon="people"
					tone="fertile"
					title={t('sharing.owner.empty.title')}
					message={t('sharing.owner.empty.message')}
				/>
			)}
			{shares.map((share) => (
				<OwnedShareCard key={share.id} share={share} />
			))}
			<ListGroup>
				<ListRow
					icon="calendar"
					title={t('sharing.viewer.title')}
					subtitle={t('sharing.owner.followingHint')}
					onPress={() => router.push('/following')}
				/>
			</ListGroup>
		</Screen>
	);
}
