import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Text from '@/components/ui/text';
import { selectCycleTimeline } from '@/store/selectors/cycles';

import CycleRing from './CycleRing';
import {
	describeBasis,
	describeCountdown,
	describeExpectedStart,
	describeRange,
} from './predictionText';
import TodayPhase from './TodayPhase';

/** @param {{ prediction: import('@/lib/cycle/predictCycle').Prediction, today: string }} props */
export default function PredictionSummary({ prediction, today }) {
	const timeline = useSelector((state) => selectCycleTimeline(state, today));
	const hasRangePassed = prediction.daysUntilStart < -prediction.rangeDays;

	return (
		<>
			<View className="flex-row items-center gap-4">
				<CycleRing prediction={prediction} timeline={timeline} today={today} />
				<View className="flex-1 gap-0.5">
					<TodayPhase timeline={timeline} today={today} />
					<Text variant="title" className="text-xl">
						{describeCountdown(prediction)}
					</Text>
					<Text>{describeExpectedStart(prediction)}</Text>
					{!hasRangePassed && <Text variant="secondary">{describeRange(prediction)}</Text>}
				</View>
			</View>
			<Text variant="secondary">{describeBasis(prediction)}</Text>
		</>
	);
}
