import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { createContext, useContext, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import palettes from '@/constants/palettes.json';

/** @typedef {keyof typeof palettes.light} ColorToken */

function buildTheme(name, baseNavigationTheme) {
	const colors = palettes[name];
	const { background, border, foreground, primary } = colors;
	const variables = Object.entries(colors).map(([token, color]) => [`--color-${token}`, color]);
	return {
		name,
		colors,
		variables: vars(Object.fromEntries(variables)),
		navigation: {
			...baseNavigationTheme,
			colors: {
				...baseNavigationTheme.colors,
				background,
				border,
				primary,
				card: background,
				text: foreground,
			},
		},
	};
}

const THEMES = { light: buildTheme('light', DefaultTheme), dark: buildTheme('dark', DarkTheme) };
const ThemeContext = createContext(THEMES.light);

/** @param {{ appearance: 'system' | 'light' | 'dark', children: import('react').ReactNode }} props */
export default function ThemeProvider({ appearance, children }) {
	const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
	const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

	// Keyboards, pickers and other native views follow this setting.
	useEffect(() => {
		colorScheme.set(appearance);
	}, [appearance]);

	return (
		<ThemeContext value={theme}>
			<NavigationThemeProvider value={theme.navigation}>
				<StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
				<View style={theme.variables} className="flex-1 bg-background">
					{children}
				</View>
			</NavigationThemeProvider>
		</ThemeContext>
	);
}

/**
 * @returns {ReturnType<typeof buildTheme>} `colors` maps each `ColorToken` to its value, and
 *   `variables` is the style that restores the color classes inside a portal.
 */
export function useTheme() {
	return useContext(ThemeContext);
}
