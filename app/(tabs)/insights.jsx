import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AveragesCard from '@/components/insights/AveragesCard';
import CycleLengthCard from '@/components/insights/CycleLengthCard';
import LengthNotices from '@/components/insights/LengthNotices';
import SymptomPatternsCard from '@/components/insights/SymptomPatternsCard';
import TemperatureCard from '@/components/insights/TemperatureCard';
import TabScreen from '@/components/layout/TabScreen';
import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { selectCycles } from '@/store/selectors/cycles';
import { selectSettings } from '@/store/settingsSlice';

export default function InsightsScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const cycleCount = useSelector(selectCycles).length;
	const { trackedCategories } = useSelector(selectSettings);

	if (cycleCount === 0) {
		return (
			<TabScreen title={t('common.tabs.insights')}>
				<EmptyState
					icon="stats-chart"
					title={t('insights.empty.title')}
					message={t('insights.empty.message')}
				>
					<Button label={t('home.addPastPeriod')} onPress={() => router.push('/period')} />
				</EmptyState>
			</TabScreen>
		);
	}
	return (
		<TabScreen title={t('common.tabs.insights')}>
			<AveragesCard />
			<LengthNotices />
			<CycleLengthCard />
			{trackedCategories.includes('fertility') && <TemperatureCard />}
			{trackedCategories.includes('symptoms') && <SymptomPatternsCard />}
			<ListGroup>
				<ListRow
					icon="list"
					tone="period"
					title={t('insights.history.title')}
					value={t('insights.history.count', { count: cycleCount })}
					onPress={() => router.push('/cycle-history')}
				/>
				<ListRow
					icon="document-text"
					title={t('report.title')}
					subtitle={t('report.linkHint')}
					onPress={() => router.push('/report')}
				/>
			</ListGroup>
		</TabScreen>
	);
}
