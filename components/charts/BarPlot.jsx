import { max } from 'd3-array';
import { G, Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';

import PlotFrame, { PLOT_HEIGHT, PLOT_WIDTH, PlotLabel } from './PlotFrame';

const BAR_WIDTH = 26;
const LABEL_HEIGHT = 22;
const BASELINE = PLOT_HEIGHT - LABEL_HEIGHT;

/**
 * @param {object} props
 * @param {{ key: string, label: string, value: number, color: string }[]} props.bars `color` is a token.
 * @param {string} props.description Spoken by screen readers.
 */
export default function BarPlot({ bars, description }) {
	const { colors } = useTheme();
	const maxValue = max(bars, (bar) => bar.value);

	return (
		<PlotFrame description={description}>
			{bars.map(({ key, label, value, color }, index) => {
				const centerX = ((index + 0.5) * PLOT_WIDTH) / bars.length;
				const height = ((BASELINE - LABEL_HEIGHT) * value) / maxValue;
				return (
					<G key={key}>
						<Rect
							x={centerX - BAR_WIDTH / 2}
							y={BASELINE - height}
							width={BAR_WIDTH}
							height={height}
							rx={6}
							fill={colors[color]}
						/>
						<PlotLabel
							x={centerX}
							y={BASELINE - height - 6}
							fill={colors.foreground}
							fontSize={13}
							fontWeight="600"
						>
							{value}
						</PlotLabel>
						<PlotLabel x={centerX} y={PLOT_HEIGHT - 4}>
							{label}
						</PlotLabel>
					</G>
				);
			})}
		</PlotFrame>
	);
}
