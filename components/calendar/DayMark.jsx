import { View } from 'react-native';

import Text from '@/components/ui/text';
import { mergeClassNames } from '@/lib/mergeClassNames';

/** @typedef {import('@/lib/cycle/dayStates').DayState | 'today' | 'selected' | 'mood'} MarkState */

/** Each state has its own shape, so that color is never the only cue. Later entries win. */
export const SHAPE_CLASSES = {
	fertile: 'bg-fertile-tint',
	predicted: 'border-2 border-dashed border-period',
	ovulation: 'border-2 border-solid border-fertile bg-fertile-tint',
	period: 'bg-period',
	selected: 'bg-primary',
};

const NUMBER_CLASSES = {
	fertile: 'text-fertile',
	predicted: 'text-period',
	today: 'font-extrabold text-foreground',
	period: 'text-on-accent',
	selected: 'text-on-accent',
};

function pickClasses(classesByState, states) {
	return Object.keys(classesByState)
		.filter((state) => states.includes(state))
		.map((state) => classesByState[state]);
}

/** @param {{ states: MarkState[], day: number, isMuted: boolean }} props */
export default function DayMark({ states, day, isMuted }) {
	return (
		<View className="items-center">
			<View
				className={mergeClassNames(
					'h-9 w-9 items-center justify-center rounded-full',
					pickClasses(SHAPE_CLASSES, states),
				)}
			>
				<Text
					maxFontSizeMultiplier={1.4}
					className={mergeClassNames(
						'font-medium',
						isMuted && 'font-normal text-muted',
						pickClasses(NUMBER_CLASSES, states),
					)}
				>
					{day}
				</Text>
			</View>
			<View className="h-2 flex-row items-center gap-0.5">
				{states.includes('pms') && <View className="h-1 w-5 rounded-full bg-pms" />}
				{(states.includes('logged') || states.includes('mood')) && (
					<View className="h-1.5 w-1.5 rounded-full bg-muted" />
				)}
			</View>
		</View>
	);
}
