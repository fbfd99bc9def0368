import { useController } from 'react-hook-form';

import Input from '@/components/ui/input';

import Field from './Field';

/** @param {import('react-native').TextInputProps & { name: string, label: string, hint?: string }} props */
export default function TextField({ name, label, hint, ...inputProps }) {
	const { field, fieldState } = useController({ name });
	const { ref, value, onChange, onBlur } = field;
	return (
		<Field label={label} hint={hint} error={fieldState.error}>
			<Input
				ref={ref}
				aria-label={label}
				value={value}
				onChangeText={onChange}
				onBlur={onBlur}
				isInvalid={fieldState.invalid}
				{...inputProps}
			/>
		</Field>
	);
}
