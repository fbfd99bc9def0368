import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Text from '@/components/ui/text';
import { selectDayLog } from '@/store/dayLogsSlice';
import { selectCycleTimeline } from '@/store/selectors/cycles';

import CycleRing from './CycleRing';
import {
	describeBasis,
	describeCountdown,
	describeExpectedStart,
	describeRange,
} from './predictionText';

/** @param {{ prediction: import('@/lib/cycle/predictCycle').Prediction, today: string }} props */
export default function PredictionSummary({ prediction, today }) {
	const { t } = useTranslation();
	const timeline = useSelector((state) => selectCycleTimeline(state, today));
	const todayLog = useSelector((state) => selectDayLog(state, today));

	return (
		<>
			<View className="flex-row items-center gap-4">
				<CycleRing prediction={prediction} timeline={timeline} today={today} />
				<View className="flex-1 gap-0.5">
					{todayLog?.isPeriod && (
						<Text className="text-sm font-semibold text-period">{t('home.onPeriod')}</Text>
					)}
					<Text variant="title" className="text-xl">
						{describeCountdown(prediction)}
					</Text>
					<Text>{describeExpectedStart(prediction)}</Text>
					<Text variant="secondary">{describeRange(prediction)}</Text>
				</View>
			</View>
			<Text variant="secondary">{describeBasis(prediction)}</Text>
		</>
	);
}
