import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Screen from '@/components/layout/Screen';
import QueryView from '@/components/network/QueryView';
import RefreshNotice from '@/components/sharing/RefreshNotice';
import SharedCalendar from '@/components/sharing/SharedCalendar';
import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { useShareView } from '@/hooks/sharing/useFollowedShares';
import { formatMediumDate, formatTime } from '@/lib/formatDates';

function AccessEnded() {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<EmptyState
			icon="eye-off"
			tone="warning"
			title={t('sharing.viewer.ended.title')}
			message={t('sharing.viewer.ended.message')}
		>
			<Button
				variant="secondary"
				label={t('common.done')}
				onPress={() => router.dismissTo('/following')}
			/>
		</EmptyState>
	);
}

export default function SharedCalendarScreen() {
	const { t } = useTranslation();
	const { shareId } = useLocalSearchParams();
	const query = useShareView(shareId);

	function renderView({ calendar, publishedAt }) {
		return (
			<>
				<RefreshNotice query={query} />
				<Text variant="secondary" className="text-center">
					{t('sharing.viewer.updatedAt', {
						date: formatMediumDate(publishedAt),
						time: formatTime(publishedAt),
					})}
				</Text>
				<SharedCalendar calendar={calendar} />
				<Text variant="secondary" className="px-4">
					{t('sharing.viewer.scope')} {t('common.disclaimer')}
				</Text>
			</>
		);
	}

	return (
		<Screen
			title={query.data?.label ?? t('sharing.viewer.calendarTitle')}
			actions={
				query.data && (
					<IconButton
						icon="refresh"
						label={t('sharing.viewer.refresh')}
						disabled={query.isFetching}
						onPress={() => query.refetch()}
					/>
				)
			}
		>
			<QueryView query={query}>{(view) => (view ? renderView(view) : <AccessEnded />)}</QueryView>
		</Screen>
	);
}
