import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import Text from '@/components/ui/text';
import { useTheme } from '@/context/ThemeProvider';
import { getPeriodRange } from '@/lib/cycle/deriveCycles';
import { countDaysBetween } from '@/lib/dates';

const SIZE = 116;
const CENTER = SIZE / 2;
const RADIUS = 48;
const STROKE_WIDTH = 9;

function getRingPoint(fraction) {
	const angle = 2 * Math.PI * fraction;
	return { x: CENTER + RADIUS * Math.sin(angle), y: CENTER - RADIUS * Math.cos(angle) };
}

function buildArcPath(startFraction, endFraction) {
	const start = getRingPoint(startFraction);
	const end = getRingPoint(endFraction);
	const largeArcFlag = endFraction - startFraction > 0.5 ? 1 : 0;
	return `M ${start.x} ${start.y} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

function listArcs({ cycles, ongoingPeriod, projectedCycles, settings, isFertilityVisible }) {
	const { fertileWindow, pmsRange } = projectedCycles[0];
	return [
		isFertilityVisible && { color: 'fertile', ...fertileWindow },
		settings.trackedCategories.includes('pms') && { color: 'pms', ...pmsRange },
		{ color: 'period', ...(ongoingPeriod ?? getPeriodRange(cycles.at(-1))) },
	].filter(Boolean);
}

/**
 * The open cycle as a circle, with its phases and a marker on today.
 *
 * @param {object} props
 * @param {import('@/lib/cycle/predictCycle').Prediction} props.prediction Must not be stale.
 * @param {import('@/lib/cycle/dayStates').CycleTimeline} props.timeline
 * @param {string} props.today
 */
export default function CycleRing({ prediction, timeline, today }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { lastStartDate, expectedStartDate, cycleDay } = prediction;
	const dayCount = Math.max(cycleDay, countDaysBetween(lastStartDate, expectedStartDate));
	const getFraction = (date) =>
		(Math.max(0, countDaysBetween(lastStartDate, date)) + 0.5) / dayCount;
	const marker = getRingPoint(getFraction(today));

	return (
		<View accessible role="img" aria-label={t('home.cycleDayLabel', { cycleDay })}>
			<Svg width={SIZE} height={SIZE} fill="none">
				<Circle
					cx={CENTER}
					cy={CENTER}
					r={RADIUS}
					stroke={colors.border}
					strokeWidth={STROKE_WIDTH}
				/>
				{listArcs(timeline).map(({ color, startDate, endDate }) => (
					<Path
						key={color}
						d={buildArcPath(getFraction(startDate), getFraction(endDate))}
						stroke={colors[color]}
						strokeWidth={STROKE_WIDTH}
						strokeLinecap="round"
					/>
				))}
				<Circle
					cx={marker.x}
					cy={marker.y}
					r={7.5}
					fill={colors.background}
					stroke={colors.foreground}
					strokeWidth={3}
				/>
			</Svg>
			<View className="absolute inset-0 items-center justify-center">
				<Text variant="caption" maxFontSizeMultiplier={1.2}>
					{t('home.cycleDay')}
				</Text>
				<Text className="text-3xl font-bold" maxFontSizeMultiplier={1.2}>
					{cycleDay}
				</Text>
			</View>
		</View>
	);
}
