import { View } from 'react-native';

import { mergeClassNames } from '@/lib/mergeClassNames';

import Text from './text';

/**
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} [props.subtitle]
 * @param {import('react').ReactNode} [props.accessory] Shown at the end of the title row.
 * @param {string} [props.className]
 * @param {import('react').ReactNode} [props.children]
 */
export default function Card({ title, subtitle, accessory, className, children }) {
	return (
		<View className={mergeClassNames('gap-3 rounded-2xl bg-card p-4', className)}>
			{title ? (
				<View className="flex-row items-center gap-3">
					<View className="flex-1 gap-0.5">
						<Text variant="heading">{title}</Text>
						{subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
					</View>
					{accessory ? <View className="max-w-[50%]">{accessory}</View> : null}
				</View>
			) : null}
			{children}
		</View>
	);
}
