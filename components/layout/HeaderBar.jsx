import { View } from 'react-native';

import Text from '@/components/ui/text';

/** @param {{ title?: string, leading?: import('react').ReactNode, trailing?: import('react').ReactNode }} props */
export default function HeaderBar({ title, leading, trailing }) {
	return (
		<View className="min-h-14 flex-row items-center px-2">
			<View className="min-w-20 items-start">{leading}</View>
			<View className="flex-1">
				{title ? (
					<Text variant="heading" numberOfLines={2} className="text-center">
						{title}
					</Text>
				) : null}
			</View>
			<View className="min-w-20 flex-row items-center justify-end">{trailing}</View>
		</View>
	);
}
