import { useController } from 'react-hook-form';

import Icon from '@/components/ui/icon';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { toggleItem } from '@/lib/arrays';

import Field from './Field';

/**
 * Checkbox rows, for options that are too long for chips.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {string} [props.label]
 * @param {{ value: string, label: string }[]} props.options
 * @param {string} [props.exclusiveValue] The option that cannot be combined with another.
 */
export default function ChecklistField({ name, label, options, exclusiveValue }) {
	const { field, fieldState } = useController({ name });

	function toggleOption(value) {
		const isCompatible = (other) => (other === exclusiveValue) === (value === exclusiveValue);
		field.onChange(toggleItem(field.value.filter(isCompatible), value));
	}

	return (
		<Field label={label} error={fieldState.error}>
			<ListGroup>
				{options.map((option) => {
					const isChecked = field.value.includes(option.value);
					return (
						<ListRow
							key={option.value}
							role="checkbox"
							aria-checked={isChecked}
							title={option.label}
							onPress={() => toggleOption(option.value)}
							accessory={
								<Icon
									name={isChecked ? 'checkbox' : 'square-outline'}
									size={26}
									color={isChecked ? 'primary' : 'control'}
								/>
							}
						/>
					);
				})}
			</ListGroup>
		</Field>
	);
}
