import { View } from 'react-native';

import Text from '@/components/ui/text';

/** @param {{ entries: [label: string, value: string | undefined][] }} props Blank values are left out. */
export default function DetailList({ entries }) {
	return entries
		.filter(([, value]) => value)
		.map(([label, value]) => (
			<View key={label} accessible>
				<Text variant="secondary">{label}</Text>
				<Text selectable>{value}</Text>
			</View>
		));
}
