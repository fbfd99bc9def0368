import { View } from 'react-native';

import Text from './text';

/** @param {{ items: string[] }} props */
export default function BulletList({ items }) {
	return (
		<View className="gap-2">
			{items.map((item) => (
				<View key={item} className="flex-row gap-2">
					<Text aria-hidden>•</Text>
					<Text className="flex-1">{item}</Text>
				</View>
			))}
		</View>
	);
}
