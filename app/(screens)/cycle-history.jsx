import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import CycleHistoryItem from '@/components/insights/CycleHistoryItem';
import ItemList from '@/components/layout/ItemList';
import Screen from '@/components/layout/Screen';
import EmptyState from '@/components/ui/empty-state';
import FloatingAddButton from '@/components/ui/floating-add-button';
import { selectCycles } from '@/store/selectors/cycles';

export default function CycleHistoryScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const cycles = useSelector(selectCycles);

	return (
		<Screen title={t('insights.history.title')} isScrollable={false}>
			<ItemList
				data={[...cycles].reverse()}
				keyExtractor={(cycle) => cycle.startDate}
				renderItem={({ item }) => <CycleHistoryItem cycle={item} />}
				ListEmptyComponent={
					<EmptyState
						icon="list"
						title={t('insights.empty.title')}
						message={t('insights.empty.message')}
					/>
				}
			/>
			<FloatingAddButton label={t('home.addPastPeriod')} onPress={() => router.push('/period')} />
		</Screen>
	);
}
