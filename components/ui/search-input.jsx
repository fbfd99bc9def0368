import { View } from 'react-native';

import Icon from './icon';
import Input from './input';

/** @param {import('react-native').TextInputProps & { label: string }} props `label` is also the placeholder. */
export default function SearchInput({ label, ...inputProps }) {
	return (
		<View className="justify-center">
			<Input
				aria-label={label}
				placeholder={label}
				returnKeyType="search"
				clearButtonMode="always"
				autoCapitalize="none"
				autoCorrect={false}
				className="border-card bg-card pl-10"
				{...inputProps}
			/>
			<View className="pointer-events-none absolute left-3">
				<Icon name="search" size={20} color="muted" />
			</View>
		</View>
	);
}
