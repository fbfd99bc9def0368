import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/context/ThemeProvider';

/**
 * A decorative Ionicons glyph, hidden from screen readers.
 *
 * @param {{ name: string, size?: number, color?: import('@/context/ThemeProvider').ColorToken }} props
 */
export default function Icon({ name, size = 22, color = 'foreground' }) {
	const { colors } = useTheme();
	return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
