import { Pressable } from 'react-native';

import { mergeClassNames } from '@/lib/mergeClassNames';

import Icon from './icon';

/**
 * @param {import('react-native').PressableProps & {
 *   icon: string,
 *   label: string,
 *   color?: import('@/context/ThemeProvider').ColorToken,
 * }} props `label` is spoken by screen readers.
 */
export default function IconButton({ icon, label, color = 'primary', className, ...props }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			className={mergeClassNames(
				'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
				props.disabled && 'opacity-30',
				className,
			)}
			{...props}
		>
			<Icon name={icon} size={24} color={color} />
		</Pressable>
	);
}
