import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import Text from '@/components/ui/text';
import { useTheme } from '@/context/ThemeProvider';
import { mergeClassNames } from '@/lib/mergeClassNames';
import { formatCountdown } from '@/lib/timer/durations';
import { getDurationLabel } from '@/locales/getDurationLabel';

const SIZE = 208;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 12;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH };
const DIGIT_STYLE = { fontVariant: ['tabular-nums'] };

/** @param {{ progress: import('@/lib/timer/timerProgress').TimerProgress }} props */
export default function CountdownRing({ progress: { phase, remainingMs, remainingFraction } }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const isOverdue = phase === 'overdue';
	const duration = getDurationLabel(remainingMs);

	return (
		<View
			accessible
			role="timer"
			aria-label={t(isOverdue ? 'timer.exceeded' : 'timer.remaining', { duration })}
			className="self-center"
		>
			<Svg width={SIZE} height={SIZE} fill="none">
				{isOverdue ? (
					<Circle {...CIRCLE_PROPS} stroke={colors.danger} fill={colors.danger} />
				) : (
					<>
						<Circle {...CIRCLE_PROPS} stroke={colors.border} />
						<Circle
							{...CIRCLE_PROPS}
							stroke={phase === 'ending' ? colors.warning : colors.primary}
							strokeDasharray={[CIRCUMFERENCE * remainingFraction, CIRCUMFERENCE]}
							strokeLinecap="round"
							transform={`rotate(-90 ${CENTER} ${CENTER})`}
						/>
					</>
				)}
			</Svg>
			<View className="absolute inset-0 items-center justify-center">
				<Text
					className={mergeClassNames('text-4xl font-bold', isOverdue && 'text-on-accent')}
					style={DIGIT_STYLE}
					maxFontSizeMultiplier={1.1}
				>
					{formatCountdown(remainingMs)}
				</Text>
				<Text className={isOverdue ? 'text-on-accent' : 'text-muted'} maxFontSizeMultiplier={1.4}>
					{t(isOverdue ? 'timer.over' : 'timer.left')}
				</Text>
			</View>
		</View>
	);
}
