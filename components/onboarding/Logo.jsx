import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';

// One heart-shaped leaflet of wood sorrel, with its tip near the origin.
const LEAFLET_PATH =
	'M0 -3C-7 -10 -23 -19 -23 -33C-23 -46 -7 -51 0 -39C7 -51 23 -46 23 -33C23 -19 7 -10 0 -3Z';

/** @param {{ size?: number }} props */
export default function Logo({ size = 88 }) {
	const { colors } = useTheme();
	return (
		<Svg width={size} height={size} viewBox="-52 -54 104 104" aria-hidden>
			{[0, 120, 240].map((angle) => (
				<Path key={angle} d={LEAFLET_PATH} fill={colors.period} transform={`rotate(${angle})`} />
			))}
		</Svg>
	);
}
