import { Redirect, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import QueryView from '@/components/network/QueryView';
import FollowedShareCard from '@/components/sharing/FollowedShareCard';
import RefreshNotice from '@/components/sharing/RefreshNotice';
import ViewerOptions from '@/components/sharing/ViewerOptions';
import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import { useFollowedShares } from '@/hooks/sharing/useFollowedShares';
import { selectProfile } from '@/store/profileSlice';

export default function FollowingScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const query = useFollowedShares();
	const { isOnboarded, isViewer } = useSelector(selectProfile);
	// This group stays reachable after a viewer deletes their data or chooses to start tracking.
	if (!isOnboarded && !isViewer) return <Redirect href="/welcome" />;

	return (
		<Screen
			title={t('sharing.viewer.title')}
			hasBackButton={isOnboarded}
			footer={
				<Button
					icon="ticket-outline"
					label={t('sharing.viewer.enterCode')}
					onPress={() => router.push('/invite')}
				/>
			}
		>
			<QueryView query={query}>
				{(shares) => (
					<>
						<RefreshNotice query={query} />
						{shares.map((share) => (
							<FollowedShareCard key={share.id} share={share} />
						))}
						{shares.length === 0 && (
							<EmptyState
								icon="calendar"
								title={t('sharing.viewer.empty.title')}
								message={t('sharing.viewer.empty.message')}
							/>
						)}
					</>
				)}
			</QueryView>
			{!isOnboarded && <ViewerOptions />}
		</Screen>
	);
}
