import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '@/components/ui/icon';
import { useTheme } from '@/context/ThemeProvider';

const TAB_BAR_HEIGHT = 58;
const TABS = [
	{ name: 'index', icon: 'calendar' },
	{ name: 'insights', icon: 'stats-chart' },
	{ name: 'care', icon: 'medkit' },
	{ name: 'shop', icon: 'bag-handle' },
	{ name: 'more', icon: 'grid' },
];

export default function TabsLayout() {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();

	return (
		<Tabs
			screenOptions={{
				headerShown: false,
				tabBarInactiveTintColor: colors.muted,
				tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
				tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
			}}
		>
			{TABS.map(({ name, icon }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						title: t(`common.tabs.${name}`),
						tabBarAccessibilityLabel: t(`common.tabs.${name}`),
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
