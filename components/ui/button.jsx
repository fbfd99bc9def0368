import { cva } from 'class-variance-authority';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import { mergeClassNames } from '@/lib/mergeClassNames';

import Icon from './icon';
import Text from './text';
import { TEXT_CLASSES } from './tones';

const getButtonClasses = cva(
	'min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-70',
	{
		variants: {
			variant: {
				primary: 'bg-primary',
				secondary: 'bg-primary-tint',
				period: 'bg-period-tint',
				surface: 'bg-background',
				ghost: '',
				danger: 'bg-danger',
				dangerGhost: '',
			},
			isInactive: { true: 'opacity-50' },
		},
	},
);

const CONTENT_COLORS = {
	primary: 'on-accent',
	secondary: 'primary',
	period: 'period',
	surface: 'primary',
	ghost: 'primary',
	danger: 'on-accent',
	dangerGhost: 'danger',
};

/**
 * @param {import('react-native').PressableProps & {
 *   label: string,
 *   variant?: keyof typeof CONTENT_COLORS,
 *   icon?: string,
 *   isLoading?: boolean,
 * }} props The `surface` variant is for buttons inside a `Notice`.
 */
export default function Button({
	label,
	variant = 'primary',
	icon,
	isLoading = false,
	disabled = false,
	className,
	...props
}) {
	const { colors } = useTheme();
	const color = CONTENT_COLORS[variant];
	const isInactive = disabled || isLoading;

	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isLoading}
			disabled={isInactive}
			className={mergeClassNames(getButtonClasses({ variant, isInactive }), className)}
			{...props}
		>
			{isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
			{icon && !isLoading && <Icon name={icon} size={20} color={color} />}
			<Text variant="label" className={mergeClassNames('shrink text-center', TEXT_CLASSES[color])}>
				{label}
			</Text>
		</Pressable>
	);
}
