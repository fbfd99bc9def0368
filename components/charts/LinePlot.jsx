import { extent, max, nice, ticks } from 'd3-array';
import { Circle, G, Line, Polyline } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';

import PlotFrame, { PLOT_HEIGHT, PLOT_WIDTH, PlotLabel } from './PlotFrame';

const AREA = { left: 36, right: PLOT_WIDTH - 10, top: 8, bottom: PLOT_HEIGHT - 22 };
const X_TICK_COUNT = 6;
const Y_TICK_COUNT = 4;
// These two keep the axes readable when there is a single point.
const MIN_X_EXTENT = 7;
const Y_PADDING = 0.05;

function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
	return (value) =>
		rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart);
}

/**
 * @param {object} props
 * @param {{ color: string, dashArray?: string, points: { x: number, y: number }[] }[]} props.lines
 *   The first is drawn on top. `color` is a token, and `x` starts at 1.
 * @param {string} props.description Spoken by screen readers.
 */
export default function LinePlot({ lines, description }) {
	const { colors } = useTheme();
	const allPoints = lines.flatMap((line) => line.points);
	const [minY, maxY] = extent(allPoints, (point) => point.y);
	const xDomain = [1, max([MIN_X_EXTENT, ...allPoints.map((point) => point.x)])];
	const yDomain = nice(minY - Y_PADDING, maxY + Y_PADDING, Y_TICK_COUNT);
	const scaleX = createScale(xDomain, [AREA.left, AREA.right]);
	const scaleY = createScale(yDomain, [AREA.bottom, AREA.top]);

	return (
		<PlotFrame description={description}>
			{ticks(...yDomain, Y_TICK_COUNT).map((tick) => (
				<G key={tick}>
					<Line
						x1={AREA.left}
						x2={AREA.right}
						y1={scaleY(tick)}
						y2={scaleY(tick)}
						stroke={colors.border}
					/>
					<PlotLabel x={AREA.left - 6} y={scaleY(tick) + 4} textAnchor="end">
						{tick}
					</PlotLabel>
				</G>
			))}
			{ticks(...xDomain, X_TICK_COUNT).map((tick) => (
				<PlotLabel key={tick} x={scaleX(tick)} y={PLOT_HEIGHT - 4}>
					{tick}
				</PlotLabel>
			))}
			{[...lines].reverse().map(({ color, dashArray, points }) => (
				<G key={color} fill={colors[color]}>
					<Polyline
						points={points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ')}
						fill="none"
						stroke={colors[color]}
						strokeWidth={dashArray ? 1.25 : 2.25}
						strokeDasharray={dashArray}
						strokeLinejoin="round"
					/>
					{points.map(({ x, y }) => (
						<Circle key={x} cx={scaleX(x)} cy={scaleY(y)} r={dashArray ? 1.75 : 3} />
					))}
				</G>
			))}
		</PlotFrame>
	);
}
