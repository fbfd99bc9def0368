import { Pressable } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import { mergeClassNames } from '@/lib/mergeClassNames';

/**
 * @param {import('react-native').PressableProps & { label: string, icon?: string }} props With an
 *   `icon`, `label` is only spoken.
 */
export default function PinKey({ label, icon, ...props }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			className={mergeClassNames(
				'h-[72px] w-[72px] items-center justify-center rounded-full active:bg-border',
				!icon && 'bg-card',
				props.disabled && 'opacity-40',
			)}
			{...props}
		>
			{icon ? (
				<Icon name={icon} size={28} />
			) : (
				<Text maxFontSizeMultiplier={1.5} className="text-3xl">
					{label}
				</Text>
			)}
		</Pressable>
	);
}
