import { Pressable, View } from 'react-native';

import Icon from './icon';
import IconTile from './icon-tile';
import Text from './text';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

/**
 * @param {import('react-native').PressableProps & {
 *   title: string,
 *   subtitle?: string,
 *   icon?: string,
 *   tone?: import('./tones').Tone,
 *   value?: string,
 *   accessory?: import('react').ReactNode,
 * }} props With `onPress`, `accessory` defaults to a chevron and must not be interactive.
 */
export default function ListRow({ title, subtitle, icon, tone, value, accessory, ...props }) {
	const content = (
		<>
			{icon ? <IconTile name={icon} tone={tone} /> : null}
			<View className="flex-1">
				<Text>{title}</Text>
				{subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
			</View>
			{value ? <Text className="max-w-[50%] text-right text-muted">{value}</Text> : null}
		</>
	);

	if (!props.onPress) {
		return (
			<View className={ROW_CLASSES}>
				{content}
				{accessory}
			</View>
		);
	}
	return (
		<Pressable role="button" className={`${ROW_CLASSES} active:bg-border`} {...props}>
			{content}
			{accessory ?? <Icon name="chevron-forward" size={18} color="muted" />}
		</Pressable>
	);
}
