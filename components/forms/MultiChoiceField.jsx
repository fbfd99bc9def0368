import { useController } from 'react-hook-form';
import { View } from 'react-native';

import Chip from '@/components/ui/chip';
import { toggleItem } from '@/lib/arrays';

import Field from './Field';

/**
 * Chips of which any number can be selected.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {string} [props.label]
 * @param {string} [props.hint]
 * @param {{ value: string, label: string }[]} props.options
 */
export default function MultiChoiceField({ name, label, hint, options }) {
	const { field, fieldState } = useController({ name });
	return (
		<Field label={label} hint={hint} error={fieldState.error}>
			<View className="flex-row flex-wrap gap-2">
				{options.map((option) => (
					<Chip
						key={option.value}
						role="checkbox"
						label={option.label}
						isSelected={field.value.includes(option.value)}
						onPress={() => field.onChange(toggleItem(field.value, option.value))}
					/>
				))}
			</View>
		</Field>
	);
}
