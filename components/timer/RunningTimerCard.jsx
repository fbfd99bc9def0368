import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ListRow from '@/components/ui/list-row';
import { useTimerProgress } from '@/hooks/reminders/useTimerProgress';
import { getDurationLabel } from '@/locales/getDurationLabel';

import TimerButtons from './TimerButtons';

/**
 * The timer on Home until its limit, when `OverdueTimerNotice` takes over.
 *
 * @param {{ timer: import('@/store/timersSlice').ProductTimer }} props
 */
export default function RunningTimerCard({ timer }) {
	const { t } = useTranslation();
	const router = useRouter();
	const { phase, remainingMs } = useTimerProgress(timer);
	if (phase === 'overdue') return null;

	return (
		<View className="overflow-hidden rounded-2xl bg-card pt-1.5">
			<ListRow
				icon="timer"
				tone={phase === 'ending' ? 'warning' : 'period'}
				title={t('timer.name', { product: timer.product })}
				subtitle={t('timer.remaining', { duration: getDurationLabel(remainingMs) })}
				onPress={() => router.push('/timer')}
			/>
			<View className="px-4 pb-4 pt-1">
				<TimerButtons timer={timer} isOverdue={false} />
			</View>
		</View>
	);
}
