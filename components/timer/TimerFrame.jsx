import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import ItemList from '@/components/layout/ItemList';
import Screen from '@/components/layout/Screen';
import ExactAlarmNotice from '@/components/reminders/ExactAlarmNotice';
import PermissionNotice from '@/components/reminders/PermissionNotice';
import Card from '@/components/ui/card';
import SectionTitle from '@/components/ui/section-title';
import Text from '@/components/ui/text';
import { selectFinishedTimers } from '@/store/timersSlice';

import TimerHistoryItem from './TimerHistoryItem';

function renderTimer({ item }) {
	return <TimerHistoryItem timer={item} />;
}

/**
 * The timer screen around `children`: notices about alerts above, and the history below.
 *
 * @param {Parameters<typeof Screen>[0]} props
 */
export default function TimerFrame({ children, ...screenProps }) {
	const { t } = useTranslation();
	const finishedTimers = useSelector(selectFinishedTimers);

	return (
		<Screen title={t('timer.title')} isScrollable={false} {...screenProps}>
			<ItemList
				data={finishedTimers}
				renderItem={renderTimer}
				ListHeaderComponent={
					<View className="-mb-2 gap-4">
						<PermissionNotice deniedMessage={t('timer.cannotAlert')} />
						<ExactAlarmNotice />
						{children}
						<SectionTitle>{t('timer.history.title')}</SectionTitle>
					</View>
				}
				ListEmptyComponent={
					<Card>
						<Text variant="secondary">{t('timer.history.empty')}</Text>
					</Card>
				}
			/>
		</Screen>
	);
}
