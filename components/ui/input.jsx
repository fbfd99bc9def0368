import { TextInput } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import { mergeClassNames } from '@/lib/mergeClassNames';

/** @param {import('react-native').TextInputProps & { isInvalid?: boolean }} props */
export default function Input({ isInvalid = false, className, ...props }) {
	const { colors } = useTheme();
	return (
		<TextInput
			placeholderTextColor={colors.muted}
			textAlignVertical={props.multiline ? 'top' : 'center'}
			className={mergeClassNames(
				// A line height, which `text-base` would set, misaligns single-line text on iOS.
				'min-h-12 rounded-xl border bg-background px-3 py-3 text-[16px] text-foreground',
				isInvalid ? 'border-danger' : 'border-control',
				props.multiline && 'min-h-24',
				className,
			)}
			{...props}
		/>
	);
}
