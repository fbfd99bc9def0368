import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import Card from '@/components/ui/card';
import { useToday } from '@/hooks/useToday';
import { formatMediumDate } from '@/lib/formatDates';
import { selectPrediction } from '@/store/selectors/cycles';
import { setPaused } from '@/store/settingsActions';
import { selectSettings } from '@/store/settingsSlice';

import PeriodButton from './PeriodButton';
import PredictionSummary from './PredictionSummary';

function TodayActions() {
	const { t } = useTranslation();
	const router = useRouter();
	const today = useToday();
	return (
		<View className="flex-row gap-2">
			<Button
				className="flex-1 px-2"
				label={t('home.logToday')}
				onPress={() => router.push(`/log/${today}`)}
			/>
			<PeriodButton />
		</View>
	);
}

/** Where the user is in their cycle, or why there is no prediction. */
export default function TodayCard() {
	const { t } = useTranslation();
	const router = useRouter();
	const dispatch = useDispatch();
	const today = useToday();
	const { isPaused } = useSelector(selectSettings);
	const prediction = useSelector((state) => selectPrediction(state, today));

	if (isPaused) {
		return (
			<Card title={t('home.paused.title')} subtitle={t('home.paused.message')}>
				<Button
					variant="secondary"
					label={t('home.paused.resume')}
					onPress={() => dispatch(setPaused(false))}
				/>
				<TodayActions />
			</Card>
		);
	}
	if (!prediction || prediction.status === 'stale') {
		const textKey = prediction ? 'home.stale' : 'home.empty';
		const date = prediction && formatMediumDate(prediction.lastStartDate);
		return (
			<Card title={t(`${textKey}.title`)} subtitle={t(`${textKey}.message`, { date })}>
				<Button
					variant="secondary"
					icon="calendar-outline"
					label={t('home.addLastPeriod')}
					onPress={() => router.push('/period')}
				/>
				<TodayActions />
			</Card>
		);
	}
	return (
		<Card>
			<PredictionSummary prediction={prediction} today={today} />
			<TodayActions />
		</Card>
	);
}
