import { useTranslation } from 'react-i18next';

import AnomalyNotice from '@/components/home/AnomalyNotice';
import CycleCalendar from '@/components/home/CycleCalendar';
import PredictionNotices from '@/components/home/PredictionNotices';
import TodayCard from '@/components/home/TodayCard';
import TabScreen from '@/components/layout/TabScreen';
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
			<TodayCard />
			<PredictionNotices />
			<AnomalyNotice />
			<CycleCalendar />
		</TabScreen>
	);
}
