import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from './icon-button';
import Text from './text';

/**
 * @param {object} props
 * @param {string} props.label Names the value for screen readers.
 * @param {number} props.value
 * @param {{ min: number, max: number }} props.range
 * @param {(value: number) => void} props.onChange
 */
export default function Stepper({ label, value, range, onChange }) {
	const { t } = useTranslation();
	return (
		<View className="flex-row items-center rounded-full bg-background">
			<IconButton
				icon="remove"
				label={t('common.decrease', { label })}
				disabled={value <= range.min}
				onPress={() => onChange(value - 1)}
			/>
			<Text variant="label" aria-live="polite" className="min-w-7 text-center">
				{value}
			</Text>
			<IconButton
				icon="add"
				label={t('common.increase', { label })}
				disabled={value >= range.max}
				onPress={() => onChange(value + 1)}
			/>
		</View>
	);
}
