import { Pressable } from 'react-native';

import { mergeClassNames } from '@/lib/mergeClassNames';

import Text from './text';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {'radio' | 'checkbox'} props.role
 * @param {boolean} props.isSelected
 * @param {() => void} props.onPress
 */
export default function Chip({ label, role, isSelected, onPress }) {
	return (
		<Pressable
			role={role}
			aria-label={label}
			aria-checked={isSelected}
			onPress={onPress}
			className={mergeClassNames(
				'min-h-11 min-w-11 max-w-full items-center justify-center rounded-full border px-4 active:opacity-70',
				isSelected ? 'border-primary bg-primary' : 'border-border bg-background',
			)}
		>
			<Text className={mergeClassNames('text-sm font-medium', isSelected && 'text-on-accent')}>
				{label}
			</Text>
		</Pressable>
	);
}
