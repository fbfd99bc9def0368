import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';

export const PLOT_WIDTH = 320;
export const PLOT_HEIGHT = 170;

/**
 * A drawing area of `PLOT_WIDTH` by `PLOT_HEIGHT` units, scaled to the available width.
 *
 * @param {{ description: string, children: import('react').ReactNode }} props
 */
export default function PlotFrame({ description, children }) {
	return (
		<View
			accessible
			role="img"
			aria-label={description}
			style={{ aspectRatio: PLOT_WIDTH / PLOT_HEIGHT }}
		>
			<Svg width="100%" height="100%" viewBox={`0 0 ${PLOT_WIDTH} ${PLOT_HEIGHT}`}>
				{children}
			</Svg>
		</View>
	);
}

/** @param {import('react-native-svg').TextProps} props */
export function PlotLabel(props) {
	const { colors, navigation } = useTheme();
	return (
		<SvgText
			fill={colors.muted}
			fontFamily={navigation.fonts.regular.fontFamily}
			fontSize={11}
			textAnchor="middle"
			{...props}
		/>
	);
}
