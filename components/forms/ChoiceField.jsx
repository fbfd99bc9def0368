import { useController } from 'react-hook-form';
import { View } from 'react-native';

import Chip from '@/components/ui/chip';

import Field from './Field';

/**
 * Chips of which one can be selected.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {string} props.label
 * @param {boolean} [props.isLabelHidden] True when a card title already shows `label`.
 * @param {string} [props.hint]
 * @param {{ value: unknown, label: string }[]} props.options
 * @param {boolean} [props.isOptional] Whether pressing the selected chip sets the field to null.
 * @param {(value: unknown) => void} [props.onChange]
 */
export default function ChoiceField({
	name,
	label,
	isLabelHidden = false,
	hint,
	options,
	isOptional = false,
	onChange,
}) {
	const { field, fieldState } = useController({ name });

	function selectOption(value) {
		const nextValue = isOptional && value === field.value ? null : value;
		field.onChange(nextValue);
		onChange?.(nextValue);
	}

	return (
		<Field label={isLabelHidden ? undefined : label} hint={hint} error={fieldState.error}>
			<View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
				{options.map((option) => (
					<Chip
						key={String(option.value)}
						role="radio"
						label={option.label}
						isSelected={option.value === field.value}
						onPress={() => selectOption(option.value)}
					/>
				))}
			</View>
		</Field>
	);
}
