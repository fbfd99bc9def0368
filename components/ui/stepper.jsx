import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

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

	function changeValue(nextValue) {
		onChange(nextValue);
		AccessibilityInfo.announceForAccessibility(String(nextValue));
	}

	return (
		<View className="flex-row items-center rounded-full bg-background">
			<IconButton
				icon="remove"
				label={t('common.decrease', { label })}
				disabled={value <= range.min}
				onPress={() => changeValue(value - 1)}
			/>
			<Text variant="label" className="min-w-7 text-center">
				{value}
			</Text>
			<IconButton
				icon="add"
				label={t('common.increase', { label })}
				disabled={value >= range.max}
				onPress={() => changeValue(value + 1)}
			/>
		</View>
	);
}
