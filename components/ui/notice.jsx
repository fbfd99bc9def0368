import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { mergeClassNames } from '@/lib/mergeClassNames';

import Icon from './icon';
import Text from './text';
import { TINT_CLASSES } from './tones';

const DEFAULT_ICONS = { warning: 'warning', danger: 'alert-circle' };

/**
 * A tinted banner.
 *
 * @param {object} props
 * @param {import('./tones').Tone} [props.tone]
 * @param {string} [props.icon]
 * @param {string} [props.title]
 * @param {string} props.message
 * @param {string} [props.className]
 * @param {import('react').ReactNode} [props.children] Buttons, usually of the `surface` variant.
 */
export default function Notice({ tone = 'primary', icon, title, message, className, children }) {
	useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : null);

	return (
		<View className={mergeClassNames('gap-3 rounded-2xl p-4', TINT_CLASSES[tone], className)}>
			<View accessible role={tone === 'danger' ? 'alert' : undefined} className="flex-row gap-3">
				<Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} color={tone} />
				<View className="flex-1 justify-center gap-0.5">
					{title ? <Text variant="label">{title}</Text> : null}
					<Text className="text-sm">{message}</Text>
				</View>
			</View>
			{children ? <View className="gap-2">{children}</View> : null}
		</View>
	);
}
