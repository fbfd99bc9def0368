import { View } from 'react-native';

import { mergeClassNames } from '@/lib/mergeClassNames';

import IconTile from './icon-tile';
import Text from './text';

/**
 * Explains why there is nothing to show, including after an error, and what to do next.
 *
 * @param {object} props
 * @param {string} props.icon
 * @param {import('./tones').Tone} [props.tone]
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} [props.className]
 * @param {import('react').ReactNode} [props.children] Buttons.
 */
export default function EmptyState({ icon, tone, title, message, className, children }) {
	return (
		<View
			className={mergeClassNames('grow items-center justify-center gap-3 px-4 py-8', className)}
		>
			<IconTile name={icon} tone={tone} isLarge />
			<Text variant="heading" className="text-center">
				{title}
			</Text>
			<Text className="text-center text-muted">{message}</Text>
			{children ? <View className="mt-2 gap-2 self-stretch">{children}</View> : null}
		</View>
	);
}
