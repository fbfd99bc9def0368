import { useTranslation } from 'react-i18next';

import AnomalyNotice from '@/components/home/AnomalyNotice';
import CycleCalendar from '@/components/home/CycleCalendar';
import DueItems from '@/components/home/DueItems';
import PredictionNotices from '@/components/home/PredictionNotices';
import TodayCard from '@/components/home/TodayCard';
import UrgentItems from '@/components/home/UrgentItems';
import TabScreen from '@/components/layout/TabScreen';
import SyncNotice from '@/components/sync/SyncNotice';
import Text from '@/components/ui/text';
import { useToday } from '@/hooks/useToday';
import { formatLongDate } from '@/lib/formatDates';

export default function HomeScreen() {
	const { t } = useTranslation();
	const today = useToday();
	return (
		<TabScreen
			title={t('common.today')}
			actions={
				<Text variant="secondary" className="max-w-[55%] text-right">
					{formatLongDate(today)}
				</Text>
			}
		>
			<UrgentItems />
			<TodayCard />
			<DueItems />
			<SyncNotice />
			<PredictionNotices />
			<AnomalyNotice />
			<CycleCalendar />
		</TabScreen>
	);
}
