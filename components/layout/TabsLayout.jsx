import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '@/components/ui/icon';
import { useTheme } from '@/context/ThemeProvider';

const TAB_BAR_HEIGHT = 58;

/**
 * A tab navigator whose routes draw their own headers, with `TabScreen`.
 *
 * @param {object} props
 * @param {{ name: string, icon: string }[]} props.tabs `name` is the route's name.
 * @param {string} props.keyPrefix Each label is the translation of `keyPrefix.name`.
 */
export default function TabsLayout({ tabs, keyPrefix }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();

	return (
		<Tabs
			screenOptions={{
				headerShown: false,
				tabBarAllowFontScaling: false,
				tabBarInactiveTintColor: colors.muted,
				tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
				tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
			}}
		>
			{tabs.map(({ name, icon }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						title: t(`${keyPrefix}.${name}`),
						tabBarAccessibilityLabel: t(`${keyPrefix}.${name}`),
						tabBarIcon: ({ focused }) => (
							<Icon
								name={focused ? icon : `${icon}-outline`}
								size={24}
								color={focused ? 'primary' : 'muted'}
							/>
						),
					}}
				/>
			))}
		</Tabs>
	);
}
