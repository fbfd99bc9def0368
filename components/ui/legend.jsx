import { View } from 'react-native';

import { mergeClassNames } from '@/lib/mergeClassNames';

import Text from './text';

/** @param {{ items: { label: string, className: string }[] }} props `className` styles the swatch. */
export default function Legend({ items }) {
	return (
		<View className="flex-row flex-wrap gap-x-4 gap-y-2">
			{items.map(({ label, className }) => (
				<View key={label} className="flex-row items-center gap-1.5">
					<View className={mergeClassNames('h-3.5 w-3.5 rounded-full', className)} />
					<Text variant="caption">{label}</Text>
				</View>
			))}
		</View>
	);
}
