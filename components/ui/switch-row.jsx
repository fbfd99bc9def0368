import { Switch } from 'react-native';

import palettes from '@/constants/palettes.json';
import { useTheme } from '@/context/ThemeProvider';

import ListRow from './list-row';

/**
 * @param {Parameters<typeof ListRow>[0] & { isOn: boolean, onChange: (isOn: boolean) => void }} props
 */
export default function SwitchRow({ isOn, onChange, disabled, ...rowProps }) {
	const { colors } = useTheme();
	return (
		<ListRow
			{...rowProps}
			accessory={
				<Switch
					accessible
					aria-label={rowProps.title}
					value={isOn}
					disabled={disabled}
					onValueChange={onChange}
					trackColor={{ false: colors.control, true: colors.primary }}
					thumbColor={palettes.light.background}
					hitSlop={10}
				/>
			}
		/>
	);
}
