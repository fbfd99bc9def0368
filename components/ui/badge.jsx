import { View } from 'react-native';

import { mergeClassNames } from '@/lib/mergeClassNames';

import Text from './text';
import { TEXT_CLASSES, TINT_CLASSES } from './tones';

/** @param {{ label: string, tone?: import('./tones').Tone, className?: string }} props */
export default function Badge({ label, tone = 'primary', className }) {
	return (
		<View className={mergeClassNames('rounded-full px-2.5 py-1', TINT_CLASSES[tone], className)}>
			<Text className={mergeClassNames('text-xs font-semibold', TEXT_CLASSES[tone])}>{label}</Text>
		</View>
	);
}
