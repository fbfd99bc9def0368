import { View } from 'react-native';

import { mergeClassNames } from '@/lib/mergeClassNames';

import Icon from './icon';
import { TINT_CLASSES } from './tones';

/** @param {{ name: string, tone?: import('./tones').Tone, isLarge?: boolean }} props */
export default function IconTile({ name, tone = 'primary', isLarge = false }) {
	const sizeClasses = isLarge ? 'h-16 w-16 rounded-2xl' : 'h-9 w-9 rounded-lg';
	return (
		<View
			className={mergeClassNames('items-center justify-center', sizeClasses, TINT_CLASSES[tone])}
		>
			<Icon name={name} size={isLarge ? 32 : 20} color={tone} />
		</View>
	);
}
